import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { listNewAlerts, type Advice } from '@/lib/advice';
import { listHintEquivalents, type Hint } from '@/lib/hint';
import type { LineAddition } from '@/lib/mixLines';
import type { MixTotals } from '@/lib/totals';
import { useAppSelector, useFormatter } from '@/state/hooks';
import { selectMixOptions } from '@/state/selectors';
import { SPACING } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useColumnStyle } from '@/ui/useColumnStyle';

interface HintCardProps {
  hint: Hint;
  totals: MixTotals;
  currentAlerts: readonly Advice[];
  isPrimary: boolean;
  onAdd: (addition: LineAddition) => void;
}

export function HintCard({
  hint,
  totals,
  currentAlerts,
  isPrimary,
  onAdd,
}: HintCardProps): ReactNode {
  const textStyle = useColumnStyle(140);
  const formatter = useFormatter();
  const options = useAppSelector(selectMixOptions);
  const { materialId, materialSnapshot, roundedAmount } = hint;
  const isInMix = totals.measuredLines.some(({ line }) => line.materialId === materialId);

  if (!roundedAmount.isOk) {
    return (
      <Card style={styles.explanation}>
        <AppText variant="bodyBold">{materialSnapshot.name}</AppText>
        <AppText variant="small" color="onSurfaceVariant">
          {roundedAmount.message}
        </AppText>
      </Card>
    );
  }

  const amountText = formatter.formatAmount(roundedAmount.value.amount, roundedAmount.value.unit);
  const addition = { materialId, materialSnapshot, ...roundedAmount.value };
  const newAlerts = listNewAlerts(
    totals,
    currentAlerts,
    { ...addition, moisturePctOverride: null },
    options,
    formatter,
  );
  const equivalents = listHintEquivalents(hint, options, formatter).join(' or ');
  return (
    <Card style={styles.card}>
      <View style={textStyle}>
        <AppText variant="numberLarge">{amountText}</AppText>
        <AppText variant="bodyBold">{materialSnapshot.name}</AppText>
        <AppText variant="small" color="onSurfaceVariant">
          About {equivalents}
          {isInMix && ' · already in your mix'}
        </AppText>
        {newAlerts.length > 0 && (
          <AppText variant="smallBold" color="error">
            Alert if added: {newAlerts.map(({ title }) => title.toLowerCase()).join(' · ')}
          </AppText>
        )}
      </View>
      <Button
        label="Add"
        accessibilityLabel={`Add ${amountText} of ${materialSnapshot.name}`}
        icon={Plus}
        variant={isPrimary && newAlerts.length === 0 ? 'primary' : 'secondary'}
        onPress={() => onAdd(addition)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: 11,
    paddingHorizontal: 14,
  },
  explanation: { gap: 2, paddingVertical: SPACING.gap },
});
