import { AccessibilityInfo } from 'react-native';

import { moveLineBy } from '@/state/draftThunks';
import { useAppStore } from '@/state/hooks';
import { selectLines } from '@/state/selectors';

export function formatLinePosition(index: number, lineCount: number): string {
  return `Line ${index + 1} of ${lineCount}`;
}

/** Returns a function that moves the line by one index and announces its new position. */
export function useMoveLine(lineId: string): (step: -1 | 1) => void {
  const store = useAppStore();
  return (step) => {
    store.dispatch(moveLineBy(lineId, step));
    const lines = selectLines(store.getState());
    const index = lines.findIndex(({ id }) => id === lineId);
    AccessibilityInfo.announceForAccessibility(formatLinePosition(index, lines.length));
  };
}
