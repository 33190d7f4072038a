import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, useCallback, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { MixLine } from '@/lib/schemas';
import { createOffsetShadow, createThemedStyles } from '@/theme/createThemedStyles';
import { SHADOW_OFFSET } from '@/theme/tokens';
import { CardSegment } from '@/ui/Card';
import { Icon } from '@/ui/Icon';

import { LineButton } from './LineButton';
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

interface MixLineRowProps {
  line: MixLine;
  dragController: LineDragController;
  isFirst: boolean;
  isLast: boolean;
  isDragged: boolean;
}

export const MixLineRow = memo(function MixLineRow({
  line,
  dragController,
  isFirst,
  isLast,
  isDragged,
}: MixLineRowProps): ReactNode {
  const styles = useStyles();
  const deleteLine = useDeleteLine();
  const lineId = line.id;
  const { name } = line.materialSnapshot;
  const handleDelete = useCallback(() => deleteLine(lineId, name), [deleteLine, lineId, name]);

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
        <LineButton line={line} onDelete={handleDelete} />
      </SwipeToDelete>
    </CardSegment>
  );
});

const useStyles = createThemedStyles((colors) => ({
  handle: { width: 36, alignItems: 'center', justifyContent: 'center' },

  dragged: {
    borderColor: colors.highlightOutline,
    boxShadow: createOffsetShadow(SHADOW_OFFSET.button, colors.shadow),
  },
}));
