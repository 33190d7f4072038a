// Tracks one drag of a mix line: its offset, the index below it, and scrolling at the page edges.
import type { SharedValue } from 'react-native-reanimated';

import type { PageScroller } from '../mix/PageScroller';

export interface LineDrag {
  fromIndex: number;
  toIndex: number;
  rowHeight: number;
}

export interface DragPointer {
  translationY: number;
  absoluteY: number;
}

interface LineDragDependencies {
  scroller: PageScroller;
  /** Receives the dragged row's offset from its resting position. */
  rowOffset: SharedValue<number>;
  getLineIds: () => string[];
  onDragChange: (drag: LineDrag | null) => void;
  onStart: () => void;
  onDrop: (drag: LineDrag) => void;
}

const DEFAULT_ROW_HEIGHT = 60;
const EDGE_HEIGHT = 70;
const MAX_SCROLL_STEP = 14;
const SCROLL_INTERVAL_MS = 16;

/** The row passes a neighbour once offset covers half of the neighbour's height. */
export function findDropIndex(
  rowHeights: readonly number[],
  fromIndex: number,
  offset: number,
): number {
  const step = offset < 0 ? -1 : 1;
  let remainingDistance = Math.abs(offset);
  let index = fromIndex;
  for (;;) {
    const neighbourHeight = rowHeights[index + step];
    if (neighbourHeight === undefined || remainingDistance < neighbourHeight / 2) return index;
    remainingDistance -= neighbourHeight;
    index += step;
  }
}

/** Returns the index at which the row with index appears during drag. */
export function getDisplayIndex(index: number, drag: LineDrag | null): number {
  if (!drag) return index;
  if (index === drag.fromIndex) return drag.toIndex;
  if (index > drag.fromIndex && index <= drag.toIndex) return index - 1;
  return index < drag.fromIndex && index >= drag.toIndex ? index + 1 : index;
}

interface DragSession {
  drag: LineDrag;
  pointer: DragPointer;
  rowHeights: number[];
  startScrollOffset: number;
  scrollTimer: ReturnType<typeof setInterval>;
}

export class LineDragController {
  private readonly heightsByLineId = new Map<string, number>();
  private session: DragSession | null = null;

  constructor(private readonly dependencies: LineDragDependencies) {}

  recordRowHeight(lineId: string, height: number): void {
    this.heightsByLineId.set(lineId, height);
  }

  startDrag(lineId: string, pointer: DragPointer): void {
    if (this.session) return;
    const { scroller, getLineIds, onStart, onDragChange } = this.dependencies;
    const lineIds = getLineIds();
    const fromIndex = lineIds.indexOf(lineId);
    this.session = {
      drag: { fromIndex, toIndex: fromIndex, rowHeight: this.getRowHeight(lineId) },
      pointer,
      rowHeights: lineIds.map((id) => this.getRowHeight(id)),
      startScrollOffset: scroller.offset,
      scrollTimer: setInterval(() => this.scrollAtEdge(), SCROLL_INTERVAL_MS),
    };
    onStart();
    onDragChange(this.session.drag);
  }

  updateDrag(pointer: DragPointer): void {
    const { session } = this;
    if (!session) return;
    const { scroller, rowOffset, onDragChange } = this.dependencies;
    const offset = pointer.translationY + scroller.offset - session.startScrollOffset;
    session.pointer = pointer;
    rowOffset.set(offset);

    const toIndex = findDropIndex(session.rowHeights, session.drag.fromIndex, offset);
    if (toIndex === session.drag.toIndex) return;
    session.drag = { ...session.drag, toIndex };
    onDragChange(session.drag);
  }

  /** Moves the line only when isDropped, which is false for an interrupted gesture. */
  endDrag(isDropped: boolean): void {
    if (!this.session) return;
    const { drag, scrollTimer } = this.session;
    clearInterval(scrollTimer);
    this.session = null;
    this.dependencies.rowOffset.set(0);
    this.dependencies.onDragChange(null);
    if (isDropped && drag.toIndex !== drag.fromIndex) this.dependencies.onDrop(drag);
  }

  private getRowHeight(lineId: string): number {
    return this.heightsByLineId.get(lineId) ?? DEFAULT_ROW_HEIGHT;
  }

  private scrollAtEdge(): void {
    if (!this.session) return;
    const { pointer, drag, rowHeights } = this.session;
    const { scroller } = this.dependencies;
    const pointerY = pointer.absoluteY - scroller.viewportTop;
    const topDepth = drag.toIndex > 0 ? EDGE_HEIGHT - pointerY : 0;
    const bottomDepth =
      drag.toIndex < rowHeights.length - 1 ? pointerY - scroller.viewportHeight + EDGE_HEIGHT : 0;
    const depth = Math.max(topDepth, bottomDepth);
    if (depth <= 0) return;

    const direction = topDepth > bottomDepth ? -1 : 1;
    scroller.scrollBy(direction * Math.min(1, depth / EDGE_HEIGHT) * MAX_SCROLL_STEP);
    this.updateDrag(pointer);
  }
}
