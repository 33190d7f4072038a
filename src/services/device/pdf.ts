import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { PAGE_MARGIN_POINTS as MARGIN, PAPER_DIMENSIONS } from '@/lib/print/paper';

import type { PrintDocument } from '../types';
import { attemptDelete } from './files';

export async function renderPdf({ html, paperSize }: PrintDocument): Promise<Uint8Array> {
  const { uri } = await printToFileAsync({
    html,
    ...PAPER_DIMENSIONS[paperSize],
    // iOS only. Android takes its margins from the @page rule in html.
    margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
    // Android only. The system font size would otherwise scale the text and overflow the pages.
    textZoom: 100,
  });
  const temporaryFile = new File(uri);
  try {
    return await temporaryFile.bytes();
  } finally {
    attemptDelete(temporaryFile);
  }
}
