// The printout's style sheet, and the dimensions in CSS pixels that pagination shares with it.
// Nothing depends on a background colour, which a printer may leave out.
import { markup, type Markup } from './markup';
import type { TextBox } from './pagination';
import { PAGE_MARGIN_POINTS, type PaperSize } from './paper';

/** Each width is that of the narrowest page, A4 in WebKit. */
export const TITLE_BOX: TextBox = { width: 650, fontSize: 28, lineHeight: 33 };
export const MATERIAL_NAME_BOX: TextBox = { width: 236, fontSize: 12, lineHeight: 15 };

/** The masthead, the summary and the margins around the title. */
export const FIRST_PAGE_HEADER_HEIGHT = 240;
/** A table's heading, its header row and the total row. */
export const TABLE_FRAME_HEIGHT = 100;
/** A row's padding and rule. */
export const ROW_FRAME_HEIGHT = 13;

export function renderStyles(paperSize: PaperSize): Markup {
  return markup`<style>
@page { size: ${paperSize}; margin: ${PAGE_MARGIN_POINTS}pt; }
* { box-sizing: border-box; margin: 0; padding: 0; }
body { color: #000; font: 12px/${MATERIAL_NAME_BOX.lineHeight}px Helvetica, Arial, Roboto, sans-serif; overflow-wrap: anywhere; -webkit-text-size-adjust: none; }
.label, thead th, dt { font-size: 9px; font-weight: 700; letter-spacing: 0.6px; text-transform: uppercase; }
.masthead { display: flex; justify-content: space-between; padding-bottom: 5px; border-bottom: 3px solid; }
h1 { margin: 12px 0; font-size: ${TITLE_BOX.fontSize}px; line-height: ${TITLE_BOX.lineHeight}px; letter-spacing: -0.4px; }
h2 { font-size: 15px; line-height: 20px; white-space: nowrap; }

.summary { border: 2px solid; border-radius: 14px; }
.balance { display: flex; align-items: center; gap: 20px; height: 124px; padding: 0 18px; }
.result { flex: none; width: 200px; white-space: nowrap; }
.ratio { font-size: 46px; font-weight: 700; line-height: 52px; letter-spacing: -1.5px; }
.ratio small { font-size: 20px; letter-spacing: 0; }
.status { display: inline-block; padding: 3px 11px; border: 2px solid; border-radius: 12px; font-weight: 700; }
.gauge { flex: 1; min-width: 0; text-align: center; }
.gauge svg { display: block; width: 100%; height: 74px; font-size: 11px; text-anchor: middle; }
.readouts { display: flex; justify-content: space-between; gap: 10px; margin: 0 18px; padding: 9px 0 10px; border-top: 1px solid; white-space: nowrap; }
dd { font-size: 14px; font-weight: 700; line-height: 19px; }

.lines { padding-top: 18px; }
.lines + .lines { padding-top: 0; page-break-before: always; }
.lines header { display: flex; align-items: baseline; justify-content: space-between; gap: 24px; }
.lines header p { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
tr { page-break-inside: avoid; }
th, td { padding: 6px 0; text-align: right; vertical-align: top; white-space: nowrap; }
thead th { padding-bottom: 3px; border-bottom: 2px solid; }
td { border-bottom: 1px solid #999; }
.name { text-align: left; white-space: normal; }
.name small { display: block; font-size: 10px; font-style: italic; }
.tick-box { width: 14px; height: 14px; border: 1.5px solid; border-radius: 3px; }
tfoot td { border-top: 2px solid; border-bottom: 0; font-weight: 700; }

.details { padding-top: 16px; }
.details h2 { margin-bottom: 5px; page-break-after: avoid; }
.details p { line-height: 17px; }
.advice { margin-bottom: 6px; padding: 1px 0 1px 12px; border-left: 2px solid; page-break-inside: avoid; }
.advice.alert { padding: 6px 12px; border: 2px solid; border-radius: 8px; }
.notes { white-space: pre-wrap; }
.assumptions { page-break-inside: avoid; }
.assumptions li { margin-left: 14px; font-size: 10.5px; }
</style>`;
}
