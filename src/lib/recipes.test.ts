import { buildLines, buildRecipe } from '../../dev/builders';
import {
  buildDryMaterial,
  matchFailure,
  OPTIONS,
  PLAIN_MASS_OPTIONS,
  unwrapResult,
} from '../../test/logicHelpers';
import {
  createRecipeCopyName,
  listOptionDifferences,
  parseRecipeName,
  searchRecipes,
  sortRecipesByNewest,
} from './recipes';

const LINES = buildLines(['b-coir', 100]);
const BIN_A = buildRecipe('Bin A', LINES);

function buildRecipes(...names: string[]) {
  return names.map((name) => buildRecipe(name, LINES));
}

describe('createRecipe', () => {
  it('stores the totals with the options that produced them', () => {
    const lines = buildLines([buildDryMaterial(50), 2, 'cup']);
    expect(buildRecipe('Bin A', lines, { targetRatio: 30, cupGrams: 200 })).toMatchObject({
      totalC: 200,
      totalN: 4,
      ratio: 50,
      status: 'tooBrown',
      targetRatio: 30,
      cupGrams: 200,
      isMoistureDensityEnabled: true,
    });
  });

  it('stores a null ratio for inert lines alone', () => {
    expect(buildRecipe('Grit', buildLines(['m-sand', 1]))).toMatchObject({
      ratio: null,
      status: 'empty',
    });
  });
});

describe('parseRecipeName', () => {
  it.each([
    ['Bin A', 'bin a'],
    ['Bin A', '  Bin \t A '],
    ['Caf\u00e9', 'Cafe\u0301'],
    ['Straße', 'STRASSE'],
    ['BIN I', 'bin i'],
  ])('treats %j and %j as the same name', (savedName, text) => {
    expect(parseRecipeName(text, buildRecipes(savedName), null)).toEqual({
      isOk: false,
      message: 'Name already used.',
    });
  });

  it('treats an accent as a different name', () => {
    expect(parseRecipeName('Cafe', buildRecipes('Café'), null).isOk).toBe(true);
  });

  it('trims the name', () => {
    expect(unwrapResult(parseRecipeName(' Bin B ', [BIN_A], null))).toBe('Bin B');
  });

  it('ignores the recipe that is being renamed', () => {
    expect(unwrapResult(parseRecipeName('BIN A', [BIN_A], BIN_A.id))).toBe('BIN A');
  });

  it('allows 60 code points', () => {
    expect(parseRecipeName('🪱'.repeat(60), [], null).isOk).toBe(true);
    expect(parseRecipeName('🪱'.repeat(61), [], null)).toEqual(matchFailure('60 characters'));
  });
});

describe('createRecipeCopyName', () => {
  it('appends " (copy)"', () => {
    expect(createRecipeCopyName('Bin A', [BIN_A])).toBe('Bin A (copy)');
  });

  it('numbers later copies, ignoring case', () => {
    expect(createRecipeCopyName('Bin A', buildRecipes('Bin A', 'bin a (COPY)'))).toBe(
      'Bin A (copy 2)',
    );
  });

  it('shortens the base name to fit 60 code points', () => {
    expect(createRecipeCopyName('🪱'.repeat(60), [])).toBe(`${'🪱'.repeat(53)} (copy)`);
  });
});

describe('sortRecipesByNewest', () => {
  it('compares instants, whatever their UTC offset', () => {
    const older = buildRecipe('Older', LINES, { updatedAt: '2027-01-02T01:00:00.000+05:00' });
    const newer = buildRecipe('Newer', LINES, { updatedAt: '2027-01-01T23:00:00.000Z' });
    expect(sortRecipesByNewest([newer, older])).toEqual([newer, older]);
  });

  it('puts the later record first on a tie', () => {
    expect(sortRecipesByNewest(buildRecipes('First', 'Second'))[0]?.name).toBe('Second');
  });
});

it.each([
  ['', ['Bin A', 'Café']],
  ['CAFE', ['Café']],
  ['coir', ['Bin A']],
  ['bin coir', ['Bin A']],
  ['bin straw', []],
])('searches recipe and material names for "%s"', (query, expectedNames) => {
  const recipes = [BIN_A, buildRecipe('Café', buildLines(['b-straw', 1]))];
  expect(searchRecipes(recipes, query).map(({ name }) => name)).toEqual(expectedNames);
});

it.each([
  [OPTIONS, OPTIONS, []],
  [{ targetRatio: 30, cupGrams: 200 }, OPTIONS, ['a target of 30', 'another cup weight']],
  [PLAIN_MASS_OPTIONS, OPTIONS, ['“Allow for water and bulk” off']],
  [OPTIONS, PLAIN_MASS_OPTIONS, ['“Allow for water and bulk” on']],
])(
  'lists the saved options that differ from the current ones, case %#',
  (savedOptions, currentOptions, expected) => {
    expect(
      listOptionDifferences(buildRecipe('Bin A', LINES, savedOptions), currentOptions),
    ).toEqual(expected);
  },
);
