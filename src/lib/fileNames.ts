// File names that are valid on Android, iOS and the computers that a file is sent to.
import { getNameKey } from './text';

const MAX_FILE_NAME_BYTE_COUNT = 200;
const DEFAULT_BASE_NAME = 'recipe';
/** With the u flag, the surrogate range matches unpaired surrogates only. */
const UNSAFE_CHARACTERS = /[/\\:*?"<>|#%\u0000-\u001f\u007f-\u009f\ud800-\udfff]/gu;

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Truncates baseName at a code point, so that it fits the byte limit together with suffix. */
function appendWithinLimit(baseName: string, suffix: string): string {
  const codePoints = Array.from(baseName).slice(0, MAX_FILE_NAME_BYTE_COUNT);
  while (countUtf8Bytes(codePoints.join('') + suffix) > MAX_FILE_NAME_BYTE_COUNT) codePoints.pop();
  return codePoints.join('').trimEnd() + suffix;
}

/** Turns any text into a safe file name that ends in extension exactly once. */
export function createFileName(text: string, extension: string): string {
  const baseName = text
    .trim()
    .replace(UNSAFE_CHARACTERS, '-')
    .replace(new RegExp(`(\\.${extension}|[.\\s])+$`, 'i'), '')
    .replace(/^[.\s]+/, '');
  return appendWithinLimit(baseName || DEFAULT_BASE_NAME, `.${extension}`);
}

/**
 * Inserts " (2)", " (3)" and so on before the extension of fileName until it is not in
 * existingNames. The comparison ignores case and Unicode normalization, as phone file systems do.
 */
export function createUniqueFileName(fileName: string, existingNames: readonly string[]): string {
  const usedNameKeys = new Set(existingNames.map(getNameKey));
  const extensionIndex = fileName.lastIndexOf('.');
  let uniqueName = fileName;
  for (let copyNumber = 2; usedNameKeys.has(getNameKey(uniqueName)); copyNumber += 1) {
    const suffix = ` (${copyNumber})${fileName.slice(extensionIndex)}`;
    uniqueName = appendWithinLimit(fileName.slice(0, extensionIndex), suffix);
  }
  return uniqueName;
}
