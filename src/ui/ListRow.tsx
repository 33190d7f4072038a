import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import type { ColorName } from '@/theme/palette';
import { SPACING, TOUCH_TARGET } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';
import { Toggle } from './Toggle';

interface RowText {
  title: string;
  description?: string;
  color?: ColorName;
}

function RowLabel({ title, description, color }: RowText): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.label}>
      <AppText variant="bodyBold" color={color}>
        {title}
      </AppText>
      {description ? (
        <AppText variant="small" color="onSurfaceVariant">
          {description}
        </AppText>
      ) : null}
    </View>
  );
}

interface ListRowProps extends RowText {
  onPress: () => void;
  icon?: IconSource;
  trailing?: ReactNode;
  /** Makes the row a radio button. */
  isChecked?: boolean;
}

export function ListRow({ onPress, icon, trailing, isChecked, ...text }: ListRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-label={text.description ? `${text.title}. ${text.description}` : text.title}
      aria-checked={isChecked}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {icon && <Icon source={icon} color={text.color} />}
      <RowLabel {...text} />
      {trailing}
    </Pressable>
  );
}

interface SwitchRowProps extends RowText {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({ value, onValueChange, ...text }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="switch"
      aria-label={text.title}
      aria-checked={value}
      accessibilityHint={text.description}
      onPress={() => onValueChange(!value)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <RowLabel {...text} />
      <Toggle isOn={value} />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.card,
    paddingVertical: 12,
  },
  label: { flex: 1, gap: 1 },
  pressed: { backgroundColor: colors.pressed },
}));
