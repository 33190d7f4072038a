import type { ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { createOffsetShadow, createThemedStyles } from '@/theme/createThemedStyles';
import type { ColorName } from '@/theme/palette';
import { useAppTheme } from '@/theme/themes';
import { BORDER_WIDTH, RADIUS, SHADOW_OFFSET, SPACING, TOUCH_TARGET } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'link';

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces label for screen readers when label alone is ambiguous. It should contain label. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  icon?: IconSource;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'onSurface',
  danger: 'onErrorContainer',
  link: 'primaryText',
};

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'secondary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const labelColor = isDisabled ? 'onSurfaceVariant' : LABEL_COLORS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        isDisabled ? styles.disabled : styles[variant],
        pressed && (variant === 'primary' ? styles.primaryPressed : styles.pressed),
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden size={18} color={colors[labelColor]} />}
      {icon && !isBusy && <Icon source={icon} size={18} color={labelColor} />}
      <AppText variant="bodyBold" color={labelColor} isCentered style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: BORDER_WIDTH.outline,
  },
  label: { flexShrink: 1 },
  primary: {
    backgroundColor: colors.primary,
    borderColor: colors.outline,
    boxShadow: createOffsetShadow(SHADOW_OFFSET.button, colors.shadow),
  },
  secondary: { backgroundColor: colors.surface, borderColor: colors.controlOutline },
  danger: { backgroundColor: colors.errorContainer, borderColor: colors.error },
  link: { borderColor: 'transparent', paddingHorizontal: SPACING.xs },
  disabled: { backgroundColor: colors.surfaceVariant, borderColor: colors.outlineVariant },
  pressed: { backgroundColor: colors.pressed },
  primaryPressed: {
    boxShadow: createOffsetShadow(0, colors.shadow),
    transform: [{ translateX: SHADOW_OFFSET.button }, { translateY: SHADOW_OFFSET.button }],
  },
}));
