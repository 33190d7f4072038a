// The box under the printout's title: ratio, status, gauge and totals.
import { NO_VALUE, type Formatter } from '../formatter';
import type { RecipeReport } from '../recipeReport';
import { getSafeBand, isJustOutsideBand, JUST_OUTSIDE_BAND_TEXT } from '../status';
import type { MixTotals } from '../totals';
import { renderGauge } from './gauge';
import { markup, type Markup } from './markup';

function formatWaterToAdd({ waterToAddGrams }: MixTotals, formatter: Formatter): string {
  if (waterToAddGrams === null) return NO_VALUE;
  return waterToAddGrams.isZero() ? 'None' : formatter.formatWater(waterToAddGrams);
}

function renderReadout(label: string, value: string): Markup {
  return markup`<div><dt>${label}</dt><dd>${value}</dd></div>`;
}

export function renderSummary(report: RecipeReport, formatter: Formatter): Markup {
  const { totals, statusLabel } = report;
  const { targetRatio, isMoistureDensityEnabled } = report.recipe;
  const band = getSafeBand(targetRatio);
  const waterReadouts = [
    renderReadout('Moisture', formatter.formatPct(totals.moisturePct)),
    renderReadout('Water to add', formatWaterToAdd(totals, formatter)),
  ];
  return markup`<section class="summary">
<div class="balance">
<div class="result">
<p class="label">Carbon : nitrogen</p>
<p class="ratio">${formatter.formatRatio(totals.ratio)}${totals.ratio !== null && markup`<small> : 1</small>`}</p>
<p class="status">${statusLabel}</p>
</div>
<div class="gauge">
${renderGauge(totals.ratio?.toNumber() ?? null, targetRatio)}
<p><b>Target ${targetRatio} : 1</b> · safe from ${band.min} to ${band.max}</p>
${isJustOutsideBand(totals.ratio, targetRatio) && markup`<p>${JUST_OUTSIDE_BAND_TEXT}</p>`}
</div>
</div>
<dl class="readouts">
${renderReadout('Total weight', formatter.formatWeight(totals.totalGrams))}
${renderReadout('Carbon', formatter.formatElementGrams(totals.totalC))}
${renderReadout('Nitrogen', formatter.formatElementGrams(totals.totalN))}
${isMoistureDensityEnabled && waterReadouts}
</dl>
</section>`;
}
