import { useContext, type ReactNode } from 'react';
import { StyleSheet, type CellRendererProps } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import type { MixLine } from '@/lib/schemas';

import { getDisplayIndex } from './LineDragController';
import { LineDragContext } from './useLineDrag';

const SHIFT_DURATION_MS = 160;

/** Follows the pointer while its line is dragged, and moves aside for another dragged line. */
export function DraggableCell({
  index,
  onLayout,
  children,
}: CellRendererProps<MixLine>): ReactNode {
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
    <Animated.View
      onLayout={onLayout}
      style={[
        isDragged && styles.dragged,
        { transform: [{ translateY: shift }], transitionProperty: 'transform', transitionDuration },
      ]}
    >
      <Animated.View style={pointerStyle}>{children}</Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ dragged: { zIndex: 1 } });
