import Trash from 'lucide-react-native/icons/trash-2';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { SPACING, SPRING } from '@/theme/tokens';
import { Icon } from '@/ui/Icon';

interface SwipeToDeleteProps {
  gestureTestId: string;
  onDelete: () => void;
  children: ReactNode;
}

const DELETE_DISTANCE = 110;
const EXIT_DISTANCE = 450;
/** The seconds of continued movement that a flick is credited with. */
const FLICK_SECONDS = 0.08;
const RETURN_SPRING = { ...SPRING, overshootClamping: true };

export function SwipeToDelete({
  gestureTestId,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactNode {
  const styles = useStyles();
  const [hasBeenSwiped, setHasBeenSwiped] = useState(false);
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(gestureTestId)
        .activeOffsetX([-14, 14])
        .failOffsetY([-12, 12])
        .onStart(() => scheduleOnRN(setHasBeenSwiped, true))
        .onUpdate(({ translationX }) => offset.set(translationX))
        .onEnd(({ translationX, velocityX }, isCompleted) => {
          const distance = translationX + velocityX * FLICK_SECONDS;
          if (!isCompleted || Math.abs(distance) < DELETE_DISTANCE) {
            offset.set(withSpring(0, RETURN_SPRING));
            return;
          }
          offset.set(
            withTiming(Math.sign(distance) * EXIT_DISTANCE, { duration: 160 }, (isFinished) => {
              if (isFinished) scheduleOnRN(onDelete);
            }),
          );
        }),
    [gestureTestId, offset, onDelete],
  );

  return (
    <View>
      {hasBeenSwiped && (
        <View style={styles.underlay}>
          <Icon source={Trash} color="onError" />
          <Icon source={Trash} color="onError" />
        </View>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={[styles.content, offsetStyle]}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  underlay: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.section,
    backgroundColor: colors.error,
  },
  content: { flexDirection: 'row', backgroundColor: colors.surface },
}));
