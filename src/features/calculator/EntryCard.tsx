// Each control selects its own state, so a keystroke renders only the amount and the preview.
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { submitEntry } from '@/state/draftThunks';
import { selectEntryAddition, selectEntryUnit } from '@/state/entrySelectors';
import { unitChosen } from '@/state/entrySlice';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { SPACING } from '@/theme/tokens';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useColumnStyle } from '@/ui/useColumnStyle';
import { useIsNarrow } from '@/ui/useIsNarrow';

import { UnitSelect } from '../mix/UnitSelect';
import { AmountField } from './AmountField';
import { EntryMessage } from './EntryPreview';
import { GuidedHighlight } from './GuidedHighlight';
import { MaterialSelect } from './MaterialSelect';

const MIN_AMOUNT_WIDTH = 72;

function AddButton(): ReactNode {
  const dispatch = useAppDispatch();
  const { locale } = useServices();
  const canAdd = useAppSelector((state) => selectEntryAddition(state, locale)?.isOk === true);

  const isNarrow = useIsNarrow();
  const isGuideEnabled = useAppSelector((state) => state.settings.guideEnabled);

  function handlePress(): void {
    Keyboard.dismiss();
    dispatch(submitEntry());
  }

  return (
    <Button
      label="Add"
      variant="primary"
      icon={isNarrow ? undefined : Plus}
      isDisabled={!canAdd}
      onPress={handlePress}
      style={isGuideEnabled && styles.highlightedButton}
    />
  );
}

export const EntryCard = memo(function EntryCard(): ReactNode {
  const dispatch = useAppDispatch();
  const unit = useAppSelector(selectEntryUnit);
  const amountStyle = useColumnStyle(MIN_AMOUNT_WIDTH);
  return (
    <Card style={styles.card}>
      <GuidedHighlight step="selectMaterial">
        <MaterialSelect />
      </GuidedHighlight>
      <View style={styles.row}>
        <GuidedHighlight step="enterAmount" style={amountStyle}>
          <AmountField />
        </GuidedHighlight>
        <UnitSelect value={unit} onChange={(chosenUnit) => dispatch(unitChosen(chosenUnit))} />
        <GuidedHighlight step="add">
          <AddButton />
        </GuidedHighlight>
      </View>
      <EntryMessage />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10, padding: SPACING.gap },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },

  // The highlight takes the place of the shadow.
  highlightedButton: { boxShadow: 'none' },
});
