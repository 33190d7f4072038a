import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { calculatePct } from '@/lib/decimal';
import { calculateLineMasses } from '@/lib/totals';
import { useAppSelector, useFormatter } from '@/state/hooks';
import { selectMixOptions } from '@/state/selectors';
import { SPACING } from '@/theme/tokens';
import { Card } from '@/ui/Card';
import { ProgressRow } from '@/ui/ProgressRow';

import type { LineForm } from './useLineForm';

/** The line's share of the mix's carbon and nitrogen. */
export function LineContribution({ preview }: Pick<LineForm, 'preview'>): ReactNode {
  const formatter = useFormatter();
  const options = useAppSelector(selectMixOptions);
  const masses = preview && calculateLineMasses(preview.line, options);
  const carbonPct = masses && calculatePct(masses.carbonGrams, preview.balance.totalC);
  const nitrogenPct = masses && calculatePct(masses.nitrogenGrams, preview.balance.totalN);
  return (
    <Card style={styles.card}>
      <ProgressRow
        label="Share of the mix’s carbon"
        valueText={formatter.formatPct(carbonPct)}
        pct={carbonPct?.toNumber() ?? 0}
        fill="gaugeTooBrown"
      />
      <ProgressRow
        label="Share of the mix’s nitrogen"
        valueText={formatter.formatPct(nitrogenPct)}
        pct={nitrogenPct?.toNumber() ?? 0}
        fill="gaugeTooGreen"
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 10, paddingVertical: SPACING.gap } });
