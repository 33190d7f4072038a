import { buildCustomMaterial, buildLines, buildRecipe, type LineSpec } from '../../../dev/builders';
import { WEEKLY_FEED_RECIPE } from '../../../dev/sampleData';
import { AWKWARD_NAMES } from '../../../test/awkwardNames';
import { Formatter } from '../formatter';
import { BUILT_IN_MATERIALS } from '../library';
import { createRecipeReport } from '../recipeReport';
import type { Recipe } from '../schemas';
import type { PaperSize } from './paper';
import { createRecipeHtml } from './recipeHtml';

/** Every custom material counts as deleted. */
function createHtml(recipe: Recipe, paperSize: PaperSize = 'a4', decimalMark = '.') {
  return createRecipeHtml(
    createRecipeReport(recipe, new Set(BUILT_IN_MATERIALS.map(({ id }) => id))),
    {
      formatter: new Formatter(decimalMark, 'g'),
      languageTag: 'en-US',
      paperSize,
    },
  );
}

function getText(html: string) {
  return html
    .replace(/<head>.*<\/head>|<[^>]+>/gs, ' ')
    .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(Number(code)))
    .replace(/\s+/g, ' ');
}

function getMixText(specs: LineSpec[], overrides: Partial<Recipe> = {}) {
  return getText(createHtml(buildRecipe('Bin A', buildLines(...specs), overrides)));
}

function createLongHtml(material: LineSpec[0], paperSize: PaperSize) {
  const specs = Array.from({ length: 60 }, (): LineSpec => [material, 1]);
  return createHtml(buildRecipe('Long', buildLines(...specs)), paperSize);
}

it.each([
  'Updated Jan 11, 2027 Weekly feed',
  '42.0 : 1 Worm-safe',
  'Target 42 : 1 · safe from 35 to 50',
  'Total weight 1.6 kg Carbon 263.8 g Nitrogen 6.3 g Moisture 64% Water to add None',
  'Material Amount Weight Share C:N N % Water %',
  'Coffee grounds, wet 300 g 300 g 18% 20 2.28 75',
  'Notes Bury along one side and cover with bedding.',
  'What the figures assume Amounts are as measured',
])('prints %j', (expectedText) => {
  expect(getText(createHtml(WEEKLY_FEED_RECIPE))).toContain(expectedText);
});

it('gives each line a tick box', () => {
  expect(createHtml(WEEKLY_FEED_RECIPE).match(/class="tick-box"/g)).toHaveLength(3);
});

it('sets the paper size', () => {
  expect(createHtml(WEEKLY_FEED_RECIPE, 'letter')).toContain('@page { size: letter;');
});

it('uses the decimal mark of the formatter', () => {
  expect(getText(createHtml(WEEKLY_FEED_RECIPE, 'a4', ','))).toContain('345,8 g');
});

it.each(AWKWARD_NAMES)('prints %j as text in the title, a line and the notes', (name) => {
  const lines = buildLines([buildCustomMaterial({ name, moisturePct: 70 }), 1]);
  const text = getText(createHtml(buildRecipe(name, lines, { notes: name })));
  expect(text.split(name)).toHaveLength(4);
});

it('marks a deleted material and an unknown water content', () => {
  const text = getMixText([[buildCustomMaterial(), 100]]);
  expect(text).toContain('Duck bedding (deleted material) · counted as dry 100 g');
  expect(text).toContain('Moisture — Water to add —');
});

it('gives the water to add to a dry mix', () => {
  expect(getMixText([[buildCustomMaterial({ moisturePct: 0 }), 300]])).toContain(
    'Water to add 700 mL',
  );
});

it('labels an alert as a caution', () => {
  expect(getMixText([['f-kitchen-scraps', 1]])).toContain('Caution: Needs bedding.');
});

it('says when the ratio only displays as a band limit', () => {
  const text = getMixText([[buildCustomMaterial({ cnRatio: 34.99 }), 1]]);
  expect(text).toContain('Just outside the worm-safe band');
});

it('prints no ratio or placeholder values for inert materials', () => {
  const text = getMixText([['m-limestone', 10]]);
  expect(text).toContain('Carbon : nitrogen — Needs bedding or food');
  expect(text).toContain('10 g 10 g 100% — — —');
  expect(text).toContain('A material with no C:N adds weight only.');
});

it('calculates with the options that the recipe was saved with, and states them', () => {
  const options = { isMoistureDensityEnabled: false, cupGrams: 50, targetRatio: 30 };
  const text = getMixText([['b-coir', 2, 'cup']], options);
  expect(text).toContain('Target 30 : 1');
  expect(text).toContain('2 cups 100 g 100% 75 0.6 —');
  expect(text).toContain('Every material is counted as completely dry.');
  expect(text).toContain('Volumes are counted as 50 g a US cup.');
  expect(text).not.toContain('Water to add');
});

it('splits a long recipe into tables that each have a header, and totals the last', () => {
  const tables = createLongHtml('b-coir', 'letter').match(/<table>.*?<\/table>/gs)!;
  expect(tables.map((table) => table.includes('<thead>'))).toEqual([true, true, true]);
  expect(tables.map((table) => table.includes('Whole mix'))).toEqual([false, false, true]);
  expect(tables.join('').match(/Coconut coir/g)).toHaveLength(60);
});

it('puts fewer lines on a page when their names wrap', () => {
  const material = buildCustomMaterial({ name: 'W'.repeat(40) });
  expect(createLongHtml(material, 'letter').match(/<table>/g)!.length).toBeGreaterThan(3);
});
