import { Decimal } from './decimal';
import { getGaugeFraction, getMixStatus, getStatusLabel, isJustOutsideBand } from './status';

it.each([
  [34.999, 42, 'tooGreen'],
  [35, 42, 'safe'],
  [50, 42, 'safe'],
  [50.001, 42, 'tooBrown'],
  [18, 25, 'safe'],
  [33.1, 25, 'tooBrown'],
])('gives the ratio %d at target %d the status %s', (ratio, targetRatio, expected) => {
  expect(getMixStatus(new Decimal(ratio), targetRatio)).toBe(expected);
});

it.each([
  [34.94, false],
  [34.95, true],
  [35, false],
  [50.04, true],
  [50.05, false],
  [null, false],
])('reports whether %p is outside the band but displays as a limit: %p', (ratio, expected) => {
  expect(isJustOutsideBand(ratio && new Decimal(ratio), 42)).toBe(expected);
});

it.each([
  ['tooGreen', 1, 'Too green'],
  ['safe', 1, 'Worm-safe'],
  ['tooBrown', 1, 'Too brown'],
  ['empty', 0, 'No mix yet'],
  ['empty', 1, 'Needs bedding or food'],
])('labels the status %s with %d lines "%s"', (status, lineCount, expected) => {
  expect(getStatusLabel(status, lineCount)).toBe(expected);
});

it.each([
  [3, 0],
  [10, 0],
  [45, 0.5],
  [80, 1],
  [563, 1],
])('positions the ratio %d at %d of the gauge', (ratio, expected) => {
  expect(getGaugeFraction(ratio)).toBe(expected);
});
