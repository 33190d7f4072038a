import { router } from 'expo-router';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, useCallback, useMemo, type ReactNode } from 'react';
import { Pressable, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { moveLineBy } from '@/state/draftThunks';
import { useAppDispatch } from '@/state/hooks';
import { createOffsetShadow, createThemedStyles } from '@/theme/createThemedStyles';
import { SHADOW_OFFSET } from '@/theme/tokens';
import { CardSegment } from '@/ui/Card';
import { Icon } from '@/ui/Icon';

import { describeLine, LineSummary, type LineSummaryProps } from '../mix/LineSummary';
import type { LineDragController } from './LineDragController';
import { SwipeToDelete } from './SwipeToDelete';
import { useDeleteLine } from './useUndoableChange';

interface DragHandleProps {
  lineId: string;
  name: string;
  dragController: LineDragController;
}

const DragHandle = memo(function DragHandle({
  lineId,
  name,
  dragController,
}: DragHandleProps): ReactNode {
  const styles = useStyles();
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(`drag-${name}`)
        .runOnJS(true)
        .minDistance(2)
        .hitSlop({ right: 12 })
        .onStart((pointer) => dragController.startDrag(lineId, pointer))
        .onUpdate((pointer) => dragController.updateDrag(pointer))
        .onEnd((_pointer, isCompleted) => dragController.endDrag(isCompleted)),
    [lineId, name, dragController],
  );
  return (
    <GestureDetector gesture={gesture}>
      <View testID="drag-handle" collapsable={false} style={styles.handle}>
        <Icon source={GripVertical} size={18} color="onSurfaceVariant" />
      </View>
    </GestureDetector>
  );
});

interface MixLineRowProps extends LineSummaryProps, DragHandleProps {
  isFirst: boolean;
  isLast: boolean;
  isDragged: boolean;
}

const ACCESSIBILITY_ACTIONS = [
  { name: 'delete', label: 'Delete' },
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

/** Takes primitive props, so a row renders again only when its own text changes. */
export const MixLineRow = memo(function MixLineRow({
  lineId,
  dragController,
  isFirst,
  isLast,
  isDragged,
  ...summary
}: MixLineRowProps): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const deleteLine = useDeleteLine();
  const { name } = summary;
  const handleDelete = useCallback(() => deleteLine(lineId, name), [deleteLine, lineId, name]);

  function handleAccessibilityAction({
    nativeEvent: { actionName },
  }: AccessibilityActionEvent): void {
    if (actionName === 'delete') handleDelete();
    if (actionName === 'moveUp') dispatch(moveLineBy(lineId, -1));
    if (actionName === 'moveDown') dispatch(moveLineBy(lineId, 1));
  }

  return (
    <CardSegment
      isFirst={isFirst || isDragged}
      isLast={isLast || isDragged}
      onLayout={({ nativeEvent }) =>
        dragController.recordRowHeight(lineId, nativeEvent.layout.height)
      }
      style={isDragged && styles.dragged}
    >
      <SwipeToDelete gestureTestId={`swipe-${name}`} onDelete={handleDelete}>
        <DragHandle lineId={lineId} name={name} dragController={dragController} />
        <Pressable
          testID="mix-line"
          role="button"
          aria-label={describeLine(summary)}
          accessibilityHint="Edits this line"
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          onPress={() => router.navigate({ pathname: '/sheets/line', params: { id: lineId } })}
          style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
        >
          <LineSummary {...summary} />
        </Pressable>
      </SwipeToDelete>
    </CardSegment>
  );
});

const useStyles = createThemedStyles((colors) => ({
  handle: { width: 36, alignItems: 'center', justifyContent: 'center' },
  summary: { flex: 1, paddingRight: 14 },
  pressed: { opacity: 0.6 },
  dragged: {
    borderColor: colors.highlightOutline,
    boxShadow: createOffsetShadow(SHADOW_OFFSET.button, colors.shadow),
  },
}));
