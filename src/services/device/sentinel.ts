// An empty file whose presence shows that the app has stored data before.
import { File, Paths } from 'expo-file-system';

function getSentinelFile(): File {
  return new File(Paths.document, 'storage-sentinel');
}

export function hasSentinel(): boolean {
  return getSentinelFile().exists;
}

export function createSentinel(): void {
  getSentinelFile().create({ overwrite: true });
}
