// Generators of valid materials, lines and options.
import * as fc from 'fast-check';

import { BUILT_IN_MATERIALS } from '@/lib/library';
import { deriveNitrogenPct } from '@/lib/materialForm';
import { CATEGORIES, CAUTIONS, UNITS } from '@/lib/schemas';

import { buildCustomMaterial, buildLines } from '../../dev/builders';

/** A fixed seed makes every run check the same inputs. */
export const RUN_PARAMETERS = { seed: 42, numRuns: 500 };

/** Generates min to max in steps of 1 / divisor. */
function createDecimalArbitrary(min: number, max: number, divisor: number) {
  return fc
    .integer({ min: Math.round(min * divisor), max: max * divisor })
    .map((value) => value / divisor);
}

/** Covers every order of magnitude, which one uniform range would not. */
export const amountArbitrary = fc.oneof(
  ...[0.1, 10, 1000, 100_000].map((max) => createDecimalArbitrary(0.001, max, 1000)),
);
export const unitArbitrary = fc.constantFrom(...UNITS);
export const moisturePctArbitrary = fc.option(createDecimalArbitrary(0, 97, 10));

const elementsArbitrary = fc.oneof(
  createDecimalArbitrary(2.25, 1000, 100).map((cnRatio) => ({
    cnRatio,
    nitrogenPct: deriveNitrogenPct(cnRatio),
  })),
  createDecimalArbitrary(0.5, 100, 100).chain((cnRatio) =>
    fc.record({
      cnRatio: fc.constant(cnRatio),
      nitrogenPct: createDecimalArbitrary(0.01, Math.min(20, Math.floor(100 / cnRatio)), 1000),
    }),
  ),
);

const customMaterialArbitrary = fc
  .record({
    elements: elementsArbitrary,
    name: fc.constantFrom('Mulch', 'Pulp', 'Husks'),
    category: fc.constantFrom(...CATEGORIES),
    moisturePct: moisturePctArbitrary,
    gramsPerCup: fc.option(createDecimalArbitrary(1, 1000, 10)),
    cautions: fc.subarray([...CAUTIONS], { maxLength: 2 }),
  })
  .map(({ elements, ...fields }) => buildCustomMaterial({ ...elements, ...fields }));

export const materialArbitrary = fc.oneof(
  { arbitrary: fc.constantFrom(...BUILT_IN_MATERIALS), weight: 3 },
  { arbitrary: customMaterialArbitrary, weight: 1 },
);

export const linesArbitrary = fc
  .array(
    fc.tuple(
      materialArbitrary,
      amountArbitrary,
      unitArbitrary,
      fc.oneof(fc.constant(null), moisturePctArbitrary),
    ),
    { minLength: 1, maxLength: 8 },
  )
  .map((specs) =>
    buildLines(...specs).map((line, index) => ({ ...line, moisturePctOverride: specs[index][3] })),
  );

/** Generates lines and a permutation of them. */
export const permutedLinesArbitrary = linesArbitrary.chain((lines) =>
  fc.tuple(fc.constant(lines), fc.shuffledSubarray(lines, { minLength: lines.length })),
);

export const optionsArbitrary = fc.record({
  targetRatio: fc.integer({ min: 25, max: 60 }),
  cupGrams: createDecimalArbitrary(1, 1000, 10),
  isMoistureDensityEnabled: fc.boolean(),
});
