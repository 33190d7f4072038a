import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { useServices } from '@/services/ServicesContext';
import { selectGuideStep, type GuideStep } from '@/state/entrySelectors';
import { useAppSelector } from '@/state/hooks';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { BORDER_WIDTH, RADIUS } from '@/theme/tokens';

function Glow({ step }: { step: GuideStep }): ReactNode {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const isPulsing = useIsFocused() && !isMotionReduced;
  return (
    <View testID={`highlight-${step}`} style={[styles.overlay, styles.ring]}>
      <Animated.View style={[styles.overlay, styles.halo, isPulsing && animations.pulse]} />
    </View>
  );
}

interface GuidedHighlightProps {
  /** The highlight glows around children while this is the entry's current step. */
  step: GuideStep;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function GuidedHighlight({ step, style, children }: GuidedHighlightProps): ReactNode {
  const { locale } = useServices();
  const isActive = useAppSelector((state) => selectGuideStep(state, locale) === step);
  return (
    <View style={style}>
      {children}
      {isActive && <Glow step={step} />}
    </View>
  );
}

const animations = css.create({
  pulse: {
    animationName: { from: { opacity: 1 }, to: { opacity: 0.3 } },
    animationDuration: 1300,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  },
});

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    borderRadius: RADIUS.control,
    pointerEvents: 'none',
  },
  ring: {
    borderWidth: BORDER_WIDTH.outline,
    borderColor: colors.highlightOutline,
    boxShadow: `0px 0px 0px 3px ${colors.highlight}`,
  },
  halo: { boxShadow: `0px 0px 13px 5px ${colors.highlight}` },
}));
