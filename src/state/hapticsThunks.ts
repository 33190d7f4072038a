import type { HapticEvent } from '@/services/types';

import type { AppThunk } from './store';

export function playHapticFeedback(event: HapticEvent): AppThunk {
  return (_dispatch, getState, { haptics }) => {
    if (getState().settings.isHapticsEnabled) haptics.playFeedback(event);
  };
}
