import { getPaperSize } from './paper';

it.each([
  ['US', 'letter'],
  ['CA', 'letter'],
  ['MX', 'letter'],
  ['GB', 'a4'],
  ['DE', 'a4'],
  [null, 'a4'],
])('region %s uses %s paper', (regionCode, paperSize) => {
  expect(getPaperSize(regionCode)).toBe(paperSize);
});
