// A recipe as one RFC 4180 table: a row per line, then a row of totals.
import type { Numeric } from './decimal';
import { Formatter } from './formatter';
import { DELETED_MATERIAL_LABEL } from './lineText';
import type { RecipeReport, ReportLine } from './recipeReport';

const COLUMNS = [
  'Recipe',
  'Line',
  'Material',
  'Amount',
  'Unit',
  'Weight (g)',
  'Share (%)',
  'C:N',
  'Nitrogen (% dry)',
  'Water (%)',
  'Dry weight (g)',
  'Carbon (g)',
  'Nitrogen (g)',
  'Status',
  'Target C:N',
  'Water to add (g)',
  'Updated',
  'Notes',
] as const;

type Row = Partial<Record<(typeof COLUMNS)[number], string | Numeric | null>>;

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';
/** A spreadsheet would evaluate text that starts with one of these characters. */
const FORMULA_START = /^[=+\-@\t\r]/;
const DOT_FORMATTER = new Formatter('.', 'g');

function encodeField(value: Row[keyof Row]): string {
  if (value === null || value === undefined) return '';
  if (typeof value !== 'string') return DOT_FORMATTER.formatNumber(value);
  const text = FORMULA_START.test(value) ? `'${value}` : value;
  // Semicolons and tabs are quoted too, because some spreadsheets split on them.
  return /[",;\t\r\n]/.test(text) ? `"${text.replace(/"/g, '""')}"` : text;
}

function createLineRow(reportLine: ReportLine, index: number): Row {
  const { line } = reportLine;
  return {
    Line: index + 1,
    Material: line.materialSnapshot.name,
    Amount: line.amount,
    Unit: line.unit,
    'Weight (g)': reportLine.grams,
    'Share (%)': reportLine.sharePct,
    'C:N': reportLine.cnRatio,
    'Nitrogen (% dry)': reportLine.nitrogenPct,
    'Water (%)': reportLine.moisturePct,
    'Dry weight (g)': reportLine.dryGrams,
    'Carbon (g)': reportLine.carbonGrams,
    'Nitrogen (g)': reportLine.nitrogenGrams,
    Notes: reportLine.isMaterialDeleted ? DELETED_MATERIAL_LABEL : null,
  };
}

function createTotalRow({ recipe, totals, statusLabel }: RecipeReport): Row {
  return {
    Line: 'Total',
    'Weight (g)': totals.totalGrams,
    'C:N': totals.ratio && DOT_FORMATTER.formatRatio(totals.ratio),
    'Water (%)': totals.moisturePct,
    'Dry weight (g)': totals.totalDryGrams,
    'Carbon (g)': totals.totalC,
    'Nitrogen (g)': totals.totalN,
    Status: statusLabel,
    'Target C:N': recipe.targetRatio,
    'Water to add (g)': totals.waterToAddGrams,
    Updated: recipe.updatedAt,
    Notes: recipe.notes,
  };
}

export function createRecipeCsv(report: RecipeReport): string {
  const records = [...report.lines.map(createLineRow), createTotalRow(report)]
    .map((row): Row => ({ Recipe: report.recipe.name, ...row }))
    .map((row) => COLUMNS.map((column) => encodeField(row[column])));
  return (
    BYTE_ORDER_MARK + [COLUMNS, ...records].map((fields) => `${fields.join(',')}\r\n`).join('')
  );
}
