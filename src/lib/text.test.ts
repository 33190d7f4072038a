import { matchFailure, unwrapResult } from '../../test/logicHelpers';
import {
  formatCount,
  formatList,
  getSearchKey,
  getSearchTerms,
  parseName,
  parseNote,
  truncateToCodePoints,
} from './text';

it('truncates between code points and removes a trailing space', () => {
  expect(truncateToCodePoints('🪱🪱 🪱', 3)).toBe('🪱🪱');
});

it('removes case and accents from a search key', () => {
  expect(getSearchKey(' CRÈME  Brûlée ')).toBe('creme brulee');
});

it('keeps the key of a Greek prefix a prefix of the key of its word', () => {
  expect(getSearchKey('Κομπόστ')).toContain(getSearchKey('κομποσ'));
});

it.each([
  [' ', []],
  ['Peas, dry hay', ['pea', 'dry', 'hay']],
  ['tomatoes', ['tomato']],
  ['berry berries', ['berr', 'berr']],
])('splits "%s" into the search terms %j', (query, expected) => {
  expect(getSearchTerms(query)).toEqual(expected);
});

it.each([
  [0, '0 lines'],
  [1, '1 line'],
  [2, '2 lines'],
])('formats the count %d as "%s"', (count, expected) => {
  expect(formatCount(count, 'line')).toBe(expected);
});

it.each([
  [[], ''],
  [['a'], 'a'],
  [['a', 'b'], 'a and b'],
  [['a', 'b', 'c'], 'a, b and c'],
])('formats the list %j as "%s"', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});

it('rejects a blank name', () => {
  expect(parseName(' \n', 40)).toEqual(matchFailure('Enter a name'));
});

it('accepts a blank note', () => {
  expect(unwrapResult(parseNote(' '))).toBe('');
});

it('limits a note to 2000 code points', () => {
  expect(parseNote('🪱'.repeat(2000)).isOk).toBe(true);
  expect(parseNote('🪱'.repeat(2001))).toEqual(matchFailure('This has 2001'));
});
