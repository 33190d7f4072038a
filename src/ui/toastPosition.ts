import { useFocusEffect } from 'expo-router';
import { createContext, useCallback, useContext } from 'react';

/** The distance from the bottom of the window that a toast keeps clear, or "hidden". */
export type ToastPosition = number | 'hidden';

/** null restores the default position, above the tab bar. */
export const ToastPositionContext = createContext<(position: ToastPosition | null) => void>(
  () => undefined,
);

/** Positions toasts while the calling screen is focused. */
export function useToastPosition(position: ToastPosition): void {
  const setPosition = useContext(ToastPositionContext);
  useFocusEffect(
    useCallback(() => {
      setPosition(position);
      return () => setPosition(null);
    }, [position, setPosition]),
  );
}
