// The figures of a saved recipe, shared by the CSV file and the printout.
import { calculatePct, type Decimal } from './decimal';
import type { Recipe } from './schemas';
import { getStatusLabel } from './status';
import {
  calculateMixTotals,
  getLineMoisturePct,
  type MeasuredLine,
  type MixTotals,
} from './totals';

/** A value that the calculation does not use for this line is null. */
export interface ReportLine extends MeasuredLine {
  sharePct: Decimal;
  cnRatio: number | null;
  nitrogenPct: number | null;
  moisturePct: number | null;
  isMaterialDeleted: boolean;
}

export interface RecipeReport {
  recipe: Recipe;
  totals: MixTotals;
  statusLabel: string;
  lines: ReportLine[];
}

/** Calculates with the options that recipe was saved with, not the current settings. */
export function createRecipeReport(
  recipe: Recipe,
  existingMaterialIds: Pick<ReadonlySet<string>, 'has'>,
): RecipeReport {
  const totals = calculateMixTotals(recipe.lines, recipe);
  const lines = totals.measuredLines.map((measured): ReportLine => {
    const { materialId, materialSnapshot: material } = measured.line;
    const isMoistureUsed = recipe.isMoistureDensityEnabled && !material.isInert;
    return {
      ...measured,
      sharePct: calculatePct(measured.grams, totals.totalGrams),
      cnRatio: material.isInert ? null : material.cnRatio,
      nitrogenPct: material.isInert ? null : material.nitrogenPct,
      moisturePct: isMoistureUsed ? getLineMoisturePct(measured.line) : null,
      isMaterialDeleted: !existingMaterialIds.has(materialId),
    };
  });
  return { recipe, totals, statusLabel: getStatusLabel(totals.status, lines.length), lines };
}
