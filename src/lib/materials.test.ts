import { buildCustomMaterial } from '../../dev/builders';
import { getBuiltInMaterial } from './library';
import { areSnapshotsEqual, createSnapshot, getMaterialKind, getMaterialTag } from './materials';

it('makes a material brown from C:N 30', () => {
  expect(getMaterialKind(29.99)).toBe('green');
  expect(getMaterialKind(30)).toBe('brown');
});

it.each([
  ['b-cardboard', 'brown'],
  ['f-lettuce', 'green'],
  ['m-eggshell-ground', 'neutral'],
  ['a-biochar', 'neutral'],
])('tags %s as %s', (materialId, expected) => {
  expect(getMaterialTag(getBuiltInMaterial(materialId))).toBe(expected);
});

it('snapshots the fields that a line needs and no others', () => {
  expect(createSnapshot(getBuiltInMaterial('b-newspaper'))).toStrictEqual({
    name: 'Shredded newspaper, dry',
    category: 'bedding',
    cnRatio: 625,
    nitrogenPct: 0.078,
    moisturePct: 5.5,
    gramsPerCup: 7,
    isInert: false,
    cautions: ['compaction'],
  });
});

it('compares snapshot fields only', () => {
  expect(areSnapshotsEqual(buildCustomMaterial(), buildCustomMaterial({ note: 'Aged' }))).toBe(
    true,
  );
  expect(areSnapshotsEqual(buildCustomMaterial(), buildCustomMaterial({ moisturePct: 0 }))).toBe(
    false,
  );
});
