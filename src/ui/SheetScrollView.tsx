import { createContext, useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { SPACING } from '@/theme/tokens';

/** A field reports its view when it takes the focus, and null when it loses it. */
export const FocusedFieldContext = createContext<(field: View | null) => void>(() => undefined);

/** Keeps the focused field in view while the keyboard shrinks the sheet around it. */
export function SheetScrollView({ children }: { children: ReactNode }): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedField = useRef<View | null>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  const revealField = useCallback((field: View | null) => {
    focusedField.current = field;
    if (!contentRef.current) return;
    field?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const bottomAlignedOffset = top + height + SPACING.section - viewport.current.height;
      const offset = Math.min(top, Math.max(viewport.current.offset, bottomAlignedOffset));
      scrollViewRef.current?.scrollTo({ y: offset, animated: false });
    });
  }, []);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    viewport.current.height = nativeEvent.layout.height;
    revealField(focusedField.current);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (viewport.current.offset = nativeEvent.contentOffset.y)}
      onLayout={handleLayout}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <FocusedFieldContext value={revealField}>{children}</FocusedFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
