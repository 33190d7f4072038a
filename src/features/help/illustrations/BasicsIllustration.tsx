import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Scene, SCENE_COLORS, type IllustrationProps } from './Scene';
import { GrassTuft, Leaf, Shape, Sparkle } from './shapes';

function CarbonBlock({ x, y, angle }: { x: number; y: number; angle?: number }): ReactNode {
  return (
    <Shape x={x} y={y} angle={angle}>
      <Rect x={-12} y={-12} width={24} height={24} rx={5} fill={SCENE_COLORS.lightBrown} />
      <Path d="M4.5 -4 a6 6 0 1 0 0 8" fill="none" strokeWidth={2.8} />
    </Shape>
  );
}

/** The worm balances many parts of carbon against one of nitrogen. */
export function BasicsIllustration({ width }: IllustrationProps): ReactNode {
  return (
    <Scene width={width} mascot={{ x: 46, y: 57.5, size: 96, expression: 'neutral' }}>
      <Rect x={20} y={58} width={200} height={8} rx={4} fill={SCENE_COLORS.yellow} />
      <CarbonBlock x={40} y={46} />
      <CarbonBlock x={64} y={46} />
      <CarbonBlock x={88} y={46} />
      <CarbonBlock x={52} y={22} />
      <CarbonBlock x={76} y={22} />
      <Leaf x={191} y={30} angle={42} scale={0.7} />
      <Circle cx={188} cy={43} r={15} fill={SCENE_COLORS.lightGreen} />
      <Path d="M183 49 v-12 l10 12 v-12" strokeWidth={2.8} />
      <Path d="M136 34 h.1 M136 47 h.1" strokeWidth={6} />
      <CarbonBlock x={166} y={136} />
      <CarbonBlock x={194} y={133} angle={-18} />
      <GrassTuft x={30} y={148} />
      <Sparkle x={166} y={96} scale={0.85} />
    </Scene>
  );
}
