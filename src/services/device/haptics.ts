import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticEvent, Haptics } from '../types';

/** These need no VIBRATE permission, and exist on every supported Android version. */
const ANDROID_EFFECTS: Record<HapticEvent, AndroidHaptics> = {
  add: AndroidHaptics.Virtual_Key,
  delete: AndroidHaptics.Context_Click,
  dragStart: AndroidHaptics.Clock_Tick,
  bandReached: AndroidHaptics.Long_Press,
};

const IOS_EFFECTS: Record<HapticEvent, () => Promise<void>> = {
  add: () => impactAsync(ImpactFeedbackStyle.Light),
  delete: () => impactAsync(ImpactFeedbackStyle.Medium),
  dragStart: () => selectionAsync(),
  bandReached: () => notificationAsync(NotificationFeedbackType.Success),
};

async function playEffect(event: HapticEvent): Promise<void> {
  if (Platform.OS === 'android') await performAndroidHapticsAsync(ANDROID_EFFECTS[event]);
  else await IOS_EFFECTS[event]();
}

export const deviceHaptics: Haptics = {
  // A phone without the effect loses nothing else, so the failure is ignored.
  playFeedback: (event) => void playEffect(event).catch(() => undefined),
};
