import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { BORDER_WIDTH, SPACING } from '@/theme/tokens';

import { useToastPosition } from './toastPosition';

/** The buttons at the bottom of a Screen, of which it must be a direct child. Toasts stay above it. */
export function ActionBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const windowHeight = useSafeAreaFrame().height;
  const [top, setTop] = useState(windowHeight);
  useToastPosition(windowHeight - top);
  return (
    <View onLayout={({ nativeEvent }) => setTop(nativeEvent.layout.y)} style={styles.bar}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    borderTopWidth: BORDER_WIDTH.thin,
    borderTopColor: colors.outlineVariant,
    paddingTop: 10,
    paddingBottom: 11,
  },
}));
