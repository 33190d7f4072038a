import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { SPACING } from '@/theme/tokens';

/** Fills the window with the background colour and keeps children below the status bar. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.screen, { paddingTop: insets.top }]}>{children}</View>;
}

/** Keeps the message below a focused field above the keyboard. */
export const FOCUSED_FIELD_OFFSET = 64;

interface ScreenScrollViewProps {
  children: ReactNode;
  /** Set on a screen that has no tab bar or action bar between it and the home indicator. */
  hasBottomInset?: boolean;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

export function ScreenScrollView({
  children,
  hasBottomInset = false,
  ref,
}: ScreenScrollViewProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = SPACING.section + (hasBottomInset ? insets.bottom : 0);
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_OFFSET}
      ref={ref}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter },
}));
