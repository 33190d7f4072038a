import type { Material } from './materials';
import type { Category } from './schemas';
import { getSearchKey, getSearchTerms } from './text';

export type MaterialFilter = 'all' | Category | 'custom';

export interface MaterialIndexEntry {
  material: Material;
  nameKey: string;
  nameAndAliasKey: string;
}

/** Returns materials with their search keys, in alphabetical order. */
export function createMaterialIndex(materials: readonly Material[]): MaterialIndexEntry[] {
  return materials
    .map((material) => ({
      material,
      nameKey: getSearchKey(material.name),
      nameAndAliasKey: getSearchKey([material.name, ...material.aliases].join(' ')),
    }))
    .sort((first, second) => (first.nameKey < second.nameKey ? -1 : 1));
}

function matchesFilter(material: Material, filter: MaterialFilter): boolean {
  if (filter === 'all') return true;
  return filter === 'custom' ? !material.builtIn : material.category === filter;
}

function startsWords(key: string, terms: readonly string[]): boolean {
  return terms.every((term) => key.startsWith(term) || key.includes(` ${term}`));
}

function getMatchRank(entry: MaterialIndexEntry, terms: readonly string[]): number {
  if (startsWords(entry.nameKey, terms)) {
    return terms.some((term) => entry.nameKey.startsWith(term)) ? 0 : 1;
  }
  return startsWords(entry.nameAndAliasKey, terms) ? 2 : 3;
}

/** Ranks matches at the start of the name, of a word in it, of an alias's word, then the rest. */
export function searchMaterials(
  index: readonly MaterialIndexEntry[],
  query: string,
  filter: MaterialFilter,
): Material[] {
  const terms = getSearchTerms(query);
  return index
    .filter(
      ({ material, nameAndAliasKey }) =>
        matchesFilter(material, filter) && terms.every((term) => nameAndAliasKey.includes(term)),
    )
    .map((entry) => ({ material: entry.material, rank: getMatchRank(entry, terms) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ material }) => material);
}
