import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { SPACING } from '@/theme/tokens';

import { useToastPosition } from './toastPosition';

/** The buttons at the bottom of a Screen, of which it must be a direct child. Toasts stay above it. */
export function ActionBar({ children }: { children: ReactNode }): ReactNode {
  const windowHeight = useSafeAreaFrame().height;
  const [top, setTop] = useState(windowHeight);
  useToastPosition(windowHeight - top);
  return (
    <View onLayout={({ nativeEvent }) => setTop(nativeEvent.layout.y)} style={styles.bar}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
    paddingBottom: 11,
  },
});
