// Renders the print HTML to PDF in Chromium and reads the text back.
import { expect, test, type Page } from '@playwright/test';
import { extractText, getDocumentProxy } from 'unpdf';

import { Formatter } from '@/lib/formatter';
import { BUILT_IN_MATERIALS } from '@/lib/library';
import { PAPER_DIMENSIONS, type PaperSize } from '@/lib/print/paper';
import { createRecipeHtml } from '@/lib/print/recipeHtml';
import { createRecipeReport } from '@/lib/recipeReport';
import type { Recipe } from '@/lib/schemas';

import { buildCustomMaterial, buildLines, buildRecipe, type LineSpec } from '../dev/builders';
import { WEEKLY_FEED_RECIPE } from '../dev/sampleData';
import { DATA_SETS } from '../dev/screenshots/dataSets';
import { AWKWARD_NAMES } from '../test/awkwardNames';

const TABLE_HEADER = 'MATERIAL AMOUNT WEIGHT SHARE C:N N % WATER %';
const BUILT_IN_IDS = new Set(BUILT_IN_MATERIALS.map(({ id }) => id));

const LONG_RECIPE = buildRecipe(
  'Sixty materials',
  buildLines(
    ...BUILT_IN_MATERIALS.slice(0, 60).map(({ id }, index): LineSpec => [id, index + 1, 'kg']),
  ),
);

/** Saves the PDF among the test's results, and returns the text of each page on one line. */
async function printRecipe(page: Page, recipe: Recipe, paperSize: PaperSize) {
  const options = { formatter: new Formatter('.', 'g'), languageTag: 'en-US', paperSize };
  await page.setContent(createRecipeHtml(createRecipeReport(recipe, BUILT_IN_IDS), options));
  const bytes = await page.pdf({
    preferCSSPageSize: true,
    path: test.info().outputPath('recipe.pdf'),
  });
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  const pageTexts = (await extractText(pdf)).text.map((text) => text.replace(/\s+/g, ' '));
  return { pageTexts, size: { width: Math.round(width), height: Math.round(height) } };
}

/** A table that overflowed its page would leave rows on a page without a heading. */
function expectOneTablePerPage(pageTexts: string[], rowPattern: RegExp) {
  const tablePages = pageTexts.filter((text) => rowPattern.test(text));
  expect(tablePages.length).toBeGreaterThan(1);
  tablePages.forEach((text, index) => {
    expect(text).toContain(`Materials, part ${index + 1} of ${tablePages.length}`);
    expect(text.split(TABLE_HEADER)).toHaveLength(2);
  });
}

for (const paperSize of ['a4', 'letter'] as const) {
  test.describe(paperSize, () => {
    test('3 lines fit on one page with the ratio', async ({ page }) => {
      const { pageTexts, size } = await printRecipe(page, WEEKLY_FEED_RECIPE, paperSize);

      expect(size).toEqual(PAPER_DIMENSIONS[paperSize]);
      expect(pageTexts).toHaveLength(1);
      expect(pageTexts[0]).toContain('42.0 : 1');
      expect(pageTexts[0]).toContain('Mixed fruit and vegetable scraps 1 kg 1 kg 61% 20');
      expect(pageTexts[0]).toContain('Coffee grounds, wet 300 g 300 g 18% 20');
      expect(pageTexts[0]).toContain('Shredded cardboard, dry 345.8 g 345.8 g 21% 563');
    });

    test('60 lines get one table per page', async ({ page }) => {
      const { pageTexts } = await printRecipe(page, LONG_RECIPE, paperSize);

      expect(pageTexts[0]).toContain(`${LONG_RECIPE.ratio!.toFixed(1)} : 1`);
      for (const { materialSnapshot, amount } of LONG_RECIPE.lines) {
        expect(pageTexts.join(' ')).toContain(`${materialSnapshot.name} ${amount} kg`);
      }
      expectOneTablePerPage(pageTexts, /\d kg \d+ kg/);
    });

    test('the longest names and largest amounts get one table per page', async ({ page }) => {
      const { recipe, material } = DATA_SETS.extreme;
      const names = [
        material.name,
        'W'.repeat(40),
        '🪱'.repeat(40),
        `${'M'.repeat(12)} `.repeat(3),
      ];
      const specs = Array.from({ length: 40 }, (_, index): LineSpec => [
        { ...material, name: names[index % names.length]! },
        99999.999,
        index % 2 === 0 ? 'gal' : 'cup',
      ]);
      const longest = buildRecipe('W'.repeat(60), buildLines(...specs), { notes: recipe.notes });

      const { pageTexts } = await printRecipe(page, longest, paperSize);

      expect(pageTexts.join(' ').match(/99999\.999/g)).toHaveLength(40);
      expectOneTablePerPage(pageTexts, /99999\.999/);
    });
  });
}

test('awkward names are printed as typed', async ({ page }) => {
  const specs = AWKWARD_NAMES.map((name): LineSpec => [buildCustomMaterial({ name }), 1]);

  const { pageTexts } = await printRecipe(page, buildRecipe('Names', buildLines(...specs)), 'a4');

  for (const name of AWKWARD_NAMES) expect(pageTexts[0]).toContain(`${name} (deleted material)`);
});
