import { buildLines, type LineSpec } from '../../dev/builders';
import {
  buildDryMaterial,
  buildLine,
  calculateTotals,
  FORMATTER,
  listBuiltInMaterials,
  matchFailure,
  OPTIONS,
  PLAIN_MASS_OPTIONS,
  unwrapResult,
} from '../../test/logicHelpers';
import { Decimal } from './decimal';
import { Formatter } from './formatter';
import {
  canReachTarget,
  createHint,
  createHintCandidate,
  getHintDirection,
  listHintEquivalents,
  roundHintGrams,
  suggestHints,
} from './hint';
import { getBuiltInMaterial } from './library';
import { calculateMixTotals } from './totals';

const GREEN_MIX: LineSpec[] = [['f-kitchen-scraps', 1, 'kg']];
const BROWN_MIX: LineSpec[] = [['b-cardboard', 500]];
const DEFAULT_BROWNS = ['b-cardboard', 'b-newspaper', 'b-egg-cartons'];
const DEFAULT_GREENS = ['f-vegetable-scraps', 'f-kitchen-scraps', 'f-coffee-grounds'];

function createCardboardHint(specs: LineSpec[], options = OPTIONS) {
  const totals = calculateMixTotals(buildLines(...specs), options);
  return createHint(totals, createHintCandidate(getBuiltInMaterial('b-cardboard')), options);
}

function listSuggestedIds(specs: LineSpec[], recentMaterials = [], options = OPTIONS) {
  const totals = calculateMixTotals(buildLines(...specs), options);
  return suggestHints(totals, recentMaterials, options).map(({ materialId }) => materialId);
}

it.each([
  [20, 'browns'],
  [41.94, 'browns'],
  [41.95, null],
  [42.04, null],
  [42.05, 'greens'],
])('gives the ratio %d the direction %p', (ratio, expected) => {
  expect(getHintDirection(new Decimal(ratio), 42)).toBe(expected);
});

describe('canReachTarget', () => {
  it.each([
    [20, 42.01, true],
    [20, 42, false],
    [20, 35, false],
    [60, 35, true],
    [60, 42, false],
    [42, 500, false],
  ])('for a mix at %d and a material at %d is %p', (ratio, cnRatio, expected) => {
    expect(canReachTarget(new Decimal(ratio), buildDryMaterial(cnRatio), 42)).toBe(expected);
  });

  it.each(['m-eggshell-ground', 'a-biochar'])(
    'is false for the neutral material %s',
    (materialId) => {
      expect(canReachTarget(new Decimal(60), getBuiltInMaterial(materialId), 42)).toBe(false);
    },
  );
});

describe('createHint', () => {
  it('asks for 247.6 g of cardboard for 1 kg of wet scraps', () => {
    expect(unwrapResult(createCardboardHint(GREEN_MIX).roundedAmount)).toEqual({
      amount: 247.6,
      unit: 'g',
    });
  });

  it('asks for 1151 g when the water setting is off', () => {
    expect(
      unwrapResult(createCardboardHint(GREEN_MIX, PLAIN_MASS_OPTIONS).roundedAmount).amount,
    ).toBe(1151);
  });

  it('returns null for a material on the same side as the mix', () => {
    expect(createCardboardHint([['b-straw', 100]])).toBeNull();
  });

  it('returns null for a mix without a ratio', () => {
    expect(createCardboardHint([['m-sand', 100]])).toBeNull();
  });
});

describe('roundHintGrams', () => {
  it.each([
    [0.1, 0.1, 'g'],
    [0.12345, 0.123, 'g'],
    [1.2345, 1.235, 'g'],
    [12_345, 12_350, 'g'],
    [100_000, 100_000, 'g'],
    [102_272.7, 102.3, 'kg'],
    [100_000_000, 100_000, 'kg'],
  ])('rounds %d g to %d %s', (grams, amount, unit) => {
    expect(unwrapResult(roundHintGrams(new Decimal(grams)))).toEqual({ amount, unit });
  });

  it.each([
    [0.099, 'too small to weigh'],
    [100_000_001, 'over 100 tonnes'],
  ])('explains %d g instead of showing it', (grams, expectedText) => {
    expect(roundHintGrams(new Decimal(grams))).toEqual(matchFailure(expectedText));
  });
});

describe('listHintEquivalents', () => {
  it.each([
    ['g', ['4.2 L']],
    ['kg', ['0.25 kg', '4.2 L']],
    ['oz', ['8.7 oz', '1.1 gal']],
    ['cup', ['17.7 cups']],
  ])('for default unit %s gives %j', (defaultUnit, expected) => {
    expect(
      listHintEquivalents(createCardboardHint(GREEN_MIX), OPTIONS, new Formatter('.', defaultUnit)),
    ).toEqual(expected);
  });

  it('does not repeat a hint that is already in kilograms', () => {
    const hint = createCardboardHint([['f-kitchen-scraps', 1000, 'kg']]);
    expect(listHintEquivalents(hint, OPTIONS, new Formatter('.', 'kg'))).toEqual([
      expect.stringMatching(/ L$/),
    ]);
  });
});

describe('suggestHints', () => {
  it('suggests the default browns for a green mix', () => {
    expect(listSuggestedIds(GREEN_MIX)).toEqual(DEFAULT_BROWNS);
  });

  it('suggests the default greens for a brown mix', () => {
    expect(listSuggestedIds(BROWN_MIX)).toEqual(DEFAULT_GREENS);
  });

  it('orders materials of the mix, then recent ones, then defaults', () => {
    expect(
      listSuggestedIds([...GREEN_MIX, ['b-straw', 10]], listBuiltInMaterials('g-bark')),
    ).toEqual(['b-straw', 'g-bark', 'b-cardboard']);
  });

  it('suggests a material once', () => {
    expect(
      listSuggestedIds([...GREEN_MIX, ['b-cardboard', 10]], listBuiltInMaterials('b-cardboard')),
    ).toEqual(DEFAULT_BROWNS);
  });

  it.each([
    ['a food', 'f-apples'],
    ['an additive', 'a-horse-manure-shavings'],
    ['a material with an always-high caution', 'b-wood-shavings'],
    ['a material near the target', 'g-fern'],
    ['a brown-tagged material on the side of the mix', 'b-grass-hay'],
  ])('does not suggest %s as a brown', (_title, materialId) => {
    expect(listSuggestedIds(GREEN_MIX, listBuiltInMaterials(materialId))).toEqual(DEFAULT_BROWNS);
  });

  it.each([
    ['bedding', 'b-leaf-mold'],
    ['an additive', 'a-alfalfa-meal'],
    ['a mineral', 'm-eggshell-ground'],
    ['a material with an always-high caution', 'g-grass-clippings'],
  ])('does not suggest %s as a green', (_title, materialId) => {
    expect(listSuggestedIds(BROWN_MIX, listBuiltInMaterials(materialId))).toEqual(DEFAULT_GREENS);
  });

  it('suggests a brown-tagged food as a green when it lies below the target', () => {
    expect(listSuggestedIds(BROWN_MIX, listBuiltInMaterials('f-banana-peels'))[0]).toBe(
      'f-banana-peels',
    );
  });

  it('requires a C:N more than 5 from the target', () => {
    const [atLimit, pastLimit] = [buildDryMaterial(47), buildDryMaterial(47.01)];
    expect(listSuggestedIds(GREEN_MIX, [atLimit, pastLimit])).toEqual([
      pastLimit.id,
      'b-cardboard',
      'b-newspaper',
    ]);
  });

  it('has three suggestions in both directions at every target', () => {
    for (let targetRatio = 25; targetRatio <= 60; targetRatio += 1) {
      expect(listSuggestedIds(GREEN_MIX, [], { ...OPTIONS, targetRatio })).toHaveLength(3);
      expect(listSuggestedIds(BROWN_MIX, [], { ...OPTIONS, targetRatio })).toHaveLength(3);
    }
  });

  it("uses the material's own moisture, not the override of its line", () => {
    const soakedLine = { ...buildLine('b-cardboard', 100), moisturePctOverride: 70 };
    const totals = calculateMixTotals(
      [soakedLine, buildLine('f-kitchen-scraps', 1, 'kg')],
      OPTIONS,
    );
    // 100 g at 70 % water holds the dry mass of 32.6 g at 8 %, and 247.6 − 32.6 = 215.0.
    expect(FORMATTER.formatFixed(suggestHints(totals, [], OPTIONS)[0].grams, 1)).toBe('215.0');
  });

  it('can tune a worm-safe mix to the target', () => {
    expect(listSuggestedIds([[buildDryMaterial(38), 100]])).toEqual(DEFAULT_BROWNS);
  });

  it('suggests nothing for a mix on target', () => {
    expect(listSuggestedIds([[buildDryMaterial(42), 100]])).toEqual([]);
  });

  it('suggests nothing for an empty mix', () => {
    expect(suggestHints(calculateTotals(), [], OPTIONS)).toEqual([]);
  });
});
