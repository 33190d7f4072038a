import { useMemo, type ReactNode } from 'react';

import { canReachTarget } from '@/lib/hint';
import { hintMaterialChanged } from '@/state/entrySlice';
import { useAppSelector } from '@/state/hooks';
import { selectMaterialIndex, selectMixOptions, selectMixTotals } from '@/state/selectors';

import { MaterialBrowserSheet } from '../materials/MaterialBrowserSheet';

/** The picker, limited to materials that can bring the mix to the target. */
export function HintMaterialSheet(): ReactNode {
  const fullIndex = useAppSelector(selectMaterialIndex);
  const { ratio } = useAppSelector(selectMixTotals);
  const { targetRatio } = useAppSelector(selectMixOptions);
  const index = useMemo(
    () => fullIndex.filter(({ material }) => canReachTarget(ratio, material, targetRatio)),
    [fullIndex, ratio, targetRatio],
  );

  const needsBrowns = ratio?.lessThan(targetRatio) === true;

  return (
    <MaterialBrowserSheet
      title="Balance with"
      index={index}
      initialFilter={needsBrowns ? 'bedding' : 'all'}
      createSelectAction={hintMaterialChanged}
      noResultsMessage={`Only materials with a C:N ${needsBrowns ? 'above' : 'below'} ${targetRatio} can balance this mix, and minerals never do.`}
    />
  );
}
