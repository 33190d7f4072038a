import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/theme/palette';
import { SPACING } from '@/theme/tokens';
import { Card } from '@/ui/Card';
import { ProgressRow } from '@/ui/ProgressRow';

export interface Bar {
  label: string;
  value: number;
  valueText: string;
  fill: ColorName;
}

interface BarChartProps {
  bars: readonly Bar[];
  /** The value of a full-width bar. Defaults to the largest value in bars. */
  maxValue?: number;
}

export function BarChart({
  bars,
  maxValue = Math.max(...bars.map(({ value }) => value)),
}: BarChartProps): ReactNode {
  return (
    <Card style={styles.card}>
      {bars.map(({ value, ...bar }) => (
        <ProgressRow key={bar.label} {...bar} pct={(100 * value) / maxValue} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.gap } });
