import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import type { ColorName } from '@/theme/palette';
import { BORDER_WIDTH, RADIUS, TOUCH_TARGET } from '@/theme/tokens';

import { Icon, type IconSource } from './Icon';

interface IconButtonProps {
  icon: IconSource;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: 'outlined' | 'filled' | 'plain';
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'outlined',
  color,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon source={icon} color={color} />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: {
    borderRadius: RADIUS.control + 2,
    borderWidth: BORDER_WIDTH.outline,
    borderColor: colors.controlOutline,
    backgroundColor: colors.surface,
  },
  filled: { borderRadius: RADIUS.pill, backgroundColor: colors.pressed },
  plain: { borderRadius: RADIUS.pill },
  pressed: { opacity: 0.6, transform: [{ scale: 0.94 }] },
  disabled: { opacity: 0.35 },
}));
