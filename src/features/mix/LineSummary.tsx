import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DELETED_MATERIAL_LABEL, type LineText } from '@/lib/lineText';
import type { MaterialTag } from '@/lib/materials';
import { useAppTheme } from '@/theme/themes';
import { SPACING } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';
import { useColumnStyle } from '@/ui/useColumnStyle';

import { TAG_COLORS } from './statusAppearance';

export interface LineSummaryProps extends LineText {
  tag: MaterialTag;
  isMaterialDeleted: boolean;
}

export function describeLine({
  name,
  amount,
  weight,
  details,
  isMaterialDeleted,
}: LineSummaryProps): string {
  return [name, isMaterialDeleted && DELETED_MATERIAL_LABEL, details, amount, weight]
    .filter(Boolean)
    .join(', ');
}

export function LineSummary({
  name,
  amount,
  weight,
  details,
  tag,
  isMaterialDeleted,
}: LineSummaryProps): ReactNode {
  const { colors } = useAppTheme();
  const descriptionStyle = useColumnStyle(130);
  return (
    <View style={styles.row}>
      <View style={descriptionStyle}>
        <AppText variant="bodyBold">{name}</AppText>
        {isMaterialDeleted && (
          <AppText variant="smallBold" color="primaryText">
            {DELETED_MATERIAL_LABEL}
          </AppText>
        )}
        <View style={styles.details}>
          <View style={[styles.dot, { backgroundColor: colors[TAG_COLORS[tag].dot] }]} />
          <AppText variant="small" color="onSurfaceVariant" style={styles.detailsText}>
            {details}
          </AppText>
        </View>
      </View>
      <View style={styles.amounts}>
        <AppText variant="number" style={styles.amount}>
          {amount}
        </AppText>
        {weight && (
          <AppText variant="small" color="onSurfaceVariant" style={styles.amount}>
            {weight}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    paddingVertical: 10,
  },
  detailsText: { flex: 1 },
  details: { flexDirection: 'row', gap: 6 },
  dot: { width: 9, height: 9, marginTop: 4.5, borderRadius: 3 },
  amounts: { flexShrink: 1 },
  amount: { textAlign: 'right' },
});
