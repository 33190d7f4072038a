// Edits to a list of mix lines. Each keeps line.position equal to the line's index.
import { Decimal } from './decimal';
import { AMOUNT_RANGE, MAX_LINE_COUNT } from './limits';
import { areSnapshotsEqual, createSnapshot } from './materials';
import { createFailure, createSuccess, type Result } from './result';
import type { MixLine } from './schemas';
import { UNIT_SYMBOLS } from './units';

export type LineAddition = Pick<MixLine, 'materialId' | 'materialSnapshot' | 'amount' | 'unit'>;

export function renumberLines(lines: readonly MixLine[]): MixLine[] {
  return lines.map((line, position) => (line.position === position ? line : { ...line, position }));
}

function findMergeTarget(lines: readonly MixLine[], addition: LineAddition): MixLine | undefined {
  return lines.find(
    (line) =>
      line.materialId === addition.materialId &&
      line.unit === addition.unit &&
      line.moisturePctOverride === null &&
      areSnapshotsEqual(line.materialSnapshot, addition.materialSnapshot),
  );
}

function sumAmounts(line: MixLine, addition: LineAddition): number {
  return new Decimal(line.amount).plus(addition.amount).toNumber();
}

/** Fails when addition would exceed the line count or a merged line's maximum amount. */
export function validateAddition(
  lines: readonly MixLine[],
  addition: LineAddition,
): Result<LineAddition> {
  const mergeTarget = findMergeTarget(lines, addition);
  if (mergeTarget && sumAmounts(mergeTarget, addition) > AMOUNT_RANGE.max) {
    return createFailure(
      `With what is already in the mix, that is over ${AMOUNT_RANGE.max} ${UNIT_SYMBOLS[addition.unit]}. Use less, or a larger unit.`,
    );
  }
  if (!mergeTarget && lines.length >= MAX_LINE_COUNT) {
    return createFailure(`A mix holds up to ${MAX_LINE_COUNT} lines. Delete one to make room.`);
  }
  return createSuccess(addition);
}

/** Merges addition into its matching line, or appends it with newLineId. */
export function addLine(
  lines: readonly MixLine[],
  addition: LineAddition,
  newLineId: string,
): MixLine[] {
  const mergeTarget = findMergeTarget(lines, addition);
  if (mergeTarget) {
    const amount = sumAmounts(mergeTarget, addition);
    return lines.map((line) => (line === mergeTarget ? { ...line, amount } : line));
  }
  const { materialId, materialSnapshot, amount, unit } = addition;
  const position = lines.length;
  return [
    ...lines,
    {
      id: newLineId,
      materialId,
      materialSnapshot,
      amount,
      unit,
      moisturePctOverride: null,
      position,
    },
  ];
}

export function moveLine(lines: readonly MixLine[], fromIndex: number, toIndex: number): MixLine[] {
  const reorderedLines = [...lines];
  reorderedLines.splice(toIndex, 0, ...reorderedLines.splice(fromIndex, 1));
  return renumberLines(reorderedLines);
}

function serializeLines(lines: readonly MixLine[]): string {
  return JSON.stringify(
    lines.map((line) => [
      line.materialId,
      createSnapshot(line.materialSnapshot),
      line.amount,
      line.unit,
      line.moisturePctOverride,
    ]),
  );
}

/** True when both lists hold the same portions in the same order. Line ids are ignored. */
export function areLinesEqual(first: readonly MixLine[], second: readonly MixLine[]): boolean {
  return serializeLines(first) === serializeLines(second);
}
