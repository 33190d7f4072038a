import { StyleSheet } from 'react-native';

import type { Palette } from './palette';
import { THEMES, useAppTheme, type ThemeMode } from './themes';

/** Returns a hook that gives the styles for the current theme. Each theme's are built once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Palette) => Styles,
): () => Styles {
  const stylesByMode: Partial<Record<ThemeMode, Styles>> = {};
  return function useThemedStyles() {
    const mode = useAppTheme().dark ? 'dark' : 'light';
    return (stylesByMode[mode] ??= StyleSheet.create(createStyles(THEMES[mode].colors)));
  };
}

export function createOffsetShadow(offset: number, color: string): string {
  return `${offset}px ${offset}px 0px ${color}`;
}
