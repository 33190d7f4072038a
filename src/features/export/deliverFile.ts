import { createFailure, createSuccess, type Result } from '@/lib/result';
import type { Exporter, ExportFile } from '@/services/types';

export type Destination = 'directory' | 'share';

const FAILURE_MESSAGES: Record<Destination, string> = {
  directory: 'Could not save file',
  share: 'Could not share file',
};

/**
 * Succeeds with the final name of a saved file. The name is null after a cancellation, and after
 * sharing, because the share sheet does not report whether the file was sent.
 */
export async function deliverFile(
  exporter: Exporter,
  file: ExportFile,
  destination: Destination,
): Promise<Result<string | null>> {
  try {
    if (destination === 'share') {
      await exporter.shareFile(file);
      return createSuccess(null);
    }
    const outcome = await exporter.saveFile(file);
    return createSuccess(outcome.status === 'saved' ? outcome.fileName : null);
  } catch {
    return createFailure(FAILURE_MESSAGES[destination]);
  }
}
