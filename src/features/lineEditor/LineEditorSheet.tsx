import { Redirect, useLocalSearchParams } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Info from 'lucide-react-native/icons/info';
import Scale from 'lucide-react-native/icons/scale';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MixLine } from '@/lib/schemas';
import { lineEdited } from '@/state/draftSlice';
import { useAppDispatch, useAppSelector, useAppStore, useFormatter } from '@/state/hooks';
import { selectLines, selectMixOptions, selectMixTotals } from '@/state/selectors';
import { SPACING } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { FieldLabel } from '@/ui/labels';
import { ModalSheet } from '@/ui/ModalSheet';
import { navigateBack } from '@/ui/navigateBack';
import { Notice } from '@/ui/Notice';
import { NumberField } from '@/ui/TextField';
import { useAnnouncement } from '@/ui/useAnnouncement';
import { useSheet } from '@/ui/useSheet';

import { formatLinePosition, useMoveLine } from '../calculator/useMoveLine';
import { useDeleteLine } from '../calculator/useUndoableChange';
import { BalanceBar } from '../mix/BalanceBar';
import { QuantityField } from '../mix/QuantityField';
import { LineContribution } from './LineContribution';
import { useLineForm, type LineForm } from './useLineForm';

function MoistureField({ line, form }: { line: MixLine; form: LineForm }): ReactNode {
  const formatter = useFormatter();
  const { moisturePct } = line.materialSnapshot;
  const defaultText = formatter.formatFieldValue(moisturePct);
  return (
    <NumberField
      label="Water % of this line"
      placeholder={defaultText || 'Not known'}
      value={form.fields.moistureText}
      onChangeText={(moistureText) => form.updateFields({ moistureText })}
      errorMessage={form.moistureError}
      helperText={
        moisturePct === null
          ? 'Left empty, it is counted as dry. Enter a figure if it is damp.'
          : `Usually ${defaultText}%. Change it if you weighed yours soaked or dried.`
      }
    />
  );
}

function LineOrderControls({ lineId }: { lineId: string }): ReactNode {
  const moveLine = useMoveLine(lineId);
  const lines = useAppSelector(selectLines);
  const index = lines.findIndex(({ id }) => id === lineId);
  return (
    <>
      <IconButton
        icon={ArrowUp}
        accessibilityLabel="Move up"
        isDisabled={index <= 0}
        onPress={() => moveLine(-1)}
      />
      <IconButton
        icon={ArrowDown}
        accessibilityLabel="Move down"
        isDisabled={index === lines.length - 1}
        onPress={() => moveLine(1)}
      />
      <AppText variant="small" color="onSurfaceVariant" style={styles.position}>
        {index >= 0 && formatLinePosition(index, lines.length)}
      </AppText>
    </>
  );
}

function LineEditor({ line }: { line: MixLine }): ReactNode {
  const dispatch = useAppDispatch();
  const deleteLine = useDeleteLine();
  const totals = useAppSelector(selectMixTotals);
  const { isMoistureDensityEnabled } = useAppSelector(selectMixOptions);
  const form = useLineForm(line);
  const sheet = useSheet({ hasUnsavedEdits: form.hasEdits });
  const { name, isInert } = line.materialSnapshot;
  const { fields, updateFields, preview, balanceError } = form;
  const formatter = useFormatter();
  const isAmountChanged =
    preview && (preview.line.amount !== line.amount || fields.unit !== line.unit);
  useAnnouncement(balanceError);

  function handleSave(): void {
    if (preview && form.hasEdits) {
      const { id, amount, unit, moisturePctOverride } = preview.line;
      dispatch(lineEdited({ id, amount, unit, moisturePctOverride }));
    }
    sheet.finish();
  }

  function handleDelete(): void {
    sheet.finish(() => {
      navigateBack();
      deleteLine(line.id, name);
    });
  }

  return (
    <ModalSheet
      controller={sheet}
      title={name}

      footer={<Button label="Save" variant="primary" isDisabled={!preview} onPress={handleSave} />}
    >
      <View style={styles.result}>
        <FieldLabel>Whole mix</FieldLabel>
        <BalanceBar name="Resulting ratio" balance={preview?.balance ?? totals} />
      </View>
      <QuantityField
        label="Line amount"
        text={fields.amountText}
        onChangeText={(amountText) => updateFields({ amountText })}
        unit={fields.unit}
        onChangeUnit={(unit) => updateFields({ unit })}
        errorMessage={form.amountError}
        helperText={
          isAmountChanged ? `Was ${formatter.formatAmount(line.amount, line.unit)}` : null
        }
      />
      {isMoistureDensityEnabled && !isInert && <MoistureField line={line} form={form} />}
      <Button label="Balance with this line" icon={Scale} onPress={form.solveAmount} />
      {balanceError && <Notice tone="warning" icon={Info} text={balanceError} />}
      {!isInert && <LineContribution preview={preview} />}
      <View style={styles.tools}>
        <LineOrderControls lineId={line.id} />
        <Button label="Delete" variant="danger" icon={Trash} onPress={handleDelete} />
      </View>
    </ModalSheet>
  );
}

export function LineEditorSheet(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const store = useAppStore();
  // Read once, so the sheet keeps its content while it closes after a deletion.
  const [line] = useState(() =>
    selectLines(store.getState()).find((candidate) => candidate.id === id),
  );
  return line ? <LineEditor line={line} /> : <Redirect href="/" />;
}

const styles = StyleSheet.create({
  result: { gap: 6 },
  tools: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  position: { flex: 1, minWidth: 40 },
});
