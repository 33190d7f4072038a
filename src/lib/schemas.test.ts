import * as v from 'valibot';

import { buildCustomMaterial, buildDraft, buildLines, buildRecipe } from '../../dev/builders';
import { buildLine } from '../../test/logicHelpers';
import {
  customMaterialSchema,
  DEFAULT_SETTINGS,
  draftSchema,
  mixLineSchema,
  recipeSchema,
  settingsSchema,
} from './schemas';

const LINE = buildLine('b-coir', 1);

describe.each([
  [
    'material',
    customMaterialSchema,
    buildCustomMaterial({ name: '🪱'.repeat(40), id: 'worm' }),
    [
      ['name', ''],
      ['name', '🪱'.repeat(41)],
      ['name', 5],
      ['category', 'metal'],
      ['cnRatio', 0.49],
      ['cnRatio', 1001],
      ['cnRatio', '50'],
      ['nitrogenPct', NaN],
      ['nitrogenPct', 20.1],
      ['moisturePct', 98],
      ['gramsPerCup', 0],
      ['cautions', ['unknown']],
      ['builtIn', true],
      ['createdAt', 'yesterday'],
      ['updatedAt', undefined],
    ],
  ],
  [
    'line',
    mixLineSchema,
    LINE,
    [
      ['amount', 0],
      ['amount', 100_001],
      ['unit', 'ton'],
      ['moisturePctOverride', -1],
      ['materialSnapshot', null],
    ],
  ],
  [
    'recipe',
    recipeSchema,
    buildRecipe('Bin A', [LINE]),
    [
      ['name', 'a'.repeat(61)],
      ['notes', 'a'.repeat(2001)],
      ['ratio', Infinity],
      ['status', 'fine'],
      ['lines', [LINE, LINE]],
    ],
  ],
  [
    'draft',
    draftSchema,
    buildDraft(['b-coir', 1]),
    [
      ['dirty', 1],
      ['sourceRecipeId', ''],
      ['lines', buildLines(...Array(201).fill(['b-coir', 1]))],
    ],
  ],
  [
    'settings',
    settingsSchema,
    DEFAULT_SETTINGS,
    [
      ['targetRatio', 24],
      ['targetRatio', 61],
      ['targetRatio', 42.5],
      ['theme', 'sepia'],
      ['cupGrams', null],
    ],
  ],
])('the %s schema', (_title, schema, validRecord, invalidFields) => {
  it('accepts a valid record', () => {
    expect(v.is(schema, validRecord)).toBe(true);
  });

  it.each(invalidFields)('rejects an invalid %s, case %#', (field, value) => {
    expect(v.is(schema, { ...validRecord, [field]: value })).toBe(false);
  });
});

it('defaults to a target of 42, a 120 g cup and the water setting on', () => {
  expect(DEFAULT_SETTINGS).toMatchObject({
    targetRatio: 42,
    cupGrams: 120,
    isMoistureDensityEnabled: true,
  });
});
