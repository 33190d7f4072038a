import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { BORDER_WIDTH, RADIUS, SPACING, TOUCH_TARGET } from '@/theme/tokens';

import { AppText } from './AppText';
import { TAB_ROLE } from './tabRole';

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  role?: 'button' | 'radio' | 'tab';
  isSelected?: boolean;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  role = 'button',
  isSelected = false,
}: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role={role === 'tab' ? TAB_ROLE : role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'radio' ? isSelected : undefined}
      aria-selected={role === 'tab' ? isSelected : undefined}
      onPress={onPress}
      style={styles.touchTarget}
    >
      {({ pressed }) => (
        <View style={[styles.chip, pressed && styles.pressed, isSelected && styles.selected]}>
          <AppText variant="smallBold" color={isSelected ? 'onAccent' : 'onSurfaceVariant'}>
            {label}
          </AppText>
        </View>
      )}
    </Pressable>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipGroupProps<Value> {
  accessibilityLabel: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A wrapping radio group. */
export function ChipGroup<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}

          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  touchTarget: { minHeight: TOUCH_TARGET, paddingVertical: SPACING.xs, justifyContent: 'center' },
  chip: {
    minHeight: 40,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: RADIUS.pill,
    borderWidth: BORDER_WIDTH.field,
    borderColor: colors.chipOutline,
  },
  pressed: { backgroundColor: colors.pressed },
  selected: { backgroundColor: colors.highlight, borderColor: colors.outline },
}));
