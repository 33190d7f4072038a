import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/palette';
import { useAppTheme } from '@/theme/themes';
import { BORDER_WIDTH } from '@/theme/tokens';
import { Icon, type IconSource } from '@/ui/Icon';

export function IconBadge({ icon, fill }: { icon: IconSource; fill: ColorName }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill], borderColor: colors.onAccent }]}>
      <Icon source={icon} size={18} color="onAccent" />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    borderWidth: BORDER_WIDTH.outline,
  },
});
