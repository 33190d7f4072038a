import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Scene, SCENE_COLORS, type IllustrationProps } from './Scene';
import { Leaf, Shape, Sparkle } from './shapes';

function MelonRind(): ReactNode {
  return (
    <Shape x={101} y={72} angle={-38}>
      <Path d="M-28 0 a28 28 0 0 0 56 0 z" fill={SCENE_COLORS.green} stroke="none" />
      <Path d="M-23 0 a23 23 0 0 0 46 0 z" fill={SCENE_COLORS.cream} stroke="none" />
      <Path d="M-19 0 a19 19 0 0 0 38 0 z" fill={SCENE_COLORS.red} stroke="none" />
      <Path d="M-28 0 a28 28 0 0 0 56 0 z M-9 6 l-1 2 M0 9 v2.5 M9 6 l1 2" fill="none" />
    </Shape>
  );
}

function Broccoli(): ReactNode {
  return (
    <Shape x={44} y={78} angle={-22}>
      <Path d="M-9 0 l4 12 v18 h10 v-18 l4 -12 z" fill={SCENE_COLORS.lightGreen} />
      <Path
        d="M-11 3 a8 8 0 0 1 -2 -16 a8 8 0 0 1 11 -7 a9 9 0 0 1 15 7 a8 8 0 0 1 -2 16 q-5 2 -11 -1 q-6 3 -11 1 z"
        fill={SCENE_COLORS.green}
      />
      <Path d="M-8 -7 h.1 M1 -11 h.1 M7 -5 h.1" strokeWidth={2.5} />
    </Shape>
  );
}

function Tomato(): ReactNode {
  return (
    <>
      <Circle cx={68} cy={94} r={14} fill={SCENE_COLORS.red} />
      <Path d="M68 80 l-8 3 l5 2 l1 5 l4 -4 l6 1 l-3 -5 z M69 80 l1 -4" fill={SCENE_COLORS.green} />
    </>
  );
}

function Bowl(): ReactNode {
  return (
    <>
      <Path d="M58 140 l-3 8 h42 l-3 -8" fill={SCENE_COLORS.teal} />
      <Path
        d="M22 100 h108 c0 26 -18 42 -40 42 h-28 c-22 0 -40 -16 -40 -42 z"
        fill={SCENE_COLORS.cream}
      />
      <Path
        d="M36 115 q5 -6 10 0 t10 0 t10 0 t10 0 t10 0 t10 0 t10 0 t10 0"
        stroke={SCENE_COLORS.teal}
        strokeWidth={3.5}
      />
    </>
  );
}

export function GreensIllustration({ width }: IllustrationProps): ReactNode {
  return (
    <Scene
      width={width}
      mascot={{ x: 132, y: 55.5, size: 98, expression: 'happy', isMirrored: true }}
    >
      <Leaf x={74} y={98} angle={-6} scale={1.95} />
      <Broccoli />
      <MelonRind />
      <Tomato />
      <Bowl />
      <Shape x={172} y={42} angle={14} fill={SCENE_COLORS.red}>
        <Path d="M0 10 C-18 -2 -7 -15 0 -5 C7 -15 18 -2 0 10 z" />
      </Shape>
      <Leaf x={196} y={92} angle={38} scale={0.7} />
      <Sparkle x={128} y={28} scale={0.85} />
    </Scene>
  );
}
