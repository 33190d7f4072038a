import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import {
  clearFileSystem,
  createCodedError,
  DOCUMENT,
  interruptNextWrite,
  listNames,
  PDF_TEXT,
  printToTemporaryFile,
} from '../../../test/deviceFiles';
import { deviceExporter } from './exporter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PDF_FILE = { format: 'pdf', fileName: 'batch1.pdf', document: DOCUMENT } as const;
const CSV_FILE = { format: 'csv', fileName: 'batch1.csv', text: '\ufeffé' } as const;
const IS_IOS = Platform.OS === 'ios';

const { createFile } = Directory.prototype;

/** The native modules percent-encode a new file's URI, and jest-expo's file system does not. */
function createFileWithEncodedUri(this: Directory, name: string, mimeType: string | null) {
  return createFile.call(this, encodeURI(name), mimeType);
}

beforeEach(() => {
  jest.restoreAllMocks();
  clearFileSystem();
  jest.mocked(printToFileAsync).mockReset().mockImplementation(printToTemporaryFile);
  jest.mocked(shareAsync).mockReset();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(Paths.document);
  jest.spyOn(Directory.prototype, 'createFile').mockImplementation(createFileWithEncodedUri);
});

describe('saveFile', () => {
  it('writes the PDF to the chosen directory and deletes the temporary file', async () => {
    const outcome = await deviceExporter.saveFile(PDF_FILE);

    expect(outcome).toEqual({ status: 'saved', fileName: 'batch1.pdf' });
    expect(new File(Paths.document, 'batch1.pdf').textSync()).toBe(PDF_TEXT);
    expect(listNames(Paths.cache)).toEqual([]);
  });

  it('writes text as UTF-8 with its byte order mark and MIME type', async () => {
    await deviceExporter.saveFile(CSV_FILE);

    const file = new File(Paths.document, 'batch1.csv');
    expect([...file.bytesSync()]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xa9]);
    expect(file.type).toBe('text/csv');
  });

  it('numbers the name on a clash and keeps the existing file', async () => {
    const existingFile = new File(Paths.document, 'batch1.pdf');
    existingFile.write('existing');

    expect(await deviceExporter.saveFile(PDF_FILE)).toMatchObject({ fileName: 'batch1 (2).pdf' });
    expect(existingFile.textSync()).toBe('existing');
  });

  it('creates nothing when the picker is cancelled', async () => {
    const code = IS_IOS ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
    jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(createCodedError(code));

    expect(await deviceExporter.saveFile(PDF_FILE)).toEqual({ status: 'cancelled' });
    expect([...listNames(Paths.document), ...listNames(Paths.cache)]).toEqual([]);
  });

  it('rejects when the picker fails', async () => {
    const error = createCodedError(IS_IOS ? 'ERR_PICKING_IN_PROGRESS' : 'ERR_UNEXPECTED');
    jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(error);

    await expect(deviceExporter.saveFile(PDF_FILE)).rejects.toBe(error);
  });

  it('creates nothing when the PDF does not render', async () => {
    const error = createCodedError(IS_IOS ? 'ERR_PDF_NOT_RENDERED' : 'ERR_PDF_WRITE');
    jest.mocked(printToFileAsync).mockRejectedValue(error);

    await expect(deviceExporter.saveFile(PDF_FILE)).rejects.toBe(error);
    expect(listNames(Paths.document)).toEqual([]);
  });

  it('rejects when the file cannot be created', async () => {
    const error = createCodedError(IS_IOS ? 'ERR_FILE_ALREADY_EXISTS' : 'ERR_UNABLE_TO_CREATE');
    jest.spyOn(Directory.prototype, 'createFile').mockImplementation(() => {
      throw error;
    });

    await expect(deviceExporter.saveFile(CSV_FILE)).rejects.toBe(error);
  });

  it('deletes a partly written file', async () => {
    interruptNextWrite();

    await expect(deviceExporter.saveFile(CSV_FILE)).rejects.toThrow('ERR_UNEXPECTED');
    expect(listNames(Paths.document)).toEqual([]);
  });

  it('still succeeds when the temporary file cannot be deleted', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    jest.spyOn(File.prototype, 'delete').mockImplementation(() => {
      throw createCodedError('ERR_UNABLE_TO_DELETE');
    });

    expect(await deviceExporter.saveFile(PDF_FILE)).toMatchObject({ status: 'saved' });
  });

  it.each([
    ['com.android.externalstorage.documents', 'primary%3A', 'primary%3Abatch1.csv'],
    ['com.android.externalstorage.documents', 'primary%3ABins', 'primary%3ABins%2Fbatch1.csv'],
    ['com.android.providers.downloads.documents', 'msd%3A5', 'msf%3A17'],
  ])('detects a clash in %s, tree %s', async (authority, treeId, documentId) => {
    const directory = new Directory(`content://${authority}/tree/${treeId}/`);
    jest
      .spyOn(directory, 'list')
      .mockReturnValue([new File(`${directory.uri}document/${documentId}`)]);
    jest.spyOn(directory, 'info').mockReturnValue({ exists: true, files: ['batch1.csv'] });
    jest.spyOn(directory, 'createFile').mockReturnValue(new File(Paths.document, 'created'));
    jest.mocked(Directory.pickDirectoryAsync).mockResolvedValue(directory);

    await deviceExporter.saveFile(CSV_FILE);

    expect(directory.createFile).toHaveBeenCalledWith('batch1 (2).csv', 'text/csv');
  });
});

describe('shareFile', () => {
  it('shares a file that has the chosen name and outlives the call', async () => {
    await deviceExporter.shareFile({ ...PDF_FILE, fileName: 'Café 🪱.pdf' });

    const [uri, options] = jest.mocked(shareAsync).mock.calls[0];
    expect(new File(uri).name).toBe('Café 🪱.pdf');
    expect(new File(uri).textSync()).toBe(PDF_TEXT);
    expect(options?.mimeType).toBe('application/pdf');
  });

  it('replaces square brackets, which Android rejects in a file URI', async () => {
    await deviceExporter.shareFile({ ...CSV_FILE, fileName: 'Bin [A].csv' });

    expect(listNames(new Directory(Paths.cache, 'exports'))).toEqual(['Bin (A).csv']);
  });

  it('deletes the file of the previous share', async () => {
    await deviceExporter.shareFile(PDF_FILE);
    await deviceExporter.shareFile(CSV_FILE);

    expect(listNames(new Directory(Paths.cache, 'exports'))).toEqual(['batch1.csv']);
  });

  it('rejects when sharing fails', async () => {
    const error = createCodedError(IS_IOS ? 'ERR_FILE_PERMISSION' : 'ERR_SHARING_FAILED');
    jest.mocked(shareAsync).mockRejectedValue(error);

    await expect(deviceExporter.shareFile(CSV_FILE)).rejects.toBe(error);
  });
});

describe('pickTextFile', () => {
  function preparePickedFile(text: string) {
    const file = new File(Paths.document, 'backup.json');
    file.write(text);
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: false, result: file });
  }

  it('returns the text of a file at the size limit', async () => {
    preparePickedFile('Café');
    expect(await deviceExporter.pickTextFile(5)).toEqual({ status: 'picked', text: 'Café' });
  });

  it('does not read a file above the size limit', async () => {
    preparePickedFile('Café');
    const readText = jest.spyOn(File.prototype, 'text');

    expect(await deviceExporter.pickTextFile(4)).toEqual({ status: 'tooLarge' });
    expect(readText).not.toHaveBeenCalled();
  });

  it('reports a cancellation', async () => {
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: true, result: null });
    expect(await deviceExporter.pickTextFile(5)).toEqual({ status: 'cancelled' });
  });
});
