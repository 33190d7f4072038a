import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, type AccessibilityActionEvent } from 'react-native';

import type { MixLine } from '@/lib/schemas';
import { useAppSelector } from '@/state/hooks';
import { selectMixOptions, selectMixTotals } from '@/state/selectors';

import { describeLine, LineSummary, type LineSummaryProps } from '../mix/LineSummary';
import { useLineSummary } from '../mix/useLineSummary';
import { useMoveLine } from './useMoveLine';

const ACCESSIBILITY_ACTIONS = [
  { name: 'delete', label: 'Delete' },
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface SummaryButtonProps extends LineSummaryProps {
  lineId: string;
  onDelete: () => void;
}

/** Takes the text as primitive props, so it renders again only when that text changes. */
const SummaryButton = memo(function SummaryButton({
  lineId,
  onDelete,
  ...summary
}: SummaryButtonProps): ReactNode {
  const moveLine = useMoveLine(lineId);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'delete') onDelete();
    if (nativeEvent.actionName === 'moveUp') moveLine(-1);
    if (nativeEvent.actionName === 'moveDown') moveLine(1);
  }

  return (
    <Pressable
      testID="mix-line"
      role="button"
      aria-label={describeLine(summary)}
      accessibilityHint="Edits this line"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      onPress={() => router.navigate({ pathname: '/sheets/line', params: { id: lineId } })}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <LineSummary {...summary} />
    </Pressable>
  );
});

/** Selects the totals itself, so a new share does not render the row's gesture handlers again. */
export function LineButton({ line, onDelete }: { line: MixLine; onDelete: () => void }): ReactNode {
  const { totalGrams } = useAppSelector(selectMixTotals);
  const summary = useLineSummary(line, totalGrams, useAppSelector(selectMixOptions));
  return <SummaryButton lineId={line.id} onDelete={onDelete} {...summary} />;
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingRight: 14 },
  pressed: { opacity: 0.6 },
});
