import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useAppTheme } from '@/theme/themes';

import { RouteTapGuard } from './RouteTapGuard';

/** A sheet draws its own scrim and panel over the screen below. */
const SHEET_OPTIONS = {
  headerShown: false,
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: 180,
  contentStyle: { backgroundColor: 'transparent' },
} as const;

export function RootLayout(): ReactNode {
  const { colors, dark: isDark } = useAppTheme();
  const isMotionReduced = useReducedMotion();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [isDark, colors]);
  const screenOptions = {
    headerShown: false,
    animation: isMotionReduced ? 'none' : 'default',
  } as const;

  return (
    <ThemeProvider value={navigationTheme}>
      <Stack
        screenOptions={({ route }) =>
          route.name.startsWith('sheets/') ? SHEET_OPTIONS : screenOptions
        }
      />
      <RouteTapGuard />
    </ThemeProvider>
  );
}
