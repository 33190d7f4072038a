import { useCallback } from 'react';

import { getLineText } from '@/lib/lineText';
import { getMaterialTag } from '@/lib/materials';
import type { MixOptions } from '@/lib/schemas';
import type { MeasuredLine, MixTotals } from '@/lib/totals';
import { useAppSelector, useFormatter } from '@/state/hooks';
import { selectMaterialsById } from '@/state/selectors';

import type { LineSummaryProps } from './LineSummary';

/** Returns a function, so a virtualized list formats only the lines that it renders. */
export function useLineSummaries(
  { totalGrams }: MixTotals,
  options: MixOptions,
): (measured: MeasuredLine) => LineSummaryProps {
  const formatter = useFormatter();
  const materialsById = useAppSelector(selectMaterialsById);
  return useCallback(
    (measured) => ({
      ...getLineText(measured, totalGrams, options, formatter),
      tag: getMaterialTag(measured.line.materialSnapshot),
      isMaterialDeleted: !materialsById.has(measured.line.materialId),
    }),
    [totalGrams, options, formatter, materialsById],
  );
}
