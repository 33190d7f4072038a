import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';
import { ListCard } from '@/ui/Card';
import { SectionLabel } from '@/ui/labels';

/** A labelled card of rows. */
export function SettingsSection({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={styles.section}>
      <SectionLabel>{label}</SectionLabel>
      <ListCard>{children}</ListCard>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm, marginTop: SPACING.xs } });
