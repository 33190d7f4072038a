import { printAsync } from 'expo-print';

import type { PrintDocument, Printer } from '../types';
import { hasErrorCode } from './errorCodes';
import { createCacheFile } from './files';
import { renderPdf } from './pdf';

/** The print dialog displays the file name as the job name. */
const PRINT_FILE_NAME = 'Wormwell-recipe.pdf';
/** iOS only. Android resolves as soon as its dialog opens. */
const CANCELLATION_CODES = ['ERR_PRINT_INCOMPLETE'];

/** Prints a PDF file, because printAsync({ html }) can throw outside its promise on Android. */
async function printDocument(document: PrintDocument): Promise<void> {
  const { uri } = createCacheFile(PRINT_FILE_NAME, await renderPdf(document));
  try {
    await printAsync({ uri });
  } catch (error) {
    if (!hasErrorCode(error, CANCELLATION_CODES)) throw error;
  }
}

export const devicePrinter: Printer = { printDocument };
