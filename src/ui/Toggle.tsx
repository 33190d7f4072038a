import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { BORDER_WIDTH, RADIUS, SPRING } from '@/theme/tokens';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

/** The graphic of a switch. SwitchRow makes it a control. */
export function Toggle({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, SPRING) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * (TRACK_PADDING + BORDER_WIDTH.outline),
    padding: TRACK_PADDING,
    borderRadius: RADIUS.pill,
    borderWidth: BORDER_WIDTH.outline,
    borderColor: colors.fieldOutline,
    backgroundColor: colors.surfaceVariant,
  },
  trackOn: { borderColor: colors.outline, backgroundColor: colors.statusSafe },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.fieldOutline,
  },
  thumbOn: { backgroundColor: colors.onAccent },
}));
