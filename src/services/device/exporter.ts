import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createUniqueFileName } from '@/lib/fileNames';

import type { Exporter, ExportFile, PickOutcome, SaveOutcome } from '../types';
import { hasErrorCode } from './errorCodes';
import { createCacheFile, writeOrDelete } from './files';
import { renderPdf } from './pdf';

/** Android appends a second extension to a name whose own does not match the MIME type. */
const MIME_TYPES: Record<ExportFile['format'], string> = {
  pdf: 'application/pdf',
  csv: 'text/csv',
  json: 'application/json',
};
/** Android's code, then iOS's. */
const CANCELLATION_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];
/** Locations whose URIs end in a file's name. Other Android providers use opaque ids. */
const PATH_URI_PREFIXES = ['file://', 'content://com.android.externalstorage.documents/'];

async function createFileBytes(file: ExportFile): Promise<Uint8Array> {
  return file.format === 'pdf' ? renderPdf(file.document) : new TextEncoder().encode(file.text);
}

/** Returns null when the user cancels. */
async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (hasErrorCode(error, CANCELLATION_CODES)) return null;
    throw error;
  }
}

function listEntryNames(directory: Directory): string[] {
  // info() has the display names, but it is slow: it also sums the size of every subdirectory.
  if (!PATH_URI_PREFIXES.some((prefix) => directory.uri.startsWith(prefix))) {
    return directory.info().files ?? [];
  }
  // At the root of an Android volume, a name starts with the volume's id and a colon.
  return directory.list().map(({ name }) => name.replace(/^.*:/, ''));
}

async function saveFile(file: ExportFile): Promise<SaveOutcome> {
  const directory = await pickDirectory();
  if (!directory) return { status: 'cancelled' };

  const bytes = await createFileBytes(file);
  // On a clash iOS throws, and Android picks a name that it does not report.
  const fileName = createUniqueFileName(file.fileName, listEntryNames(directory));
  writeOrDelete(directory.createFile(fileName, MIME_TYPES[file.format]), bytes);
  return { status: 'saved', fileName };
}

async function shareFile(file: ExportFile): Promise<void> {
  const { uri } = createCacheFile(file.fileName, await createFileBytes(file));
  await shareAsync(uri, { mimeType: MIME_TYPES[file.format], dialogTitle: file.fileName });
}

async function pickTextFile(maxByteCount: number): Promise<PickOutcome> {
  // Mail and cloud apps often change a JSON file's MIME type, so every type can be picked.
  const { canceled, result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
  if (canceled) return { status: 'cancelled' };
  if (file.size > maxByteCount) return { status: 'tooLarge' };
  return { status: 'picked', text: await file.text() };
}

export const deviceExporter: Exporter = { saveFile, shareFile, pickTextFile };
