import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palette';

export type ThemeMode = 'light' | 'dark';

export interface AppTheme extends MD3Theme {
  colors: MD3Theme['colors'] & Palette;
}

function createTheme(baseTheme: MD3Theme, palette: Palette): AppTheme {
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      ...palette,
      onPrimary: palette.onAccent,
      onBackground: palette.onSurface,
      backdrop: palette.scrim,
    },
  };
}

export const THEMES: Record<ThemeMode, AppTheme> = {
  light: createTheme(MD3LightTheme, LIGHT_PALETTE),
  dark: createTheme(MD3DarkTheme, DARK_PALETTE),
};

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
