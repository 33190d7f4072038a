// One test for each entry of fixtures/calculation-cases.json. Add an entry to add a test.
import type { Numeric } from '@/lib/decimal';
import { calculateHintGrams } from '@/lib/hint';
import { deriveNitrogenPct } from '@/lib/materialForm';
import { calculateMixTotals, type MixTotals, type Portion } from '@/lib/totals';

import calculationCases from './fixtures/calculation-cases.json';
import { FORMATTER } from './logicHelpers';

/** A null nitrogenPct means that it is derived from cnRatio. */
function createCaseSnapshot(material) {
  const nitrogenPct = material.nitrogenPct ?? deriveNitrogenPct(material.cnRatio);
  return { cautions: [], ...material, nitrogenPct };
}

function formatTenths(value: Numeric | null) {
  return value === null ? null : FORMATTER.formatFixed(value, 1);
}

function formatTotals(totals: MixTotals<Portion>) {
  return {
    totalC: formatTenths(totals.totalC),
    totalN: formatTenths(totals.totalN),
    ratio: formatTenths(totals.ratio),
    status: totals.status,
    totalGrams: formatTenths(totals.totalGrams),
    moisturePct: formatTenths(totals.moisturePct),
    waterToAddGrams: formatTenths(totals.waterToAddGrams),
  };
}

it.each(calculationCases)('$title', ({ options, lines, expected, hint }) => {
  const portions = lines.map(({ material, ...line }) => ({
    moisturePctOverride: null,
    ...line,
    materialSnapshot: createCaseSnapshot(material),
  }));

  const totals = calculateMixTotals(portions, options);

  // toMatchObject fails for a field of expected that formatTotals does not return.
  expect(Object.keys(expected)).not.toHaveLength(0);
  expect(formatTotals(totals)).toMatchObject(expected);
  if (hint) {
    const { material, ...expectedHint } = hint;
    const grams = calculateHintGrams(totals, createCaseSnapshot(material), options);
    expect({ expectedGrams: formatTenths(grams) }).toStrictEqual(expectedHint);
  }
});
