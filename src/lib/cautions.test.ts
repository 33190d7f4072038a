import { buildCustomMaterial } from '../../dev/builders';
import { getMainCautionSummary, getSortedCautions, hasAlwaysHighCaution } from './cautions';
import { getBuiltInMaterial } from './library';
import { CAUTIONS } from './schemas';

it('treats exactly the five high-severity cautions as always high', () => {
  const alwaysHigh = CAUTIONS.filter((caution) =>
    hasAlwaysHighCaution(buildCustomMaterial({ cautions: [caution] })),
  );
  expect(alwaysHigh).toEqual(['ammonia', 'dewormer', 'salinity', 'irritant', 'highFat']);
});

it('sorts cautions from most to least harmful', () => {
  const material = buildCustomMaterial({ cautions: ['compaction', 'overheating', 'ammonia'] });
  expect(getSortedCautions(material)).toEqual(['ammonia', 'overheating', 'compaction']);
});

it.each([
  ['g-grass-clippings', 'Gives off ammonia'],
  ['b-cardboard', null],
])('summarizes the main caution of %s as %s', (materialId, expectedSummary) => {
  expect(getMainCautionSummary(getBuiltInMaterial(materialId))).toBe(expectedSummary);
});
