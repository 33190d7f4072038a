import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { filterAlerts, getMixAdvice } from '@/lib/advice';
import {
  createHint,
  createHintCandidate,
  getHintDirection,
  suggestHints,
  type HintDirection,
} from '@/lib/hint';
import type { LineAddition } from '@/lib/mixLines';
import type { Balance, MixTotals } from '@/lib/totals';
import { addHintToMix } from '@/state/draftThunks';
import { hintMaterialChanged } from '@/state/entrySlice';
import { useAppDispatch, useAppSelector, useFormatter } from '@/state/hooks';
import {
  selectMaterial,
  selectMixOptions,
  selectMixTotals,
  selectRecentMaterials,
} from '@/state/selectors';
import { SPACING } from '@/theme/tokens';
import { AppText, Strong } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Mascot } from '@/ui/Mascot';
import { ModalSheet } from '@/ui/ModalSheet';
import { navigateBack } from '@/ui/navigateBack';
import { Notice } from '@/ui/Notice';
import { useSheet } from '@/ui/useSheet';

import { FEEDING_LIMIT } from '../help/sharedFacts';
import { ADVICE_ICONS } from '../mix/adviceIcons';
import { HintCard } from './HintCard';

const GREENS_ADVICE = `A brown mix is slow but harmless, and normal for new bedding. ${FEEDING_LIMIT}, so spread the amount over several feeds.`;

function getTitle({ status }: Balance, direction: HintDirection | null): string {
  if (status === 'empty') return 'Add bedding or food';
  return status === 'safe' ? 'Already worm-safe' : `Add ${direction}`;
}

function NothingToAdd({ isSafe, hasAlert }: { isSafe: boolean; hasAlert: boolean }): ReactNode {
  return (
    <View style={styles.nothingToAdd}>
      <Mascot expression={isSafe && !hasAlert ? 'happy' : 'neutral'} size={104} />
      <AppText color="onSurfaceVariant" isCentered>
        {isSafe
          ? 'The ratio is right on target.'
          : 'Sand, lime and rock dust hold no carbon or nitrogen that a bin can use, so there is no ratio to balance yet.'}
      </AppText>
    </View>
  );
}

export function HintSheet(): ReactNode {
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const options = useAppSelector(selectMixOptions);
  const recentMaterials = useAppSelector(selectRecentMaterials);
  const chosenMaterial = useAppSelector((state) =>
    selectMaterial(state, state.entry.hintMaterialId),
  );
  const currentTotals = useAppSelector(selectMixTotals);
  // Set by Add, so the sheet keeps its content while it closes.
  const [closingTotals, setClosingTotals] = useState<MixTotals | null>(null);
  const totals = closingTotals ?? currentTotals;
  const sheet = useSheet();

  useEffect(
    () =>
      function clearChosenMaterial() {
        dispatch(hintMaterialChanged(null));
      },
    [dispatch],
  );

  const direction = getHintDirection(totals.ratio, options.targetRatio);
  const chosenHint =
    chosenMaterial && createHint(totals, createHintCandidate(chosenMaterial), options);
  const suggestions = suggestHints(totals, recentMaterials, options).filter(
    ({ materialId }) => materialId !== chosenHint?.materialId,
  );
  const hints = chosenHint ? [chosenHint, ...suggestions] : suggestions;
  const isSafe = totals.status === 'safe';

  const alerts = filterAlerts(getMixAdvice(totals, options, formatter));
  const [firstAlert] = alerts;
  const alertNotice = firstAlert && (
    <Notice
      tone="warning"
      icon={ADVICE_ICONS[firstAlert.topic]}
      title={firstAlert.title}
      text={firstAlert.text}
    />
  );

  function handleAdd(addition: LineAddition): void {
    sheet.submit(
      () => dispatch(addHintToMix(addition)),
      () => {
        setClosingTotals(totals);
        navigateBack();
      },
    );
  }

  if (direction === null) {
    return (
      <ModalSheet
        controller={sheet}
        title={getTitle(totals, direction)}
        footer={<Button label="Back to the mix" onPress={sheet.requestClose} />}
      >
        <NothingToAdd isSafe={isSafe} hasAlert={firstAlert !== undefined} />
        {alertNotice}
      </ModalSheet>
    );
  }

  return (
    <ModalSheet
      controller={sheet}
      title={getTitle(totals, direction)}
      footer={
        <Button
          label="Choose another material"
          icon={Search}
          onPress={() => router.navigate('/sheets/hint-material')}
        />
      }
    >
      {direction === 'greens' && <Notice tone="info" icon={Hourglass} text={GREENS_ADVICE} />}
      {isSafe && alertNotice}
      {hints.some(({ roundedAmount }) => roundedAmount.isOk) && (
        <AppText color="onSurfaceVariant">
          {isSafe ? 'To fine-tune it, any' : 'Any'} one of these brings the mix from{' '}
          <Strong>{formatter.formatRatio(totals.ratio)}</Strong> to{' '}
          <Strong>{options.targetRatio}</Strong>.
        </AppText>
      )}
      {hints.map((hint, index) => (
        <HintCard
          key={hint.materialId}
          hint={hint}
          totals={totals}
          currentAlerts={alerts}
          isPrimary={index === 0}
          onAdd={handleAdd}
        />
      ))}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  nothingToAdd: { alignItems: 'center', gap: SPACING.gap, paddingHorizontal: SPACING.section },
});
