import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/palette';
import { useAppTheme } from '@/theme/themes';
import { RADIUS, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';

interface TagProps {
  label: string;
  fill: ColorName;
  icon?: IconSource;
}

export function Tag({ label, fill, icon }: TagProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.tag, { backgroundColor: colors[fill] }]}>
      {icon && <Icon source={icon} size={13} color="onAccent" />}
      <AppText variant="tag" color="onAccent" maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.tag,
  },
});
