import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import type { MixStatus } from '@/lib/schemas';
import { Icon } from '@/ui/Icon';
import { Mascot } from '@/ui/Mascot';
import { useBecameTrue } from '@/ui/useBecameTrue';

import { STATUS_APPEARANCES } from './statusAppearance';

interface StatusMascotProps {
  status: MixStatus;
  hasAlerts: boolean;
  size: number;
}

/** Hops when the mix reaches the band, unless an alert says that it could still harm worms. */
export function StatusMascot({ status, hasAlerts, size }: StatusMascotProps): ReactNode {
  const progress = useSharedValue(0);
  useBecameTrue(status === 'safe' && !hasAlerts, () =>
    progress.set(
      withSequence(
        withTiming(1, { duration: 320 }),
        withSpring(0, { damping: 9, stiffness: 110, mass: 1 }),
      ),
    ),
  );
  const hopStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -12 * progress.get() }, { rotate: `${-7 * progress.get()}deg` }],
  }));
  const sparkleStyle = useAnimatedStyle(() => ({ opacity: Math.max(0, progress.get()) }));

  return (
    <View>
      <Animated.View style={[styles.sparkles, sparkleStyle]}>
        <Icon source={Sparkles} size={26} color="onAccent" />
      </Animated.View>
      <Animated.View style={hopStyle}>
        <Mascot
          expression={hasAlerts ? 'worried' : STATUS_APPEARANCES[status].expression}
          size={size}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ sparkles: { position: 'absolute', top: '8%', left: '18%' } });
