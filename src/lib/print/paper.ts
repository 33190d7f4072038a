export type PaperSize = 'a4' | 'letter';

/** In points, of which an inch has 72. */
export const PAPER_DIMENSIONS: Record<PaperSize, { width: number; height: number }> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};
export const PAGE_MARGIN_POINTS = 36;

const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPaperSize(regionCode: string | null): PaperSize {
  return LETTER_REGION_CODES.some((code) => code === regionCode) ? 'letter' : 'a4';
}
