import type { ReactNode } from 'react';

import type { MixTotals } from '@/lib/totals';
import { useFormatter } from '@/state/hooks';
import { ListCard } from '@/ui/Card';

import { BalanceBar } from '../mix/BalanceBar';
import { FigureRow } from './FigureRow';

/** Each line's dry matter, carbon and nitrogen, then their sums and the ratio. */
export function WorkedExample({ totals }: { totals: MixTotals }): ReactNode {
  const formatter = useFormatter();
  const rows = [
    ...totals.measuredLines.map(({ line, ...masses }) => ({
      title: `${formatter.formatWeight(masses.grams)} · ${line.materialSnapshot.name}`,
      ...masses,
    })),
    {
      title: 'Together',
      dryGrams: totals.totalDryGrams,
      carbonGrams: totals.totalC,
      nitrogenGrams: totals.totalN,
    },
  ];
  return (
    <>
      <ListCard>
        {rows.map(({ title, dryGrams, carbonGrams, nitrogenGrams }) => (
          <FigureRow
            key={title}
            title={title}
            figures={{
              'Dry matter': formatter.formatElementGrams(dryGrams),
              Carbon: formatter.formatElementGrams(carbonGrams),
              Nitrogen: formatter.formatElementGrams(nitrogenGrams),
            }}
          />
        ))}
      </ListCard>
      <BalanceBar name="Example ratio" balance={totals} />
    </>
  );
}
