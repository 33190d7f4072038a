import { buildCustomMaterial, buildLines, type LineSpec } from '../../dev/builders';
import { BALANCED_MIX } from '../../dev/sampleData';
import {
  buildDryMaterial,
  calculateTotals,
  FORMATTER,
  OPTIONS,
  PLAIN_MASS_OPTIONS,
} from '../../test/logicHelpers';
import { filterAlerts, getMixAdvice, listNewAlerts } from './advice';
import { calculateMixTotals } from './totals';

const BEDDING = buildDryMaterial(50);
const FOOD = buildDryMaterial(20, { category: 'food' });

function getAdvice(specs: LineSpec[], options = OPTIONS) {
  return getMixAdvice(calculateMixTotals(buildLines(...specs), options), options, FORMATTER);
}

function findAdvice(topic: string, ...specs: LineSpec[]) {
  return getAdvice(specs).find((advice) => advice.topic === topic);
}

/** Returns the advice for a mix in which caution has a share of gramsPerKg / 1000. */
function findCautionAdvice(caution, gramsPerKg: number) {
  const material = buildDryMaterial(20, { cautions: [caution] });
  return findAdvice(caution, [material, gramsPerKg], [BEDDING, 1000 - gramsPerKg]);
}

describe.each([
  ['ammonia', 5, true, 'pre-compost'],
  ['dewormer', 10, true, 'age it'],
  ['salinity', 10, true, 'rinse it'],
  ['irritant', 10, true, 'one corner'],
  ['highFat', 10, true, 'only a little'],
  ['overheating', 15, false, '29\u00a0°C (85\u00a0°F)'],
  ['herbicide', 10, false, 'source you know'],
  ['acidity', 25, false, 'ground eggshell'],
  ['alkalinity', 5, false, 'light dusting'],
  ['compaction', 40, false, 'coarse bedding'],
  ['pestAttraction', 25, false, 'freeze it'],
])('the %s caution', (caution, thresholdPct, isAlert, remedy) => {
  it(`is absent just below ${thresholdPct} %`, () => {
    expect(findCautionAdvice(caution, thresholdPct * 10 - 1)).toBeUndefined();
  });

  it(`is ${isAlert ? 'an alert' : 'a note'} with its remedy from ${thresholdPct} %`, () => {
    expect(findCautionAdvice(caution, thresholdPct * 10)).toMatchObject({
      isAlert,
      text: expect.stringContaining(remedy),
    });
  });
});

describe('cautions', () => {
  it('raises overheating to an alert from 40 %', () => {
    expect(findCautionAdvice('overheating', 399)?.isAlert).toBe(false);
    expect(findCautionAdvice('overheating', 400)?.isAlert).toBe(true);
  });

  it.each(['herbicide', 'acidity', 'alkalinity', 'compaction', 'pestAttraction'])(
    'keeps %s a note at any share',
    (caution) => {
      expect(findCautionAdvice(caution, 999)?.isAlert).toBe(false);
    },
  );

  it('sums the shares of the materials that have a caution', () => {
    const first = buildDryMaterial(10, { cautions: ['ammonia'] });
    const second = buildDryMaterial(11, { cautions: ['ammonia'] });
    expect(findAdvice('ammonia', [first, 25], [second, 25], [BEDDING, 950])).toBeDefined();
  });

  it('measures a share by dry mass', () => {
    const wetManure = buildDryMaterial(10, { cautions: ['ammonia'], moisturePct: 90 });
    expect(findAdvice('ammonia', [wetManure, 300], [BEDDING, 700])).toBeUndefined();
  });

  it('measures the share of an inert line by total weight', () => {
    expect(findAdvice('alkalinity', ['m-limestone', 50], ['f-watermelon', 950])).toBeDefined();
    expect(findAdvice('alkalinity', ['m-limestone', 49], ['f-watermelon', 951])).toBeUndefined();
  });

  it('names the three heaviest materials and counts the rest', () => {
    const advice = findAdvice(
      'pestAttraction',
      ['f-mango', 1],
      ['f-grapes', 20],
      ['f-peaches', 30],
      ['f-watermelon', 40],
      ['f-watermelon', 1, 'oz'],
    );
    expect(advice?.text).toMatch(/^“Watermelon”, “Peaches”, “Grapes” and 1 more can draw/);
  });

  it.each([
    ['f-mango', 'f-grapes'],
    ['f-grapes', 'f-mango'],
  ])('names equal weights of %s and %s alphabetically', (firstId, secondId) => {
    expect(findAdvice('pestAttraction', [firstId, 5], [secondId, 5])?.text).toMatch(
      /^“Grapes” and “Mango”/,
    );
  });

  it('raises the ammonia alert for chicken manure that is balanced with cardboard', () => {
    const mix: LineSpec[] = [
      ['a-poultry-litter', 1000],
      ['b-cardboard', 1242],
    ];
    expect(calculateTotals(...mix).status).toBe('safe');
    expect(getAdvice(mix)[0]).toMatchObject({ topic: 'ammonia', isAlert: true });
  });
});

describe('food without bedding', () => {
  it('is an alert for apples and scraps that balance at 41.6', () => {
    const mix: LineSpec[] = [
      ['f-apples', 1, 'kg'],
      ['f-kitchen-scraps', 500],
    ];
    expect(FORMATTER.formatRatio(calculateTotals(...mix).ratio)).toBe('41.6');
    expect(findAdvice('foodWithoutBedding', ...mix)).toMatchObject({
      isAlert: true,
      text: 'This is food, not bedding. Feed small amounts under damp bedding.',
    });
  });

  it('ends when bedding is 25 % of the dry mass', () => {
    expect(findAdvice('foodWithoutBedding', [FOOD, 751], [BEDDING, 249])).toBeDefined();
    expect(findAdvice('foodWithoutBedding', [FOOD, 750], [BEDDING, 250])).toBeUndefined();
  });

  it('counts garden browns as bedding', () => {
    expect(findAdvice('foodWithoutBedding', [FOOD, 100], ['g-oak-leaves', 100])).toBeUndefined();
  });

  it('does not count garden greens as bedding', () => {
    expect(findAdvice('foodWithoutBedding', [FOOD, 100], ['g-pea-straw', 100])).toBeDefined();
  });

  it('is absent from a mix without food', () => {
    expect(findAdvice('foodWithoutBedding', ['a-compost', 100])).toBeUndefined();
  });
});

describe('water', () => {
  it('asks for 1.0 L for 500 g of dry cardboard, as a note', () => {
    expect(getAdvice([['b-cardboard', 500]])).toMatchObject([
      { title: 'Add 1.0 L of water', isAlert: false },
    ]);
  });

  it('asks for the same water when 2 kg of sand is added', () => {
    expect(findAdvice('tooDry', ['b-cardboard', 500], ['m-sand', 2, 'kg'])?.title).toBe(
      'Add 1.0 L of water',
    );
  });

  it('raises an alert for 1 kg of watermelon, although it is worm-safe', () => {
    expect(calculateTotals(['f-watermelon', 1, 'kg']).status).toBe('safe');
    expect(findAdvice('tooWet', ['f-watermelon', 1, 'kg'])).toMatchObject({
      isAlert: true,
      text: expect.stringContaining('dry bedding'),
    });
  });

  it.each([
    [59.9, ['tooDry']],
    [60, []],
    [85, []],
    [85.1, ['tooWet']],
  ])('gives a mix with %d percent water the topics %j', (moisturePct, expectedTopics) => {
    const advice = getAdvice([[buildDryMaterial(50, { moisturePct }), 100]]);
    expect(advice.map(({ topic }) => topic)).toEqual(expectedTopics);
  });

  it('replaces water advice with a note when a moisture is unknown', () => {
    expect(
      getAdvice([
        ['b-cardboard', 500],
        [buildCustomMaterial(), 10],
      ]),
    ).toMatchObject([
      { topic: 'unknownMoisture', isAlert: false, text: expect.stringContaining('“Duck bedding”') },
    ]);
  });

  it('is not mentioned when the water setting is off', () => {
    expect(
      getAdvice(
        [
          ['b-cardboard', 500],
          [buildCustomMaterial(), 10],
        ],
        PLAIN_MASS_OPTIONS,
      ),
    ).toEqual([]);
  });
});

it('has no advice for an empty mix', () => {
  expect(getAdvice([])).toEqual([]);
});

it('raises no alert for scraps and coffee that are balanced with cardboard', () => {
  expect(getAdvice(BALANCED_MIX).filter(({ isAlert }) => isAlert)).toEqual([]);
});

it('lists alerts before notes, with the most harmful caution first', () => {
  const advice = getAdvice([
    ['f-pineapple', 1000],
    ['f-watermelon', 2000],
    ['f-beans', 100],
  ]);
  expect(advice.map(({ topic }) => topic)).toEqual([
    'ammonia',
    'irritant',
    'tooWet',
    'foodWithoutBedding',
    'acidity',
    'pestAttraction',
  ]);
});

it('lists only the alerts that an addition raises', () => {
  const totals = calculateMixTotals(buildLines(['f-kitchen-scraps', 100]), OPTIONS);
  const alerts = filterAlerts(getMixAdvice(totals, OPTIONS, FORMATTER));
  const [portion] = buildLines(['f-onions', 100]);
  expect(
    listNewAlerts(totals, alerts, portion, OPTIONS, FORMATTER).map(({ topic }) => topic),
  ).toEqual(['irritant']);
});
