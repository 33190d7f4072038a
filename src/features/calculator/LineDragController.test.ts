import { PageScroller } from '../mix/PageScroller';
import { findDropIndex, getDisplayIndex, LineDragController } from './LineDragController';

function createDragFixture() {
  const scroller = new PageScroller();
  scroller.recordViewport({ nativeEvent: { layout: { y: 50, height: 600 } } });
  scroller.recordContentSize(390, 3000);
  const onDrop = jest.fn();
  const controller = new LineDragController({
    scroller,
    rowOffset: { set: jest.fn() },
    getLineIds: () => Array.from({ length: 40 }, (_, index) => `line-${index}`),
    onDragChange: jest.fn(),
    onStart: jest.fn(),
    onDrop,
  });
  return { scroller, controller, onDrop };
}

beforeEach(() => jest.useFakeTimers());

it.each([
  [49, 1],
  [50, 2],
  [900, 2],
  [-20, 0],
  [-19, 1],
])('drops at offset %i on index %i among rows of different heights', (offset, expectedIndex) => {
  expect(findDropIndex([40, 60, 100], 1, offset)).toBe(expectedIndex);
});

it.each([
  [0, 2, [2, 0, 1, 3]],
  [3, 1, [0, 2, 3, 1]],
])('moves the rows between index %i and %i aside', (fromIndex, toIndex, expectedIndexes) => {
  const drag = { fromIndex, toIndex, rowHeight: 60 };
  expect([0, 1, 2, 3].map((index) => getDisplayIndex(index, drag))).toEqual(expectedIndexes);
});

it('scrolls and carries the line while the pointer rests at the bottom edge', () => {
  const { scroller, controller, onDrop } = createDragFixture();
  controller.startDrag('line-0', { translationY: 0, absoluteY: 650 });
  jest.advanceTimersByTime(16 * 30);
  controller.endDrag(true);
  expect(scroller.offset).toBe(420);
  expect(onDrop).toHaveBeenCalledWith(expect.objectContaining({ fromIndex: 0, toIndex: 7 }));
});

it('scrolls up while the pointer rests at the top edge', () => {
  const { scroller, controller } = createDragFixture();
  scroller.recordOffset(1000);
  controller.startDrag('line-20', { translationY: 0, absoluteY: 50 });
  jest.advanceTimersByTime(16 * 10);
  expect(scroller.offset).toBe(860);
});

it('does not scroll while the pointer is away from the edges', () => {
  const { scroller, controller } = createDragFixture();
  controller.startDrag('line-0', { translationY: 0, absoluteY: 350 });
  jest.advanceTimersByTime(1000);
  expect(scroller.offset).toBe(0);
});
