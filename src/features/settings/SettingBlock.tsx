import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';

interface SettingBlockProps {
  title: string;
  description?: string;
  children: ReactNode;
}

/** A row whose control is below its title. */
export function SettingBlock({ title, description, children }: SettingBlockProps): ReactNode {
  return (
    <View style={styles.block}>
      <View>
        <AppText variant="bodyBold">{title}</AppText>
        {description && (
          <AppText variant="small" color="onSurfaceVariant">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACING.sm, paddingHorizontal: SPACING.card, paddingVertical: 12 },
});
