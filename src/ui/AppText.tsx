import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '@/theme/palette';
import { useAppTheme } from '@/theme/themes';
import { FONT_FAMILY, TEXT_STYLES, type TextVariant } from '@/theme/tokens';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

/** Text that is already large grows less with the system text size, as platform titles do. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  numberHero: 1,
  title: 1.3,
  heading: 1.5,
  numberLarge: 1.5,
};

export function AppText({
  variant = 'body',
  color = 'onSurface',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...textProps}
      style={[
        variantStyles[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

/** Bold text inside an AppText, whose size and colour it inherits. */
export function Strong({ children }: { children: ReactNode }): ReactNode {
  return <Text style={styles.strong}>{children}</Text>;
}

const variantStyles = StyleSheet.create(TEXT_STYLES);

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  strong: { fontFamily: FONT_FAMILY.bold },
});
