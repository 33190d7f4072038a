import { useContext, type ReactNode } from 'react';
import { StyleSheet, View, type CellRendererProps } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import type { MeasuredLine } from '@/lib/totals';

import { getDisplayIndex } from './LineDragController';
import { LineDragContext } from './useLineDrag';

const SHIFT_DURATION_MS = 160;

/** Follows the pointer while its line is dragged, and moves aside for another dragged line. */
export function DraggableCell({
  index,
  onLayout,
  children,
}: CellRendererProps<MeasuredLine>): ReactNode {
  const { drag = null, rowOffset } = useContext(LineDragContext) ?? {};
  const isMotionReduced = useReducedMotion();
  const isDragged = drag?.fromIndex === index;
  const shift = drag && !isDragged ? (getDisplayIndex(index, drag) - index) * drag.rowHeight : 0;
  const pointerStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: isDragged ? (rowOffset?.get() ?? 0) : 0 }],
  }));
  // A drop reorders the rows in the same commit that resets shift, so that reset is not animated.
  const transitionDuration = drag && !isMotionReduced ? SHIFT_DURATION_MS : 0;

  return (
    <View onLayout={onLayout} style={isDragged && styles.dragged}>
      <Animated.View
        style={{
          transform: [{ translateY: shift }],
          transitionProperty: 'transform',
          transitionDuration,
        }}
      >
        <Animated.View style={pointerStyle}>{children}</Animated.View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ dragged: { zIndex: 1 } });
