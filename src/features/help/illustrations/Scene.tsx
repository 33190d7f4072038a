// The frame that every guide illustration is drawn in. Coordinates are in viewBox units.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { LIGHT_PALETTE, MASCOT_COLORS } from '@/theme/palette';
import { BORDER_WIDTH } from '@/theme/tokens';
import { Mascot, type MascotExpression } from '@/ui/Mascot';

/** The same in both themes, because a scene always lies on an accent fill. */
export const SCENE_COLORS = {
  outline: LIGHT_PALETTE.onAccent,
  cream: LIGHT_PALETTE.onAccentInverse,
  grey: LIGHT_PALETTE.tagNeutral,
  yellow: LIGHT_PALETTE.highlight,
  red: MASCOT_COLORS.cheek,
  green: LIGHT_PALETTE.gaugeTooGreen,
  lightGreen: LIGHT_PALETTE.statusTooGreen,
  teal: LIGHT_PALETTE.gaugeSafe,
  lightTeal: LIGHT_PALETTE.statusSafe,
  brown: LIGHT_PALETTE.gaugeTooBrown,
  lightBrown: LIGHT_PALETTE.statusTooBrown,
  darkBrown: LIGHT_PALETTE.onSurfaceVariant,
};

const VIEW_BOX = { width: 240, height: 160 };

export interface IllustrationProps {
  /** In points. The height follows from the viewBox. */
  width: number;
}

interface SceneProps extends IllustrationProps {
  mascot: {
    x: number;
    y: number;
    size: number;
    expression: MascotExpression;
    isMirrored?: boolean;
  };
  /** Drawn behind the mascot. */
  children: ReactNode;
  /** Drawn in front of the mascot. */
  foreground?: ReactNode;
}

function Layer({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
        <G
          fill="none"
          stroke={SCENE_COLORS.outline}
          strokeWidth={BORDER_WIDTH.outline}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {children}
        </G>
      </Svg>
    </View>
  );
}

/** Decorative: the text beside it says the same. */
export function Scene({ width, mascot, children, foreground }: SceneProps): ReactNode {
  const scale = width / VIEW_BOX.width;
  const mascotPosition = { left: mascot.x * scale, top: mascot.y * scale };
  return (
    <View aria-hidden style={[styles.scene, { width, height: VIEW_BOX.height * scale }]}>
      <Layer>
        <Path
          d="M68.6 148 a80 80 0 1 1 102.8 0 z"
          fill={SCENE_COLORS.cream}
          stroke="none"
          opacity={0.55}
        />
        <Path d="M16 148 H224 M6 148 h3 M231 148 h3" />
        {children}
      </Layer>
      <View style={[styles.mascot, mascotPosition, mascot.isMirrored && styles.mirrored]}>
        <Mascot expression={mascot.expression} size={mascot.size * scale} />
      </View>
      {foreground && <Layer>{foreground}</Layer>}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { alignSelf: 'center' },
  mascot: { position: 'absolute' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
