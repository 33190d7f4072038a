import { buildCustomMaterial, buildLines, buildRecipe } from '../../dev/builders';
import { createRecipeCsv } from './recipeCsv';
import { createRecipeReport } from './recipeReport';
import type { Recipe } from './schemas';

const STRAW = buildCustomMaterial({ name: 'Straw', moisturePct: 20 });

function createRecords(recipe: Recipe, existingIds = recipe.lines.map((line) => line.materialId)) {
  return createRecipeCsv(createRecipeReport(recipe, new Set(existingIds))).split('\r\n');
}

it('writes a byte order mark, a header, a row per line and a total, each ending in CRLF', () => {
  const recipe = buildRecipe('Bin A', buildLines([STRAW, 1.5, 'kg']), { notes: 'Soak it' });

  expect(createRecords(recipe)).toEqual([
    '\ufeffRecipe,Line,Material,Amount,Unit,Weight (g),Share (%),C:N,Nitrogen (% dry),Water (%),Dry weight (g),Carbon (g),Nitrogen (g),Status,Target C:N,Water to add (g),Updated,Notes',
    'Bin A,1,Straw,1.5,kg,1500,100,50,1,20,1200,600,12,,,,,',
    'Bin A,Total,,,,1500,,50.0,,20,1200,600,12,Worm-safe,42,2500,2027-01-04T12:00:00.000Z,Soak it',
    '',
  ]);
});

it.each([
  ['Leaves, "dry"', '"Leaves, ""dry"""'],
  ['=1+1', "'=1+1"],
  ['+1', "'+1"],
  ['-1', "'-1"],
  ['@sum', "'@sum"],
  ['\ttab', '"\'\ttab"'],
  ['\rreturn', '"\'\rreturn"'],
  ['two\nlines', '"two\nlines"'],
  ['a;=1', '"a;=1"'],
  ['<b>Straw</b>', '<b>Straw</b>'],
  ['$&', '$&'],
  ['Bin 1/2', 'Bin 1/2'],
  ['Café 🪱', 'Café 🪱'],
])('writes the name %j as %j', (name, field) => {
  const recipe = buildRecipe(name, buildLines([{ ...STRAW, name }, 1]));
  expect(createRecords(recipe)[1]).toContain(`${field},1,${field},1,g,`);
});

it('marks a deleted material in the notes column', () => {
  const recipe = buildRecipe('Bin A', buildLines([STRAW, 1]));
  expect(createRecords(recipe, [])[1]).toMatch(/,\(deleted material\)$/);
});

it('leaves out the placeholder values of an inert material', () => {
  const [, line, total] = createRecords(buildRecipe('Grit', buildLines(['m-limestone', 10])));
  expect(line).toContain(',10,g,10,100,,,,0,0,0,');
  expect(total).toContain('Total,,,,10,,,,,0,0,0,Needs bedding or food,');
});

it('calculates with the options that the recipe was saved with', () => {
  const options = { isMoistureDensityEnabled: false, cupGrams: 50, targetRatio: 30 };
  const [, line, total] = createRecords(buildRecipe('A', buildLines([STRAW, 2, 'cup']), options));
  expect(line).toContain('Straw,2,cup,100,100,50,1,,100,50,1,');
  expect(total).toContain('Too brown,30,');
});
