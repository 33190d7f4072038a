import { MAX_NOTE_LENGTH } from './limits';
import { createFailure, createSuccess, type Result } from './result';

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function truncateToCodePoints(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('').trimEnd();
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns the key under which two names count as equal. Upper-casing first folds ß to ss. */
export function getNameKey(name: string): string {
  return collapseWhitespace(name.normalize('NFKC')).toLowerCase().toUpperCase().toLowerCase();
}

/** Removes case and accents from text. Final sigma is folded, so a prefix matches its word. */
export function getSearchKey(text: string): string {
  return getNameKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ς/g, 'σ');
}

/** Returns a prefix that the singular and plural share: "berry" and "berries" give "berr". */
function removeInflection(term: string): string {
  const [, stem] = /^(.{4,}?)(?:y|ies)$/.exec(term) ?? /^(.{3,}?)e?s$/.exec(term) ?? [];
  return stem ?? term;
}

/** Splits query into search keys without plural endings, so "bananas" finds "Banana peels". */
export function getSearchTerms(query: string): string[] {
  return getSearchKey(query)
    .split(/[\s,]+/)
    .filter((term) => term !== '')
    .map(removeInflection);
}

export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** Joins items as "a, b and c". */
export function formatList(items: readonly string[]): string {
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');
}

function parseBoundedText(text: string, maxLength: number): Result<string> {
  const trimmedText = text.trim();
  const length = countCodePoints(trimmedText);
  return length > maxLength
    ? createFailure(`Use ${maxLength} characters or fewer. This has ${length}.`)
    : createSuccess(trimmedText);
}

export function parseName(text: string, maxLength: number): Result<string> {
  return text.trim() === '' ? createFailure('Enter a name.') : parseBoundedText(text, maxLength);
}

export function parseNote(text: string): Result<string> {
  return parseBoundedText(text, MAX_NOTE_LENGTH);
}

/**
 * Appends " (label)", or " (label 2)" and so on, until the name's key is not in usedNameKeys.
 * baseName is truncated so that the result fits maxLength.
 */
export function createUniqueName(
  baseName: string,
  label: string,
  maxLength: number,
  usedNameKeys: ReadonlySet<string>,
): string {
  for (let attempt = 1; ; attempt += 1) {
    const suffix = attempt === 1 ? ` (${label})` : ` (${label} ${attempt})`;
    const name = truncateToCodePoints(baseName, maxLength - suffix.length) + suffix;
    if (!usedNameKeys.has(getNameKey(name))) return name;
  }
}
