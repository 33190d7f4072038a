import { createContext, useEffect, useMemo, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { lineMoved } from '@/state/draftSlice';
import { playHapticFeedback } from '@/state/hapticsThunks';
import { useAppStore } from '@/state/hooks';

import type { PageScroller } from '../mix/PageScroller';
import { LineDragController, type LineDrag } from './LineDragController';

export interface LineDragState {
  /** null while no line is being dragged. */
  drag: LineDrag | null;
  rowOffset: SharedValue<number>;
  controller: LineDragController;
}

/** Reaches the list's cells, which take no props of their own. */
export const LineDragContext = createContext<LineDragState | null>(null);

export function useLineDrag(scroller: PageScroller): LineDragState {
  const store = useAppStore();
  const rowOffset = useSharedValue(0);
  const [drag, setDrag] = useState<LineDrag | null>(null);
  const [controller] = useState(
    () =>
      new LineDragController({
        scroller,
        rowOffset,
        getLineIds: () => store.getState().draft.lines.map(({ id }) => id),
        onDragChange: setDrag,
        onStart: () => store.dispatch(playHapticFeedback('dragStart')),
        onDrop: ({ fromIndex, toIndex }) => store.dispatch(lineMoved({ fromIndex, toIndex })),
      }),
  );
  useEffect(() => () => controller.endDrag(false), [controller]);
  return useMemo(() => ({ drag, rowOffset, controller }), [drag, rowOffset, controller]);
}
