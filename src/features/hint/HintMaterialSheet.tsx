import { useCallback, useMemo, type ReactNode } from 'react';

import { canReachTarget } from '@/lib/hint';
import { hintMaterialChanged } from '@/state/entrySlice';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectMaterialIndex, selectMixOptions, selectMixTotals } from '@/state/selectors';
import { ModalSheet } from '@/ui/ModalSheet';
import { useSheet } from '@/ui/useSheet';

import { MaterialBrowser } from '../materials/MaterialBrowser';

/** The picker, limited to materials that can bring the mix to the target. */
export function HintMaterialSheet(): ReactNode {
  const dispatch = useAppDispatch();
  const sheet = useSheet();
  const { finish } = sheet;
  const fullIndex = useAppSelector(selectMaterialIndex);
  const { ratio } = useAppSelector(selectMixTotals);
  const { targetRatio } = useAppSelector(selectMixOptions);
  const index = useMemo(
    () => fullIndex.filter(({ material }) => canReachTarget(ratio, material, targetRatio)),
    [fullIndex, ratio, targetRatio],
  );
  const handleSelect = useCallback(
    (materialId: string) => {
      dispatch(hintMaterialChanged(materialId));
      finish();
    },
    [dispatch, finish],
  );

  return (
    <ModalSheet controller={sheet} title="Balance with" layout="list">
      <MaterialBrowser
        index={index}
        onSelect={handleSelect}
        noResultsMessage={`Only materials with a C:N ${ratio?.lessThan(targetRatio) ? 'above' : 'below'} ${targetRatio} can balance this mix, and minerals never do.`}
      />
    </ModalSheet>
  );
}
