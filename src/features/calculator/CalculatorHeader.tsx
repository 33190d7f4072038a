import { router } from 'expo-router';
import Scaling from 'lucide-react-native/icons/scaling';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import { formatMixSize } from '@/lib/lineText';
import { draftCleared } from '@/state/draftSlice';
import { useAppDispatch, useAppSelector, useFormatter } from '@/state/hooks';
import { selectMixTotals } from '@/state/selectors';
import { IconButton } from '@/ui/IconButton';
import { ScreenHeader } from '@/ui/ScreenHeader';

import { useLeaveDraft } from '../recipes/useLeaveDraft';

export function CalculatorHeader(): ReactNode {
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const { measuredLines, totalGrams } = useAppSelector(selectMixTotals);
  const { requestLeave, prompt } = useLeaveDraft('clear', () => dispatch(draftCleared()));
  const hasLines = measuredLines.length > 0;
  return (
    <>
      <ScreenHeader
        overline={
          hasLines ? formatMixSize(measuredLines.length, totalGrams, formatter) : 'Wormwell'
        }
        title="Calculator"
        actions={
          hasLines && (
            <>
              <IconButton
                icon={Scaling}
                accessibilityLabel="Scale the batch"
                onPress={() => router.navigate('/sheets/scale')}
              />
              <IconButton icon={Trash} accessibilityLabel="Clear mix" onPress={requestLeave} />
            </>
          )
        }
      />
      {prompt}
    </>
  );
}
