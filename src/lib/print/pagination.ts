// Splits a recipe's lines into pages. iOS does not repeat a table's header after a page break, so
// each page gets its own table, sized from upper bounds on the height of its text.
import { PAGE_MARGIN_POINTS, PAPER_DIMENSIONS, type PaperSize } from './paper';

export interface TextBox {
  width: number;
  fontSize: number;
  lineHeight: number;
}

/** WebKit prints 1.25 CSS pixels per point and Chromium 1.33, so WebKit's page is the smaller. */
const MIN_PIXELS_PER_POINT = 1.25;

/** Upper bounds in em, for bold Helvetica, Arial and Roboto. */
const CHARACTER_WIDTHS: readonly [characters: RegExp, width: number][] = [
  [/[ fijlrt.,:;!'()/I-]/, 0.39],
  [/[a-ln-vx-z\d]/, 0.62],
  [/[A-LN-VX-Z]/, 0.78],
  [/[!-~]/, 1],
];
/** Covers emoji and ideographs. */
const OTHER_CHARACTER_WIDTH = 1.4;

function estimateTextWidth(text: string, fontSize: number): number {
  const widths = Array.from(
    text,
    (character) =>
      CHARACTER_WIDTHS.find(([characters]) => characters.test(character))?.[1] ??
      OTHER_CHARACTER_WIDTH,
  );
  return fontSize * widths.reduce((sum, width) => sum + width, 0);
}

/** Wraps text at spaces, and inside a word that is wider than box. Returns CSS pixels. */
export function estimateTextHeight(text: string, box: TextBox): number {
  let lineCount = 1;
  let lineWidth = 0;
  for (const word of text.split(/\s+/)) {
    const wordWidth = estimateTextWidth(`${word} `, box.fontSize);
    if (lineWidth > 0 && lineWidth + wordWidth > box.width) {
      lineCount += 1;
      lineWidth = 0;
    }
    lineCount += Math.floor(wordWidth / box.width);
    lineWidth += wordWidth;
  }
  return lineCount * box.lineHeight;
}

/** Returns the height between the margins, in CSS pixels. */
export function getPageHeight(paperSize: PaperSize): number {
  return (PAPER_DIMENSIONS[paperSize].height - 2 * PAGE_MARGIN_POINTS) * MIN_PIXELS_PER_POINT;
}

/** Fills each page in turn. Returns one empty page when rows is empty. */
export function paginateRows<Row extends { height: number }>(
  rows: readonly Row[],
  firstPageHeight: number,
  laterPageHeight: number,
): Row[][] {
  let page: Row[] = [];
  const pages = [page];
  let remainingHeight = firstPageHeight;
  for (const row of rows) {
    if (row.height > remainingHeight) {
      page = [];
      pages.push(page);
      remainingHeight = laterPageHeight;
    }
    page.push(row);
    remainingHeight -= row.height;
  }
  return pages;
}
