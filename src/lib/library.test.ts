import * as v from 'valibot';

import { US_LOCALE } from '../../test/fakes';
import { FORMATTER } from '../../test/logicHelpers';
import { BUILT_IN_MATERIALS, describeSource, getBuiltInMaterial, SOURCES } from './library';
import { createMaterialForm, parseMaterialForm } from './materialForm';
import { CATEGORIES, customMaterialSchema } from './schemas';
import { getNameKey } from './text';

function listIdsWhere(predicate) {
  return BUILT_IN_MATERIALS.filter(predicate).map(({ id }) => id);
}

describe('the built-in materials', () => {
  it('number 152, in all five categories', () => {
    expect(BUILT_IN_MATERIALS).toHaveLength(152);
    expect(new Set(BUILT_IN_MATERIALS.map(({ category }) => category))).toEqual(
      new Set(CATEGORIES),
    );
  });

  it('have unique ids', () => {
    expect(new Set(BUILT_IN_MATERIALS.map(({ id }) => id)).size).toBe(BUILT_IN_MATERIALS.length);
  });

  it('have unique names', () => {
    expect(new Set(BUILT_IN_MATERIALS.map(({ name }) => getNameKey(name))).size).toBe(
      BUILT_IN_MATERIALS.length,
    );
  });

  it('satisfy the material schema', () => {
    expect(
      listIdsWhere((material) => !v.is(customMaterialSchema, { ...material, builtIn: false })),
    ).toEqual([]);
  });

  it('all have a moisture and a cup weight', () => {
    expect(
      listIdsWhere(({ moisturePct, gramsPerCup }) => moisturePct === null || gramsPerCup === null),
    ).toEqual([]);
  });

  it('lie within their published C:N range', () => {
    const isOutsideRange = ({ cnRatio, cnRatioMin, cnRatioMax }) =>
      cnRatio < (cnRatioMin ?? cnRatio) || cnRatio > (cnRatioMax ?? cnRatio);
    expect(listIdsWhere(isOutsideRange)).toEqual([]);
  });

  it('name only sources that exist', () => {
    const knownIds = new Set(['estimate', 'convention', ...SOURCES.map(({ id }) => id)]);
    expect(
      listIdsWhere(
        ({ sourceIds: { cnRatio, moisture, density } }) =>
          ![cnRatio, moisture, density].every((id) => knownIds.has(id)),
      ),
    ).toEqual([]);
  });

  it('keep their values and cautions when copied through the material form', () => {
    for (const material of BUILT_IN_MATERIALS) {
      const { name, cnRatio, nitrogenPct, gramsPerCup, isInert, cautions } = material;
      const moisturePct = isInert ? null : material.moisturePct;
      const { values } = parseMaterialForm(createMaterialForm(material, FORMATTER), US_LOCALE);
      expect(values).toMatchObject({
        name,
        cnRatio,
        nitrogenPct,
        moisturePct,
        gramsPerCup,
        isInert,
        cautions,
      });
    }
  });
});

it('throws for an id that is not built in', () => {
  expect(() => getBuiltInMaterial('b-unknown')).toThrow('b-unknown');
});

it.each([
  ['epa1993', 'Business Guide for Reducing Solid Waste, Appendix D (EPA/530-K-92-004) · US EPA'],
  ['do-the-math', 'How to Calculate the Carbon-to-Nitrogen Ratio of Your Compost Mix'],
  ['estimate', 'Estimate'],
  ['convention', 'Wormwell convention, not a measurement'],
])('describes the source %s', (sourceId, expected) => {
  expect(describeSource(sourceId)).toBe(expected);
});
