import { renderGauge } from './gauge';

function getMarkerPath(ratio: number | null) {
  return /class="marker" d="(.*?)"/.exec(renderGauge(ratio, 42).html)?.[1];
}

it('points down at the middle of the track for ratio 45', () => {
  expect(getMarkerPath(45)).toBe('M200 20 l-9 -15 h18 z');
});

it('points off the end that the ratio lies beyond', () => {
  expect(getMarkerPath(9.9)).toBe('M4 11 l15 -8 v16 z');
  expect(getMarkerPath(500)).toBe('M396 11 l-15 -8 v16 z');
});

it('has no marker without a ratio', () => {
  expect(getMarkerPath(null)).toBeUndefined();
});

it('labels the ends, the band and the target', () => {
  expect(renderGauge(null, 30).html.match(/(?<=>)\d+(?=<)/g)).toEqual([
    '10',
    '23',
    '30',
    '38',
    '80',
  ]);
});
