import {
  MAX_BACKUP_BYTE_COUNT,
  OVERSIZED_FILE_FAILURE,
  parseBackup,
  type Backup,
} from '@/lib/backup/backupFile';
import { createFailure, type Result } from '@/lib/result';
import type { Exporter } from '@/services/types';

/** Asks for a file and validates it. Returns null when the user cancels. */
export async function pickBackup(exporter: Exporter): Promise<Result<Backup> | null> {
  try {
    const outcome = await exporter.pickTextFile(MAX_BACKUP_BYTE_COUNT);
    if (outcome.status === 'cancelled') return null;
    return outcome.status === 'tooLarge' ? OVERSIZED_FILE_FAILURE : parseBackup(outcome.text);
  } catch {
    return createFailure(
      'This file could not be opened as text. Check that it is a Wormwell backup and is downloaded to this phone.',
    );
  }
}
