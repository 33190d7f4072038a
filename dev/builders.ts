// Builds valid records, for sample data, benchmarks and tests.
import { getBuiltInMaterial } from '@/lib/library';
import { createSnapshot, getMaterialKind } from '@/lib/materials';
import { createRecipe } from '@/lib/recipes';
import {
  DEFAULT_SETTINGS,
  type CustomMaterial,
  type DraftMix,
  type MixLine,
  type Recipe,
  type Unit,
} from '@/lib/schemas';

const TIMESTAMP = '2027-01-04T12:00:00.000Z';

/** A built-in material's id or a custom material, an amount, and a unit that defaults to grams. */
export type LineSpec = readonly [material: string | CustomMaterial, amount: number, unit?: Unit];

export function buildCustomMaterial(overrides: Partial<CustomMaterial> = {}): CustomMaterial {
  const { name = 'Duck bedding', cnRatio = 50 } = overrides;
  return {
    id: `custom-${name}`,
    name,
    category: 'bedding',
    cnRatio,
    nitrogenPct: 1,
    moisturePct: null,
    gramsPerCup: null,
    isInert: false,
    cautions: [],
    kind: getMaterialKind(cnRatio),
    isNitrogenDerived: false,
    aliases: [],
    note: null,
    builtIn: false,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildLines(...specs: LineSpec[]): MixLine[] {
  return specs.map(([materialOrId, amount, unit = 'g'], index) => {
    const material =
      typeof materialOrId === 'string' ? getBuiltInMaterial(materialOrId) : materialOrId;
    return {
      id: `line-${index}`,
      materialId: material.id,
      materialSnapshot: createSnapshot(material),
      amount,
      unit,
      moisturePctOverride: null,
      position: index,
    };
  });
}

export function buildDraft(...specs: LineSpec[]): DraftMix {
  return { lines: buildLines(...specs), sourceRecipeId: null, dirty: true };
}

/** Its totals follow lines and the options in overrides. */
export function buildRecipe(
  name: string,
  lines: MixLine[],
  overrides: Partial<Recipe> = {},
): Recipe {
  const identity = {
    id: `recipe-${name}`,
    name,
    notes: '',
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
  return createRecipe(identity, lines, { ...DEFAULT_SETTINGS, ...overrides });
}
