// The built-in materials and the sources of their values.
import materialRows from '../data/materials.json';
import sourceRows from '../data/sources.json';
import { getMaterialKind, type BuiltInMaterial } from './materials';
import type { Category, Caution } from './schemas';

export interface Source {
  id: string;
  title: string;
  publisher: string | null;
}

const LIBRARY_TIMESTAMP = '2027-01-11T00:00:00.000Z';

export const SOURCES: readonly Source[] = sourceRows;

export const BUILT_IN_MATERIALS: readonly BuiltInMaterial[] = materialRows.map((row) => ({
  ...row,
  category: row.category as Category,
  cautions: row.cautions as Caution[],
  kind: getMaterialKind(row.cnRatio),
  isNitrogenDerived: false,
  builtIn: true,
  createdAt: LIBRARY_TIMESTAMP,
  updatedAt: LIBRARY_TIMESTAMP,
}));

const BUILT_IN_MATERIALS_BY_ID = new Map(
  BUILT_IN_MATERIALS.map((material) => [material.id, material]),
);

/** For ids that the code names. Throws when materialId is not in materials.json. */
export function getBuiltInMaterial(materialId: string): BuiltInMaterial {
  const material = BUILT_IN_MATERIALS_BY_ID.get(materialId);
  if (!material) throw new Error(`materialId "${materialId}" is not in materials.json`);
  return material;
}

export function describeSource(sourceId: string): string {
  if (sourceId === 'convention') return 'Wormwell convention, not a measurement';
  const source = SOURCES.find(({ id }) => id === sourceId);
  return source ? [source.title, source.publisher].filter(Boolean).join(' · ') : 'Estimate';
}
