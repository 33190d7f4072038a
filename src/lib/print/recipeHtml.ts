// A recipe as a black-and-white standard operating procedure, for print and PDF.
import { getMixAdvice } from '../advice';
import { formatDate } from '../dates';
import type { Formatter } from '../formatter';
import type { RecipeReport } from '../recipeReport';
import type { Recipe } from '../schemas';
import { isVolumeUnit } from '../units';
import { renderLineTables } from './lineTables';
import { markup, type Markup } from './markup';
import type { PaperSize } from './paper';
import { renderStyles } from './styles';
import { renderSummary } from './summary';

interface PrintOptions {
  formatter: Formatter;
  languageTag: string;
  paperSize: PaperSize;
}

function renderAdvice({ recipe, totals }: RecipeReport, formatter: Formatter): Markup | false {
  const paragraphs = getMixAdvice(totals, recipe, formatter).map(({ isAlert, title, text }) =>
    isAlert
      ? markup`<p class="advice alert"><b>Caution: ${title}.</b> ${text}</p>`
      : markup`<p class="advice"><b>${title}.</b> ${text}</p>`,
  );
  return (
    paragraphs.length > 0 &&
    markup`<section class="details"><h2>Before it goes in the bin</h2>${paragraphs}</section>`
  );
}

function listAssumptions(recipe: Recipe, formatter: Formatter): string[] {
  const cupWeight = formatter.formatAmount(recipe.cupGrams, 'g');
  const [waterAssumption, volumeAssumption] = recipe.isMoistureDensityEnabled
    ? [
        'Amounts are as measured, water included. Water is left out before carbon and nitrogen are counted.',
        `Volumes use each material’s own cup weight, or ${cupWeight} a US cup where it has none.`,
      ]
    : [
        'Every material is counted as completely dry.',
        `Volumes are counted as ${cupWeight} a US cup.`,
      ];
  const hasVolume = recipe.lines.some(({ unit }) => isVolumeUnit(unit));
  const hasInertLine = recipe.lines.some(({ materialSnapshot }) => materialSnapshot.isInert);
  return [
    waterAssumption,
    'N % is of dry weight. Share is of the total weight.',
    hasVolume && volumeAssumption,
    hasInertLine && 'A material with no C:N adds weight only.',
    'Material values are those saved with the recipe. Real materials vary, so the ratio is an estimate.',
  ].filter((assumption) => assumption !== false);
}

export function createRecipeHtml(
  report: RecipeReport,
  { formatter, languageTag, paperSize }: PrintOptions,
): string {
  const { recipe } = report;
  return markup`<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${recipe.name}</title>
${renderStyles(paperSize)}
</head>
<body>
<header class="masthead label">
<span>Wormwell · Worm-bin recipe</span>
<span>Updated ${formatDate(recipe.updatedAt, languageTag)}</span>
</header>
<h1>${recipe.name}</h1>
${renderSummary(report, formatter)}
${renderLineTables(report, formatter, paperSize)}
${renderAdvice(report, formatter)}
${recipe.notes !== '' && markup`<section class="details"><h2>Notes</h2><p class="notes">${recipe.notes}</p></section>`}
<section class="details assumptions">
<h2>What the figures assume</h2>
<ul>${listAssumptions(recipe, formatter).map((text) => markup`<li>${text}</li>`)}</ul>
</section>
</body>
</html>`.html;
}
