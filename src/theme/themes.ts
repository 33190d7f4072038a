// Importing MD3LightTheme or MD3DarkTheme would bundle every Paper component.
import { DefaultTheme, useTheme, type MD3Theme } from 'react-native-paper';

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palette';

export type ThemeMode = 'light' | 'dark';

export interface AppTheme extends MD3Theme {
  colors: MD3Theme['colors'] & Palette;
}

function createTheme(palette: Palette, isDark: boolean): AppTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      ...DefaultTheme.colors,
      ...palette,
      onPrimary: palette.onAccent,
      onBackground: palette.onSurface,
      backdrop: palette.scrim,
    },
  };
}

export const THEMES: Record<ThemeMode, AppTheme> = {
  light: createTheme(LIGHT_PALETTE, false),
  dark: createTheme(DARK_PALETTE, true),
};

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
