import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/palette';
import { SPACING } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';
import { ListCard } from '@/ui/Card';
import { Tag } from '@/ui/Tag';

export interface Diagnosis {
  signs: string;
  cause: string;
  fix: string;
}

const ROWS: readonly { field: keyof Diagnosis; label: string; fill: ColorName }[] = [
  { field: 'signs', label: 'Signs', fill: 'tagNeutral' },
  { field: 'cause', label: 'Cause', fill: 'statusEmpty' },
  { field: 'fix', label: 'Fix', fill: 'statusSafe' },
];

export function IssueCard({ diagnosis }: { diagnosis: Diagnosis }): ReactNode {
  return (
    <ListCard>
      {ROWS.map(({ field, label, fill }) => (
        <View key={field} accessible style={styles.row}>
          <Tag label={label} fill={fill} />
          <AppText>{diagnosis[field]}</AppText>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', gap: 6, paddingHorizontal: SPACING.card, paddingVertical: 12 },
});
