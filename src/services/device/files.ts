// File operations that the exporter and the printer share.
import { Directory, File, Paths } from 'expo-file-system';

/** For clean-up, whose failure must not replace the outcome of the operation itself. */
export function attemptDelete(entry: File | Directory): void {
  try {
    if (entry.exists) entry.delete();
  } catch (error) {
    console.warn(`Failed to delete ${entry.uri}`, error);
  }
}

/** Deletes file when the write fails, because a write is not atomic. */
export function writeOrDelete(file: File, bytes: Uint8Array): void {
  try {
    file.write(bytes);
  } catch (error) {
    attemptDelete(file);
    throw error;
  }
}

/**
 * Writes a cache file for the share sheet or the print dialog. Android reads it after their
 * promises resolve, so it is deleted by the next call and not by the caller.
 */
export function createCacheFile(fileName: string, bytes: Uint8Array): File {
  const directory = new Directory(Paths.cache, 'exports');
  attemptDelete(directory);
  directory.create({ idempotent: true });
  // Android parses a file:// URI with java.net.URI, which rejects square brackets.
  const file = new File(directory, fileName.replaceAll('[', '(').replaceAll(']', ')'));
  writeOrDelete(file, bytes);
  return file;
}
