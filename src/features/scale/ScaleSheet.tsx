import { Redirect } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Decimal } from '@/lib/decimal';
import { parseAmount } from '@/lib/parseNumber';
import { getFailureMessage } from '@/lib/result';
import { scaleMix } from '@/lib/scaleMix';
import type { Unit } from '@/lib/schemas';
import { formatCount } from '@/lib/text';
import type { MixTotals } from '@/lib/totals';
import { getGramsPerUnit, isUsCustomaryUnit, WEIGHT_UNITS } from '@/lib/units';
import { useServices } from '@/services/ServicesContext';
import { mixScaled } from '@/state/draftSlice';
import { useAppSelector, useFormatter } from '@/state/hooks';
import { selectMixOptions, selectMixTotals } from '@/state/selectors';
import { SPACING } from '@/theme/tokens';
import { AppText, Strong } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { ListCard } from '@/ui/Card';
import { ChipGroup } from '@/ui/Chip';
import { Icon } from '@/ui/Icon';
import { ModalSheet } from '@/ui/ModalSheet';
import { navigateBack } from '@/ui/navigateBack';
import { Notice } from '@/ui/Notice';
import { useSheet } from '@/ui/useSheet';

import { useUndoableChange } from '../calculator/useUndoableChange';
import { BalanceBar } from '../mix/BalanceBar';
import { QuantityField } from '../mix/QuantityField';

const PRESET_FACTORS = [
  { value: 0.5, label: '×½  Half' },
  { value: 2, label: '×2  Double' },
];
const MAX_PREVIEW_LINE_COUNT = 12;

function ScalePreview({
  totals,
  scaledTotals,
}: {
  totals: MixTotals;
  scaledTotals: MixTotals | null;
}): ReactNode {
  const formatter = useFormatter();
  const hiddenLineCount = totals.measuredLines.length - MAX_PREVIEW_LINE_COUNT;
  return (
    <ListCard>
      {totals.measuredLines.slice(0, MAX_PREVIEW_LINE_COUNT).map(({ line }, index) => {
        const scaledLine = scaledTotals?.measuredLines[index]?.line;
        return (
          <View key={line.id} accessible style={styles.row}>
            <AppText variant="smallBold" style={styles.name}>
              {line.materialSnapshot.name}
            </AppText>
            <View style={styles.amounts}>
              <AppText variant="small" color="onSurfaceVariant">
                {formatter.formatAmount(line.amount, line.unit)}
              </AppText>
              {scaledLine && <Icon source={ArrowRight} size={14} color="onSurfaceVariant" />}
              {scaledLine && (
                <AppText variant="number">
                  {formatter.formatAmount(scaledLine.amount, scaledLine.unit)}
                </AppText>
              )}
            </View>
          </View>
        );
      })}
      {hiddenLineCount > 0 && (
        <AppText variant="small" color="onSurfaceVariant" style={styles.row}>
          And {formatCount(hiddenLineCount, 'more line')}, scaled the same way.
        </AppText>
      )}
    </ListCard>
  );
}

export function ScaleSheet(): ReactNode {
  const { locale } = useServices();
  const formatter = useFormatter();
  const applyUndoableChange = useUndoableChange();
  const options = useAppSelector(selectMixOptions);
  // Kept from the first render, so the preview does not scale again while the sheet closes.
  const [totals] = useState(useAppSelector(selectMixTotals));
  const [presetFactor, setPresetFactor] = useState<number | null>(null);
  const [weightText, setWeightText] = useState('');
  const [unit, setUnit] = useState<Unit>(isUsCustomaryUnit(formatter.defaultUnit) ? 'lb' : 'kg');
  const sheet = useSheet({ hasUnsavedEdits: weightText !== '' });
  if (totals.measuredLines.length === 0) return <Redirect href="/" />;

  const weight = weightText.trim() === '' ? null : parseAmount(weightText, locale);
  const weightFactor = weight?.isOk
    ? getGramsPerUnit(unit, { gramsPerCup: null }, options)
        .times(weight.value)
        .dividedBy(totals.totalGrams)
    : null;
  const factor = presetFactor === null ? weightFactor : new Decimal(presetFactor);
  const result = factor && scaleMix(totals, factor, options);
  const scaledTotals = result?.isOk ? result.value : null;
  const failureMessage = getFailureMessage(result);

  function handlePresetChange(value: number): void {
    setPresetFactor(value);
    setWeightText('');
  }

  function handleWeightChange(text: string): void {
    setPresetFactor(null);
    setWeightText(text);
  }

  function handleApply(): void {
    if (!scaledTotals) return;
    sheet.finish(() => {
      navigateBack();
      const lines = scaledTotals.measuredLines.map(({ line }) => line);
      applyUndoableChange(
        mixScaled(lines),
        `Scaled to ${formatter.formatWeight(scaledTotals.totalGrams)}`,
      );
    });
  }

  return (
    <ModalSheet
      controller={sheet}
      title="Scale the batch"

      footer={
        <Button
          label={
            scaledTotals ? `Scale to ${formatter.formatWeight(scaledTotals.totalGrams)}` : 'Scale'
          }
          variant="primary"
          isDisabled={!scaledTotals}
          onPress={handleApply}
        />
      }
    >
      <AppText color="onSurfaceVariant">
        This batch weighs <Strong>{formatter.formatWeight(totals.totalGrams)}</Strong>. Choose a new
        size and every line follows.
      </AppText>
      <ChipGroup
        accessibilityLabel="Quick sizes"
        options={PRESET_FACTORS}
        value={presetFactor}
        onChange={handlePresetChange}
      />
      <QuantityField
        label="Total weight"
        placeholder="Or type a weight"
        text={weightText}
        onChangeText={handleWeightChange}
        unit={unit}
        onChangeUnit={setUnit}
        units={WEIGHT_UNITS}
        errorMessage={getFailureMessage(weight)}
      />
      {failureMessage ? (
        <Notice tone="error" icon={Info} title="Cannot scale to that size" text={failureMessage} />
      ) : (
        <BalanceBar name="Resulting ratio" balance={scaledTotals ?? totals} />
      )}
      <ScalePreview totals={totals} scaledTotals={scaledTotals} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 44,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  name: { flexGrow: 1, flexBasis: 110 },
  amounts: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 6,
  },
});
