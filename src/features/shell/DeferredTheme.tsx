import { useIsFocused } from 'expo-router';
import { useDeferredValue, type ReactNode } from 'react';
import { ThemeProvider } from 'react-native-paper';

import { useAppTheme } from '@/theme/themes';

/** Gives a hidden screen a new theme in a background render, after the visible screen has it. */
export function DeferredTheme({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const theme = useAppTheme();
  const deferredTheme = useDeferredValue(theme);
  return <ThemeProvider theme={isFocused ? theme : deferredTheme}>{children}</ThemeProvider>;
}
