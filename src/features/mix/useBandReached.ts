import { useEffect, useRef } from 'react';

import type { MixStatus } from '@/lib/schemas';

/** Calls onReached when status changes to "safe", and not when it starts there. */
export function useBandReached(status: MixStatus, onReached: () => void): void {
  const previousStatus = useRef(status);
  useEffect(() => {
    if (status === 'safe' && previousStatus.current !== 'safe') onReached();
    previousStatus.current = status;
  }, [status, onReached]);
}
