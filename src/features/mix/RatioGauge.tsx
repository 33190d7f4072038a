import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';

import { GAUGE_RANGE, getGaugeFraction, getSafeBand } from '@/lib/status';
import { createThemedStyles } from '@/theme/createThemedStyles';
import type { ColorName } from '@/theme/palette';
import { BORDER_WIDTH, RADIUS, SPRING } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';
import { Icon } from '@/ui/Icon';

const MARKER_SIZE = 24;
const TRACK_HEIGHT = 16;
const TICK_LABEL_WIDTH = 30;

function getLeftOffset(ratio: number): DimensionValue {
  return `${getGaugeFraction(ratio) * 100}%`;
}

interface GaugeMarkerProps {
  ratio: number;
  /** Draws the dashed marker of an entry that has not been added. */
  isPreview?: boolean;
}

/** Stops at the ends of the gauge, where an arrow shows that ratio lies beyond. */
export function GaugeMarker({ ratio, isPreview = false }: GaugeMarkerProps): ReactNode {
  const styles = useStyles();
  const pct = getGaugeFraction(ratio) * 100;
  const animatedPct = useDerivedValue(() => withSpring(pct, SPRING));
  // The container is as wide as the track, so a percentage moves the marker without a layout pass.
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${animatedPct.get() - 100}%` }],
  }));
  return (
    <Animated.View
      testID={isPreview ? 'gauge-preview-marker' : 'gauge-marker'}
      style={[styles.markerContainer, positionStyle]}
    >
      <View style={[styles.marker, isPreview && styles.previewMarker]}>
        {ratio < GAUGE_RANGE.min && <Icon source={ChevronLeft} size={15} color="onAccent" />}
        {ratio > GAUGE_RANGE.max && <Icon source={ChevronRight} size={15} color="onAccent" />}
      </View>
    </Animated.View>
  );
}

interface RatioGaugeProps {
  ratio: number | null;
  targetRatio: number;
  labelColor?: ColorName;
  /** Extra markers, drawn below the ratio's. */
  children?: ReactNode;
}

export function RatioGauge({
  ratio,
  targetRatio,
  labelColor = 'onAccent',
  children,
}: RatioGaugeProps): ReactNode {
  const styles = useStyles();
  const band = getSafeBand(targetRatio);
  const isBeyondGauge = ratio !== null && (ratio < GAUGE_RANGE.min || ratio > GAUGE_RANGE.max);
  const description = `Gauge from ${GAUGE_RANGE.min} to ${GAUGE_RANGE.max}. Worm-safe from ${band.min} to ${band.max}, target ${targetRatio}.`;
  const labelProps = {
    variant: 'numberSmall',
    color: labelColor,
    maxFontSizeMultiplier: 1.2,
  } as const;
  return (
    <View
      accessible
      role="img"
      aria-label={isBeyondGauge ? `${description} The mix is off the scale.` : description}
    >
      <View style={styles.trackArea}>
        <View style={styles.track}>
          <View style={[styles.band, { left: getLeftOffset(band.min) }]} />
          <View style={[styles.brownZone, { left: getLeftOffset(band.max) }]} />
          <View style={styles.trackOutline} />
        </View>
        <View style={[styles.targetMark, { left: getLeftOffset(targetRatio) }]} />
        {children}
        {ratio !== null && <GaugeMarker ratio={ratio} />}
      </View>
      <View style={styles.labels}>
        <AppText {...labelProps}>{GAUGE_RANGE.min}</AppText>
        {[band.min, targetRatio, band.max].map((value) => (
          <AppText
            key={value}
            {...labelProps}
            style={[styles.tickLabel, { left: getLeftOffset(value) }]}
          >
            {value}
          </AppText>
        ))}
        <AppText {...labelProps}>{GAUGE_RANGE.max}</AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => {
  const zone = {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    borderLeftWidth: BORDER_WIDTH.outline,
    borderColor: colors.onAccent,
  } as const;
  return {
    trackArea: { height: MARKER_SIZE, justifyContent: 'center' },
    track: {
      height: TRACK_HEIGHT,
      overflow: 'hidden',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.gaugeTooGreen,
    },
    band: { ...zone, backgroundColor: colors.gaugeSafe },
    brownZone: { ...zone, backgroundColor: colors.gaugeTooBrown },
    trackOutline: {
      ...zone,
      left: 0,
      borderWidth: BORDER_WIDTH.outline,
      borderRadius: RADIUS.pill,
    },
    targetMark: {
      position: 'absolute',
      width: 3,
      height: MARKER_SIZE,
      marginLeft: -1.5,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.onAccent,
    },
    markerContainer: { position: 'absolute', left: 0, right: 0, alignItems: 'flex-end' },
    marker: {
      width: MARKER_SIZE,
      height: MARKER_SIZE,
      marginRight: -MARKER_SIZE / 2,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      borderWidth: 3,
      borderColor: colors.onAccent,
      backgroundColor: colors.onAccentInverse,
    },
    previewMarker: { borderStyle: 'dashed', borderWidth: BORDER_WIDTH.outline, opacity: 0.8 },
    labels: { flexDirection: 'row', justifyContent: 'space-between' },
    tickLabel: {
      position: 'absolute',
      width: TICK_LABEL_WIDTH,
      marginLeft: -TICK_LABEL_WIDTH / 2,
      textAlign: 'center',
    },
  };
});
