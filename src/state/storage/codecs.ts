// How each stored key is validated, salvaged and serialized.
import * as v from 'valibot';

import { BUILT_IN_MATERIALS } from '@/lib/library';
import { MAX_LINE_COUNT, MAX_RECENT_MATERIAL_COUNT } from '@/lib/limits';
import { renumberLines } from '@/lib/mixLines';
import {
  customMaterialSchema,
  DEFAULT_SETTINGS,
  draftSchema,
  EMPTY_DRAFT,
  hasUniqueIds,
  mixLineSchema,
  recentMaterialSchema,
  recipeSchema,
  settingsSchema,
  type CustomMaterial,
  type DraftMix,
  type RecentMaterial,
  type Recipe,
  type Settings,
} from '@/lib/schemas';

export interface StoredState {
  /** Custom materials only. The stored value also holds the built-in seed. */
  materials: CustomMaterial[];
  recipes: Recipe[];
  draft: DraftMix;
  settings: Settings;
  recentMaterials: RecentMaterial[];
}

export type StoredKey = keyof StoredState;

export interface Decoded<Value> {
  /** Everything valid that the stored JSON holds. */
  value: Value;
  isIntact: boolean;
}

interface Codec<Value> {
  defaultValue: Value;
  decode(json: unknown): Decoded<Value>;
  /** Throws when value is invalid. Records shared with previousValue are not validated again. */
  encode(value: Value, previousValue: Value): string;
}

function decodeRecords<Entry extends { id: string }>(
  schema: v.GenericSchema<Entry>,
  json: unknown,
  maxCount = Infinity,
): Decoded<Entry[]> {
  if (!Array.isArray(json)) return { value: [], isIntact: false };
  const recordsById = new Map<string, Entry>();
  for (const candidate of json.slice(0, maxCount)) {
    // v.is keeps the parsed record. Retaining v.parse's copy too slows a large store's load.
    if (v.is(schema, candidate) && !recordsById.has(candidate.id)) {
      recordsById.set(candidate.id, candidate);
    }
  }
  return { value: [...recordsById.values()], isIntact: recordsById.size === json.length };
}

function validateChangedRecords<Entry extends { id: string }>(
  schema: v.GenericSchema<Entry>,
  records: Entry[],
  previousRecords: Entry[],
): Entry[] {
  if (!hasUniqueIds(records)) throw new Error('records holds a duplicate id');
  const validRecords = new Set(previousRecords);
  return records.map((record) => (validRecords.has(record) ? record : v.parse(schema, record)));
}

function createListCodec<Entry extends { id: string }>(
  schema: v.GenericSchema<Entry>,
  maxCount?: number,
): Codec<Entry[]> {
  return {
    defaultValue: [],
    decode: (json) => decodeRecords(schema, json, maxCount),
    encode: (records, previousRecords) =>
      JSON.stringify(validateChangedRecords(schema, records, previousRecords)),
  };
}

function getProperty(json: unknown, name: string): unknown {
  return (json as Record<string, unknown> | null | undefined)?.[name];
}

const materialsCodec: Codec<CustomMaterial[]> = {
  defaultValue: [],
  // The bundled library replaces the stored built-ins, so they are skipped without validation.
  decode: (json) =>
    decodeRecords(
      customMaterialSchema,
      Array.isArray(json) ? json.filter((record) => getProperty(record, 'builtIn') !== true) : json,
    ),
  encode: (materials, previousMaterials) =>
    JSON.stringify([
      ...BUILT_IN_MATERIALS,
      ...validateChangedRecords(customMaterialSchema, materials, previousMaterials),
    ]),
};

const draftCodec: Codec<DraftMix> = {
  defaultValue: EMPTY_DRAFT,
  decode: (json) => {
    const result = v.safeParse(draftSchema, json);
    if (result.success) return { value: result.output, isIntact: true };
    const lines = decodeRecords(mixLineSchema, getProperty(json, 'lines'), MAX_LINE_COUNT).value;
    return {
      value: { lines: renumberLines(lines), sourceRecipeId: null, dirty: lines.length > 0 },
      isIntact: false,
    };
  },
  encode: (draft) => JSON.stringify(v.parse(draftSchema, draft)),
};

const settingsCodec: Codec<Settings> = {
  defaultValue: DEFAULT_SETTINGS,
  decode: (json) => {
    const validEntries = Object.entries(settingsSchema.entries)
      .filter(([name, schema]) => v.is(schema, getProperty(json, name)))
      .map(([name]) => [name, getProperty(json, name)]);
    return {
      value: { ...DEFAULT_SETTINGS, ...Object.fromEntries(validEntries) },
      isIntact: v.is(settingsSchema, json),
    };
  },
  encode: (settings) => JSON.stringify(v.parse(settingsSchema, settings)),
};

export const CODECS: { [Key in StoredKey]: Codec<StoredState[Key]> } = {
  materials: materialsCodec,
  recipes: createListCodec(recipeSchema),
  draft: draftCodec,
  settings: settingsCodec,
  recentMaterials: createListCodec(recentMaterialSchema, MAX_RECENT_MATERIAL_COUNT),
};

export const STORED_KEYS = Object.keys(CODECS) as StoredKey[];
