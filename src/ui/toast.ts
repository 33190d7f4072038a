import { AccessibilityInfo } from 'react-native';
import { Toast } from 'toastify-react-native';

export interface ToastContent {
  message: string;
  tone?: 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

let latestContent: ToastContent | null = null;

/** Replaces any visible toast. Returns a function that hides this toast and no later one. */
export function showToast(content: ToastContent): () => void {
  const needsAttention = content.action !== undefined || content.tone === 'error';
  latestContent = content;
  Toast.show({
    type: 'default',
    props: content,
    useModal: false,
    visibilityTime: needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(content.message);
  return function hideToast() {
    if (latestContent === content) Toast.hide();
  };
}
