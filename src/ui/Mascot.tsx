import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { LIGHT_PALETTE, MASCOT_COLORS } from '@/theme/palette';

export type MascotExpression = 'neutral' | 'worried' | 'happy' | 'sleepy';

interface MascotProps {
  expression: MascotExpression;
  size: number;
}

const OUTLINE = LIGHT_PALETTE.onAccent;
const BODY_PATH = 'M15 90 C17 64 41 60 48 80 C55 101 86 104 88 74 L88 40';
const SEGMENT_PATH =
  'M20 70 q5 2 8 7 M41 65 q-3 4 -3 10 M52 79 q-5 2 -8 7 M64 89 q-1 6 1 11 M79 84 q4 3 10 3';
const OPEN_EYES_PATH = 'M80 31 v1.5 M96 31 v1.5';

/** eyes, when set, is drawn with a thick stroke. lines is drawn with a thin one. */
const FACES: Record<MascotExpression, { eyes?: string; lines: string; mouth?: string }> = {
  neutral: { eyes: OPEN_EYES_PATH, lines: 'M82.5 40 q5.5 5 11 0' },
  worried: {
    eyes: OPEN_EYES_PATH,
    lines: 'M75.5 25.5 l7 -3 M100.5 25.5 l-7 -3 M81.5 43 q2.2 -3.4 4.4 -.8 t4.3 0 t4.3 .8',
  },
  happy: {
    lines: 'M76 32 q4 -5.5 8 0 M92 32 q4 -5.5 8 0',
    mouth: 'M81.5 38 h13 a6.5 7 0 0 1 -13 0 z',
  },
  sleepy: { lines: 'M76 31 q4 4 8 0 M92 31 q4 4 8 0 M85 42 h6' },
};

export const Mascot = memo(function Mascot({ expression, size }: MascotProps): ReactNode {
  const face = FACES[expression];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 114 114">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={BODY_PATH} stroke={OUTLINE} strokeWidth={26} />
          <Circle cx={88} cy={33} r={23.5} fill={OUTLINE} />
          <Path d={BODY_PATH} stroke={MASCOT_COLORS.body} strokeWidth={21} />
          <Circle cx={88} cy={33} r={21} fill={MASCOT_COLORS.body} />
          <Path d="M77.5 60 q10.5 3 21 0 v10 q-10.5 3 -21 0 z" fill={MASCOT_COLORS.saddle} />
          <Path d={SEGMENT_PATH} stroke={MASCOT_COLORS.segment} strokeWidth={1.8} />
          <Path d="M74 39.5 h.1 M102 39.5 h.1" stroke={MASCOT_COLORS.cheek} strokeWidth={7} />
          {face.eyes && <Path d={face.eyes} stroke={OUTLINE} strokeWidth={5.6} />}
          {face.mouth && <Path d={face.mouth} fill={OUTLINE} />}
          <Path d={face.lines} stroke={OUTLINE} strokeWidth={2.3} />
        </G>
      </Svg>
    </View>
  );
});
