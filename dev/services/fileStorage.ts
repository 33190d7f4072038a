// A stand-in for MMKV, which Expo Go lacks. Each key is a directory of numbered versions. A file
// write is not atomic, so a value gets its number by a rename, after it is completely written.
import { Directory, File, Paths } from 'expo-file-system';

import { createSentinel, hasSentinel } from '@/services/device/sentinel';
import type { KeyValueStorage } from '@/services/types';

const PENDING_FILE_NAME = 'pending';

function getRootDirectory(): Directory {
  return new Directory(Paths.document, 'storage');
}

function listEntries(directory: Directory): (Directory | File)[] {
  return directory.exists ? directory.list() : [];
}

/** Returns 0 when keyDirectory holds no complete value. */
function getLatestVersion(keyDirectory: Directory): number {
  const versions = listEntries(keyDirectory).map(({ name }) => Number(name));
  return Math.max(0, ...versions.filter(Number.isInteger));
}

function read(key: string): string | null {
  const directory = new Directory(getRootDirectory(), key);
  const version = getLatestVersion(directory);
  return version === 0 ? null : new File(directory, String(version)).textSync();
}

function write(key: string, value: string): void {
  const directory = new Directory(getRootDirectory(), key);
  directory.create({ idempotent: true, intermediates: true });
  const version = getLatestVersion(directory);
  for (const entry of directory.list()) {
    if (entry.name !== String(version)) entry.delete();
  }
  const file = new File(directory, PENDING_FILE_NAME);
  file.write(value);
  file.rename(String(version + 1));
}

function remove(key: string): void {
  const directory = new Directory(getRootDirectory(), key);
  if (directory.exists) directory.delete();
}

function listKeys(): string[] {
  return listEntries(getRootDirectory())
    .filter((entry) => entry instanceof Directory && getLatestVersion(entry) > 0)
    .map(({ name }) => name);
}

export const fileStorage: KeyValueStorage = {
  read,
  write,
  remove,
  listKeys,
  hasSentinel,
  createSentinel,
};
