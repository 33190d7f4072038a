import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';

interface FigureRowProps {
  title: string;
  /** Maps each label to its formatted value, in display order. */
  figures: Record<string, string>;
}

const MIN_COLUMN_WIDTH = 76;

/** A ListCard row of labelled numbers, whose columns wrap at large text sizes. */
export function FigureRow({ title, figures }: FigureRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const entries = Object.entries(figures);
  const description = entries.map(([label, value]) => `${label} ${value}`).join(', ');
  return (
    <View accessible role="group" aria-label={`${title}: ${description}`} style={styles.row}>
      <AppText variant="bodyBold">{title}</AppText>
      <View style={styles.figures}>
        {entries.map(([label, value]) => (
          <View key={label} style={{ flexGrow: 1, flexBasis: MIN_COLUMN_WIDTH * fontScale }}>
            <AppText variant="small" color="onSurfaceVariant">
              {label}
            </AppText>
            <AppText variant="number">{value}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingHorizontal: SPACING.card, paddingVertical: 12 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
