import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import {
  clearFileSystem,
  createCodedError,
  DOCUMENT,
  PDF_TEXT,
  printToTemporaryFile,
} from '../../../test/deviceFiles';
import { devicePrinter } from './printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const FAILURE_CODES =
  Platform.OS === 'ios'
    ? ['ERR_PRINTING_JOB_FAILED', 'ERR_VIEW_CONTROLLER_NOT_FOUND']
    : ['ERR_UNEXPECTED_PRINT'];

beforeEach(() => {
  clearFileSystem();
  jest.mocked(printAsync).mockReset();
  jest.mocked(printToFileAsync).mockReset().mockImplementation(printToTemporaryFile);
});

it('prints a PDF file that outlives the call', async () => {
  await devicePrinter.printDocument(DOCUMENT);

  const [options] = jest.mocked(printAsync).mock.calls[0];
  expect(options).toEqual({ uri: expect.stringMatching(/\/Wormwell-recipe\.pdf$/) });
  expect(new File(options.uri!).textSync()).toBe(PDF_TEXT);
});

it.each([
  ['a4', 595, 842],
  ['letter', 612, 792],
] as const)('renders %s with margins and a fixed text size', async (paperSize, width, height) => {
  await devicePrinter.printDocument({ ...DOCUMENT, paperSize });

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: DOCUMENT.html,
    width,
    height,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
    textZoom: 100,
  });
});

it('resolves when the iOS print dialog is cancelled', async () => {
  jest.mocked(printAsync).mockRejectedValue(createCodedError('ERR_PRINT_INCOMPLETE'));
  await expect(devicePrinter.printDocument(DOCUMENT)).resolves.toBeUndefined();
});

it.each(FAILURE_CODES)('rejects with %s', async (code) => {
  jest.mocked(printAsync).mockRejectedValue(createCodedError(code));
  await expect(devicePrinter.printDocument(DOCUMENT)).rejects.toMatchObject({ code });
});
