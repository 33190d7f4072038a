import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/palette';
import { SPACING } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';
import { ListCard } from '@/ui/Card';
import type { IconSource } from '@/ui/Icon';

import { IconBadge } from './IconBadge';

export interface Point {
  icon: IconSource;
  /** Replaces the list's fill for this point's icon. */
  fill?: ColorName;
  title: string;
  text: string;
  footnote?: string;
}

interface PointListProps {
  points: readonly Point[];
  fill?: ColorName;
}

export function PointList({ points, fill = 'statusEmpty' }: PointListProps): ReactNode {
  return (
    <ListCard>
      {points.map((point) => (
        <View key={point.title} accessible style={styles.row}>
          <IconBadge icon={point.icon} fill={point.fill ?? fill} />
          <View style={styles.text}>
            <AppText variant="bodyBold">{point.title}</AppText>
            <AppText color="onSurfaceVariant">{point.text}</AppText>
            {point.footnote && (
              <AppText variant="smallBold" color="primaryText">
                {point.footnote}
              </AppText>
            )}
          </View>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, padding: SPACING.gap },
  text: { flex: 1, gap: 2 },
});
