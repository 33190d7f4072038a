import { OPTIONS, PLAIN_MASS_OPTIONS } from '../../test/logicHelpers';
import { UNITS } from './schemas';
import { getGramsPerUnit, isUsCustomaryUnit } from './units';

it.each([
  ['g', 1],
  ['kg', 1000],
  ['oz', 28.3495],
  ['lb', 453.592],
  ['cup', 10],
  ['l', 42.2675],
  ['gal', 160],
])('converts 1 %s of a material with 10 g a cup to %d g', (unit, expectedGrams) => {
  expect(getGramsPerUnit(unit, { gramsPerCup: 10 }, OPTIONS).toNumber()).toBe(expectedGrams);
});

it('uses cupGrams for a material without a cup weight', () => {
  expect(
    getGramsPerUnit('cup', { gramsPerCup: null }, { ...OPTIONS, cupGrams: 200 }).toNumber(),
  ).toBe(200);
});

it('uses cupGrams for every material when the water setting is off', () => {
  expect(getGramsPerUnit('cup', { gramsPerCup: 10 }, PLAIN_MASS_OPTIONS).toNumber()).toBe(120);
});

it('treats oz, lb and gal as US customary', () => {
  expect(UNITS.filter(isUsCustomaryUnit)).toEqual(['oz', 'lb', 'gal']);
});
