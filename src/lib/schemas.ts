// The stored records. The same schemas validate reads, writes and backups.
import * as v from 'valibot';

import {
  AMOUNT_RANGE,
  CN_RATIO_RANGE,
  GRAMS_PER_CUP_RANGE,
  MAX_LINE_COUNT,
  MAX_MATERIAL_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_RECIPE_NAME_LENGTH,
  MOISTURE_PCT_RANGE,
  NITROGEN_PCT_RANGE,
  TARGET_RATIO_RANGE,
  type NumberRange,
} from './limits';
import { countCodePoints } from './text';

export const CATEGORIES = ['bedding', 'food', 'additive', 'mineral', 'garden'] as const;
export const UNITS = ['g', 'kg', 'oz', 'lb', 'cup', 'l', 'gal'] as const;
export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;
const MIX_STATUSES = ['empty', 'tooGreen', 'safe', 'tooBrown'] as const;
/** Ordered from most to least harmful. */
export const CAUTIONS = [
  'ammonia',
  'dewormer',
  'salinity',
  'irritant',
  'highFat',
  'overheating',
  'herbicide',
  'acidity',
  'alkalinity',
  'compaction',
  'pestAttraction',
] as const;

export type Category = (typeof CATEGORIES)[number];
export type Unit = (typeof UNITS)[number];
export type ThemeSetting = (typeof THEME_SETTINGS)[number];
export type MixStatus = (typeof MIX_STATUSES)[number];
export type Caution = (typeof CAUTIONS)[number];

function createNumberSchema({ min, max }: NumberRange): v.GenericSchema<number> {
  return v.custom<number>((value) => typeof value === 'number' && value >= min && value <= max);
}

function createTextSchema(minLength: number, maxLength: number): v.GenericSchema<string> {
  return v.custom<string>(
    (value) =>
      typeof value === 'string' &&
      value.length >= minLength &&
      (value.length <= maxLength || countCodePoints(value) <= maxLength),
  );
}

export function hasUniqueIds(records: { id: string }[]): boolean {
  return new Set(records.map((record) => record.id)).size === records.length;
}

const idSchema = createTextSchema(1, 100);
const unitSchema = v.picklist(UNITS);
const moisturePctSchema = v.nullable(createNumberSchema(MOISTURE_PCT_RANGE));
const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((timestamp) => !Number.isNaN(Date.parse(timestamp))),
);

const materialSnapshotSchema = v.object({
  name: createTextSchema(1, MAX_MATERIAL_NAME_LENGTH),
  category: v.picklist(CATEGORIES),
  cnRatio: createNumberSchema(CN_RATIO_RANGE),
  nitrogenPct: createNumberSchema(NITROGEN_PCT_RANGE),
  moisturePct: moisturePctSchema,
  gramsPerCup: v.nullable(createNumberSchema(GRAMS_PER_CUP_RANGE)),
  isInert: v.boolean(),
  cautions: v.array(v.picklist(CAUTIONS)),
});

export const customMaterialSchema = v.object({
  id: idSchema,
  ...materialSnapshotSchema.entries,
  kind: v.picklist(['brown', 'green']),
  isNitrogenDerived: v.boolean(),
  aliases: v.array(v.string()),
  note: v.nullable(createTextSchema(0, MAX_NOTE_LENGTH)),
  builtIn: v.literal(false),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const mixLineSchema = v.object({
  id: idSchema,
  materialId: idSchema,
  materialSnapshot: materialSnapshotSchema,
  amount: createNumberSchema(AMOUNT_RANGE),
  unit: unitSchema,
  moisturePctOverride: moisturePctSchema,
  position: createNumberSchema({ min: 0, max: MAX_LINE_COUNT - 1, decimalPlaces: 0 }),
});

const mixLinesSchema = v.pipe(
  v.array(mixLineSchema),
  v.maxLength(MAX_LINE_COUNT),
  v.check<MixLine[]>(hasUniqueIds),
);

const mixOptionsSchema = v.object({
  targetRatio: v.pipe(createNumberSchema(TARGET_RATIO_RANGE), v.integer()),
  cupGrams: createNumberSchema(GRAMS_PER_CUP_RANGE),
  isMoistureDensityEnabled: v.boolean(),
});

const nonNegativeNumberSchema = v.pipe(v.number(), v.finite(), v.minValue(0));

export const recipeSchema = v.object({
  id: idSchema,
  name: createTextSchema(1, MAX_RECIPE_NAME_LENGTH),
  lines: mixLinesSchema,
  totalC: nonNegativeNumberSchema,
  totalN: nonNegativeNumberSchema,
  ratio: v.nullable(nonNegativeNumberSchema),
  status: v.picklist(MIX_STATUSES),
  ...mixOptionsSchema.entries,
  notes: createTextSchema(0, MAX_NOTE_LENGTH),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const draftSchema = v.object({
  lines: mixLinesSchema,
  sourceRecipeId: v.nullable(idSchema),
  dirty: v.boolean(),
});

export const settingsSchema = v.object({
  theme: v.picklist(THEME_SETTINGS),
  defaultUnit: unitSchema,
  guideEnabled: v.boolean(),
  isHapticsEnabled: v.boolean(),
  ...mixOptionsSchema.entries,
});

export const recentMaterialSchema = v.object({ id: idSchema, unit: unitSchema });

export type MaterialSnapshot = v.InferOutput<typeof materialSnapshotSchema>;
export type CustomMaterial = v.InferOutput<typeof customMaterialSchema>;
export type MixLine = v.InferOutput<typeof mixLineSchema>;
/** The settings that change a calculation. Settings and Recipe both satisfy it. */
export type MixOptions = v.InferOutput<typeof mixOptionsSchema>;
export type Recipe = v.InferOutput<typeof recipeSchema>;
export type DraftMix = v.InferOutput<typeof draftSchema>;
export type Settings = v.InferOutput<typeof settingsSchema>;
export type RecentMaterial = v.InferOutput<typeof recentMaterialSchema>;

export const EMPTY_DRAFT: DraftMix = { lines: [], sourceRecipeId: null, dirty: false };

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  defaultUnit: 'g',
  guideEnabled: true,
  isHapticsEnabled: true,
  targetRatio: 42,
  cupGrams: 120,
  isMoistureDensityEnabled: true,
};
