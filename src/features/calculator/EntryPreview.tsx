// What the entry would do to the mix, as a sentence and as a gauge marker.
import type { ReactNode } from 'react';

import { getFailureMessage } from '@/lib/result';
import { STATUS_LABELS } from '@/lib/status';
import { useServices } from '@/services/ServicesContext';
import {
  selectEntryAddition,
  selectEntryMaterial,
  selectEntryPreview,
} from '@/state/entrySelectors';
import { useAppSelector, useFormatter } from '@/state/hooks';
import { AppText, Strong } from '@/ui/AppText';
import { ErrorText } from '@/ui/ErrorText';

import { GaugeMarker } from '../mix/RatioGauge';

export function EntryPreviewMarker(): ReactNode {
  const { locale } = useServices();
  const ratio = useAppSelector((state) => selectEntryPreview(state, locale)?.ratio);
  return ratio ? <GaugeMarker ratio={ratio.toNumber()} isPreview /> : null;
}

export function EntryMessage(): ReactNode {
  const { locale } = useServices();
  const formatter = useFormatter();
  const material = useAppSelector(selectEntryMaterial);
  const preview = useAppSelector((state) => selectEntryPreview(state, locale));
  const errorMessage = useAppSelector((state) =>
    getFailureMessage(selectEntryAddition(state, locale)),
  );

  if (errorMessage) return <ErrorText message={errorMessage} />;
  if (!material) return null;
  return (
    <AppText testID="entry-preview" variant="small" color="onSurfaceVariant">
      {material.isInert && 'Adds weight only. The ratio stays the same.'}
      {!material.isInert && !preview && 'Enter an amount to see the new ratio.'}
      {!material.isInert && preview && (
        <>
          Adding this makes <Strong>{formatter.formatRatio(preview.ratio)} : 1</Strong>,{' '}
          {STATUS_LABELS[preview.status].toLowerCase()}
        </>
      )}
    </AppText>
  );
}
