// The printout's tables of lines, one per page.
import { NO_VALUE, type Formatter } from '../formatter';
import { COUNTED_AS_DRY_LABEL, DELETED_MATERIAL_LABEL } from '../lineText';
import type { RecipeReport, ReportLine } from '../recipeReport';
import type { MixOptions } from '../schemas';
import { isCountedAsDry } from '../totals';
import { markup, type Markup } from './markup';
import { estimateTextHeight, getPageHeight, paginateRows } from './pagination';
import type { PaperSize } from './paper';
import {
  FIRST_PAGE_HEADER_HEIGHT,
  MATERIAL_NAME_BOX,
  ROW_FRAME_HEIGHT,
  TABLE_FRAME_HEIGHT,
  TITLE_BOX,
} from './styles';

interface TableRow {
  content: Markup;
  height: number;
}

/** Each width holds the largest value allowed. The material column takes the remainder. */
const TABLE_HEADER = markup`<thead><tr>
<th style="width: 24px" aria-label="Added"></th>
<th class="name">Material</th>
<th style="width: 96px">Amount</th>
<th style="width: 84px">Weight</th>
<th style="width: 50px">Share</th>
<th style="width: 50px">C:N</th>
<th style="width: 48px">N %</th>
<th style="width: 62px">Water %</th>
</tr></thead>`;

function createRow(reportLine: ReportLine, options: MixOptions, formatter: Formatter): TableRow {
  const { line, grams, sharePct, cnRatio, nitrogenPct, moisturePct } = reportLine;
  const { name } = line.materialSnapshot;
  const remark = [
    reportLine.isMaterialDeleted && DELETED_MATERIAL_LABEL,
    isCountedAsDry(line, options) && COUNTED_AS_DRY_LABEL,
  ]
    .filter(Boolean)
    .join(' · ');
  const propertyCells = [cnRatio, nitrogenPct, moisturePct].map(
    (value) => markup`<td>${value === null ? NO_VALUE : formatter.formatNumber(value)}</td>`,
  );
  const remarkHeight = remark === '' ? 0 : MATERIAL_NAME_BOX.lineHeight;
  return {
    height: ROW_FRAME_HEIGHT + estimateTextHeight(name, MATERIAL_NAME_BOX) + remarkHeight,
    content: markup`<tr>
<td><div class="tick-box"></div></td>
<td class="name"><b>${name}</b>${remark !== '' && markup`<small>${remark}</small>`}</td>
<td><b>${formatter.formatAmount(line.amount, line.unit)}</b></td>
<td>${formatter.formatWeight(grams)}</td>
<td>${formatter.formatPct(sharePct)}</td>
${propertyCells}
</tr>`,
  };
}

function renderTotalRow({ totals }: RecipeReport, formatter: Formatter): Markup {
  return markup`<tfoot><tr>
<td></td><td class="name">Whole mix</td><td></td>
<td>${formatter.formatWeight(totals.totalGrams)}</td><td></td>
<td>${formatter.formatRatio(totals.ratio)}</td><td></td>
<td>${totals.moisturePct ? formatter.formatFixed(totals.moisturePct, 0) : NO_VALUE}</td>
</tr></tfoot>`;
}

export function renderLineTables(
  report: RecipeReport,
  formatter: Formatter,
  paperSize: PaperSize,
): Markup[] {
  const { recipe } = report;
  const rowsHeight = getPageHeight(paperSize) - TABLE_FRAME_HEIGHT;
  const headerHeight = FIRST_PAGE_HEADER_HEIGHT + estimateTextHeight(recipe.name, TITLE_BOX);
  const rows = report.lines.map((line) => createRow(line, recipe, formatter));
  const pages = paginateRows(rows, rowsHeight - headerHeight, rowsHeight);
  return pages.map(
    (pageRows, index) => markup`<section class="lines">
<header>
<h2>Materials${pages.length > 1 && `, part ${index + 1} of ${pages.length}`}</h2>
<p>${index === 0 ? 'Tick each one as it goes in' : recipe.name}</p>
</header>
<table>
${TABLE_HEADER}
<tbody>${pageRows.map(({ content }) => content)}</tbody>
${index === pages.length - 1 && renderTotalRow(report, formatter)}
</table>
</section>`,
  );
}
