import type { Decimal } from '@/lib/decimal';
import { getLineText } from '@/lib/lineText';
import { getMaterialTag } from '@/lib/materials';
import type { MixLine, MixOptions } from '@/lib/schemas';
import { measureLine } from '@/lib/totals';
import { useAppSelector, useFormatter } from '@/state/hooks';
import { selectMaterial } from '@/state/selectors';

import type { LineSummaryProps } from './LineSummary';

export function useLineSummary(
  line: MixLine,
  totalGrams: Decimal,
  options: MixOptions,
): LineSummaryProps {
  const formatter = useFormatter();
  const isMaterialDeleted = useAppSelector((state) => !selectMaterial(state, line.materialId));
  return {
    ...getLineText(measureLine(line, options), totalGrams, options, formatter),
    tag: getMaterialTag(line.materialSnapshot),
    isMaterialDeleted,
  };
}
