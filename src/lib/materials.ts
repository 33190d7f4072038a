import type { Category, CustomMaterial, MaterialSnapshot } from './schemas';

export interface BuiltInMaterial extends Omit<CustomMaterial, 'builtIn'> {
  builtIn: true;
  cnRatioMin: number | null;
  cnRatioMax: number | null;
  /** Ids in sources.json, or "estimate" or "convention". */
  sourceIds: { cnRatio: string; moisture: string; density: string };
}

export type Material = BuiltInMaterial | CustomMaterial;
export type MaterialTag = Material['kind'] | 'neutral';

export const MIN_BROWN_CN_RATIO = 30;

export const CATEGORY_LABELS: Record<Category, string> = {
  bedding: 'Bedding',
  food: 'Food scraps',
  additive: 'Additive',
  mineral: 'Mineral',
  garden: 'Garden',
};

export const TAG_LABELS: Record<MaterialTag, string> = {
  brown: 'Brown',
  green: 'Green',
  neutral: 'Neutral',
};

export function getMaterialKind(cnRatio: number): Material['kind'] {
  return cnRatio >= MIN_BROWN_CN_RATIO ? 'brown' : 'green';
}

export function getMaterialTag(
  material: Pick<MaterialSnapshot, 'category' | 'cnRatio' | 'isInert'>,
): MaterialTag {
  return material.isInert || material.category === 'mineral'
    ? 'neutral'
    : getMaterialKind(material.cnRatio);
}

export function createSnapshot(material: MaterialSnapshot): MaterialSnapshot {
  const { name, category, cnRatio, nitrogenPct, moisturePct, gramsPerCup, isInert, cautions } =
    material;
  return { name, category, cnRatio, nitrogenPct, moisturePct, gramsPerCup, isInert, cautions };
}

export function areSnapshotsEqual(first: MaterialSnapshot, second: MaterialSnapshot): boolean {
  return JSON.stringify(createSnapshot(first)) === JSON.stringify(createSnapshot(second));
}
