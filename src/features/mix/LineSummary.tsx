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
  return [name, amount, isMaterialDeleted && DELETED_MATERIAL_LABEL, details, weight]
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
  const nameStyle = useColumnStyle(120);
  return (
    <View style={styles.summary}>
      <View style={[styles.row, styles.nameRow]}>
        <AppText variant="bodyBold" style={nameStyle}>
          {name}
        </AppText>
        <AppText variant="number" style={styles.amount}>
          {amount}
        </AppText>
      </View>
      {isMaterialDeleted && (
        <AppText variant="smallBold" color="primaryText">
          {DELETED_MATERIAL_LABEL}
        </AppText>
      )}
      <View style={styles.row}>
        <View style={[styles.dot, { backgroundColor: colors[TAG_COLORS[tag].dot] }]} />
        <AppText variant="small" color="onSurfaceVariant" style={styles.details}>
          {details}
        </AppText>
        {weight && (
          <AppText variant="small" color="onSurfaceVariant">
            {weight}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: 10 },
  row: { flexDirection: 'row', alignItems: 'flex-start', columnGap: 6 },
  nameRow: { flexWrap: 'wrap', columnGap: SPACING.sm },
  amount: { flexShrink: 1 },
  details: { flex: 1 },
  dot: { width: 9, height: 9, marginTop: 4.5, borderRadius: 3 },
});
