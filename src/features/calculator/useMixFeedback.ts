import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { filterAlerts, type Advice } from '@/lib/advice';
import { STATUS_LABELS } from '@/lib/status';
import type { Balance } from '@/lib/totals';
import { playHapticFeedback } from '@/state/hapticsThunks';
import { useAppDispatch, useFormatter } from '@/state/hooks';
import { useBecameTrue } from '@/ui/useBecameTrue';

/** Announces a changed ratio with its alerts, and plays haptic feedback on reaching the band. */
export function useMixFeedback({ ratio, status }: Balance, advice: readonly Advice[]): void {
  const dispatch = useAppDispatch();
  const ratioText = useFormatter().formatRatio(ratio);
  const alertTitles = filterAlerts(advice).map(({ title }) => title);
  const announcement =
    ratio === null
      ? 'No ratio yet'
      : [`Ratio ${ratioText} to 1`, STATUS_LABELS[status], ...alertTitles].join('. ');
  const previousAnnouncement = useRef(announcement);

  useEffect(() => {
    if (announcement === previousAnnouncement.current) return;
    previousAnnouncement.current = announcement;
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  useBecameTrue(status === 'safe', () => dispatch(playHapticFeedback('bandReached')));
}
