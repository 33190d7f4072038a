import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';

import { useAppSelector } from '@/state/hooks';
import { selectIsDraftUnsaved, selectMixTotals } from '@/state/selectors';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { useIsNarrow } from '@/ui/useIsNarrow';

const HINT_LABELS = {
  empty: 'Hint',
  safe: 'Hint',
  tooGreen: 'Hint: add browns',
  tooBrown: 'Hint: add greens',
};

export function CalculatorActions(): ReactNode {
  const status = useAppSelector((state) => selectMixTotals(state).status);
  const isUnsaved = useAppSelector(selectIsDraftUnsaved);
  const isNarrow = useIsNarrow();
  const isSafe = status === 'safe';
  return (
    <ButtonRow>
      <Button
        label={HINT_LABELS[status]}
        icon={isNarrow ? undefined : Lightbulb}
        variant={isSafe ? 'secondary' : 'primary'}
        onPress={() => router.navigate('/sheets/hint')}
      />
      <Button
        label="Save recipe"
        icon={isNarrow ? undefined : Bookmark}
        variant={isSafe && isUnsaved ? 'primary' : 'secondary'}
        onPress={() => router.navigate('/sheets/save-recipe')}
      />
    </ButtonRow>
  );
}
