// Helpers for testing the device services on the in-memory file system that jest-expo provides.
import { Directory, File, Paths } from 'expo-file-system';

export const PDF_TEXT = '%PDF-1.4 rendered';
export const DOCUMENT = { html: '<p>Bin A</p>', paperSize: 'a4' } as const;

export function createCodedError(code: string) {
  return Object.assign(new Error(`Simulated native exception ${code}`), { code });
}

export function listNames(directory: Directory) {
  return directory.list().map(({ name }) => name);
}

export function clearFileSystem() {
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
}

/** Stands in for printToFileAsync, which writes to a cache file that the caller must delete. */
export async function printToTemporaryFile() {
  const file = new File(Paths.cache, 'rendered.pdf');
  file.write(PDF_TEXT);
  return { uri: file.uri, numberOfPages: 1 };
}

/** Makes the next write store only the start of its content and then throw, as a full disk does. */
export function interruptNextWrite() {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (this: File, content) {
    write.call(this, content.slice(0, 2));
    throw createCodedError('ERR_UNEXPECTED');
  });
}
