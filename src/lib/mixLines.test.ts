import { buildCustomMaterial, buildLines } from '../../dev/builders';
import { buildLine, matchFailure } from '../../test/logicHelpers';
import { addLine, areLinesEqual, moveLine, validateAddition } from './mixLines';

const COIR_LINE = buildLine('b-coir', 0.1);
const FULL_MIX = buildLines(...Array(200).fill(['b-coir', 1]));

describe('addLine', () => {
  it('merges an amount into the line with the same material and unit, in decimal', () => {
    const lines = addLine(
      buildLines(['b-straw', 5], ['b-coir', 0.1]),
      buildLine('b-coir', 0.2),
      'new',
    );
    expect(lines.map(({ amount }) => amount)).toEqual([5, 0.3]);
  });

  it.each([
    ['material', COIR_LINE, buildLine('b-straw', 1)],
    ['unit', COIR_LINE, buildLine('b-coir', 1, 'kg')],
    ['moisture override', { ...COIR_LINE, moisturePctOverride: 0 }, buildLine('b-coir', 1)],
    [
      'snapshot',
      buildLine(buildCustomMaterial(), 1),
      buildLine(buildCustomMaterial({ cnRatio: 60 }), 1),
    ],
  ])('appends a line when the %s differs', (_title, line, addition) => {
    expect(addLine([line], addition, 'new')).toEqual([
      line,
      { ...addition, id: 'new', position: 1 },
    ]);
  });
});

describe('validateAddition', () => {
  it('accepts a merged amount of exactly 100000', () => {
    expect(validateAddition([COIR_LINE], buildLine('b-coir', 99_999.9)).isOk).toBe(true);
  });

  it('rejects a merged amount above 100000', () => {
    expect(validateAddition([COIR_LINE], buildLine('b-coir', 99_999.901))).toEqual(
      matchFailure('over 100000 g'),
    );
  });

  it('accepts line 200', () => {
    expect(validateAddition(FULL_MIX.slice(1), buildLine('b-straw', 1)).isOk).toBe(true);
  });

  it('rejects line 201', () => {
    expect(validateAddition(FULL_MIX, buildLine('b-straw', 1))).toEqual(matchFailure('200 lines'));
  });

  it('accepts a merge into a full mix', () => {
    expect(validateAddition(FULL_MIX, COIR_LINE).isOk).toBe(true);
  });
});

it.each([
  [0, 2, [2, 3, 1]],
  [2, 0, [3, 1, 2]],
  [1, 1, [1, 2, 3]],
])('moves a line from index %d to %d and renumbers', (fromIndex, toIndex, expectedAmounts) => {
  const lines = moveLine(
    buildLines(['b-coir', 1], ['b-straw', 2], ['b-hemp', 3]),
    fromIndex,
    toIndex,
  );
  expect(lines).toMatchObject(expectedAmounts.map((amount, position) => ({ amount, position })));
});

describe('areLinesEqual', () => {
  it('ignores line ids', () => {
    expect(areLinesEqual([COIR_LINE], [{ ...COIR_LINE, id: 'other' }])).toBe(true);
  });

  it.each([
    { materialId: 'other' },
    { amount: 2 },
    { unit: 'kg' },
    { moisturePctOverride: 0 },
    { materialSnapshot: { ...COIR_LINE.materialSnapshot, cnRatio: 1 } },
  ])('detects the change %j', (change) => {
    expect(areLinesEqual([COIR_LINE], [{ ...COIR_LINE, ...change }])).toBe(false);
  });
});
