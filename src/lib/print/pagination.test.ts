import { estimateTextHeight, paginateRows } from './pagination';

const BOX = { width: 100, fontSize: 10, lineHeight: 12 };

it.each([
  ['Straw', 12],
  ['Shredded cardboard', 24],
  ['W'.repeat(25), 36],
  ['🪱'.repeat(8), 24],
])('estimates %j at %d pixels high', (text, height) => {
  expect(estimateTextHeight(text, BOX)).toBe(height);
});

it('fills the first page and later pages to their own heights', () => {
  const rows = [10, 10, 10, 20, 5].map((height) => ({ height }));
  expect(paginateRows(rows, 20, 30)).toEqual([rows.slice(0, 2), rows.slice(2, 4), rows.slice(4)]);
});

it('returns one page for no rows', () => {
  expect(paginateRows([], 20, 30)).toEqual([[]]);
});
