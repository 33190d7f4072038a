import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Scene, SCENE_COLORS, type IllustrationProps } from './Scene';
import { Leaf, OakLeaf, Shape, WaterDrop } from './shapes';

function WateringCan(): ReactNode {
  return (
    <Shape x={46} y={40} angle={24} fill={SCENE_COLORS.yellow}>
      <Path d="M-16 -13 c-25 -4 -25 30 0 26 v-6 c-16 3 -16 -17 0 -14 z" />
      <Path d="M16 3 L41 -17 l4 5 L16 15 z" />
      <Path d="M39 -18 l6 -11 l12 15 l-12 3 z" fill={SCENE_COLORS.cream} />
      <Rect x={-18} y={-19} width={36} height={39} rx={5} />
      <Path d="M-18 -10 h36 v8 h-36 z" fill={SCENE_COLORS.cream} />
    </Shape>
  );
}

/** A kitchen scale whose dial has the zones of the ratio gauge. */
function KitchenScale(): ReactNode {
  return (
    <>
      <Rect x={85} y={98} width={14} height={10} fill={SCENE_COLORS.grey} />
      <Path d="M54 88 h76 q-3 12 -16 12 h-44 q-13 0 -16 -12 z" fill={SCENE_COLORS.cream} />
      <Path d="M56 148 l5 -33 q1 -9 10 -9 h42 q9 0 10 9 l5 33 z" fill={SCENE_COLORS.cream} />
      <Path d="M92 139 H66 a26 26 0 0 1 14 -23 z" fill={SCENE_COLORS.green} />
      <Path d="M92 139 h26 a26 26 0 0 0 -14 -23 z" fill={SCENE_COLORS.brown} />
      <Path d="M92 139 L80 116 a26 26 0 0 1 24 0 z" fill={SCENE_COLORS.teal} />
      <Path d="M92 139 V119" strokeWidth={3} />
      <Circle cx={92} cy={139} r={4.5} fill={SCENE_COLORS.cream} />
    </>
  );
}

export function AdjustingIllustration({ width }: IllustrationProps): ReactNode {
  return (
    <Scene
      width={width}
      mascot={{ x: 136, y: 57.5, size: 96, expression: 'neutral', isMirrored: true }}
    >
      <WateringCan />
      <WaterDrop x={105} y={56} angle={-12} scale={0.8} fill={SCENE_COLORS.cream} />
      <WaterDrop x={116} y={42} angle={-36} scale={0.8} fill={SCENE_COLORS.cream} />
      <WaterDrop x={124} y={58} angle={-20} scale={0.8} fill={SCENE_COLORS.cream} />
      <Leaf x={110} y={93} angle={38} scale={0.8} />
      <OakLeaf x={76} y={94} angle={-42} scale={0.85} fill={SCENE_COLORS.brown} />
      <Path
        d="M70 88 q1 -10 11 -10 q6 -10 16 -5 q11 -1 12 7 q7 2 7 8 z"
        fill={SCENE_COLORS.lightBrown}
      />
      <Path d="M82 84 l5 -2 M96 79 l4 3" />
      <KitchenScale />
      <Shape x={186} y={34} angle={14}>
        <Path
          d="M-6 13 c0 -6 -7 -7 -7 -15 a13 13 0 0 1 26 0 c0 8 -7 9 -7 15 z"
          fill={SCENE_COLORS.yellow}
        />
        <Path d="M-6 13 h12 v4 q0 4 -4 4 h-4 q-4 0 -4 -4 z" fill={SCENE_COLORS.cream} />
        <Path d="M0 13 V3 l-4 -4 m4 4 l4 -4 M0 -21 v-4 M-15 -15 l-3 -3 M15 -15 l3 -3" fill="none" />
      </Shape>
      <OakLeaf x={44} y={144} angle={-58} scale={0.75} fill={SCENE_COLORS.lightBrown} />
    </Scene>
  );
}
