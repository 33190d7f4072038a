import type { ReactNode } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { Scene, SCENE_COLORS, type IllustrationProps } from './Scene';
import { Shape, WaterDrop } from './shapes';

function RainCloud(): ReactNode {
  return (
    <>
      <Path
        d="M66 50 a11 11 0 0 1 1 -22 a17 17 0 0 1 32 -5 a11 11 0 0 1 14 8 a9.6 9.6 0 0 1 -2 19 z"
        fill={SCENE_COLORS.cream}
      />
      <WaterDrop x={71} y={66} scale={0.85} />
      <WaterDrop x={88} y={78} scale={0.85} />
      <WaterDrop x={104} y={64} scale={0.85} />
    </>
  );
}

function Thermometer(): ReactNode {
  return (
    <Shape x={36} y={135} angle={-9}>
      <Path d="M-8 -10 v-52 a8 8 0 0 1 16 0 v52 a13 13 0 1 1 -16 0 z" fill={SCENE_COLORS.cream} />
      <Path d="M0 0 V-52" stroke={SCENE_COLORS.red} strokeWidth={6} />
      <Circle r={8} fill={SCENE_COLORS.red} stroke="none" />
      <Path d="M8 -52 h-4 M8 -42 h-4 M8 -32 h-4 M8 -22 h-4" />
    </Shape>
  );
}

function FruitFly(): ReactNode {
  return (
    <>
      <Path d="M180 92 c8 -12 26 -4 35 -17 c7 -11 3 -24 -7 -32" strokeDasharray="1 5" />
      <Shape x={196} y={36} angle={24} fill={SCENE_COLORS.cream}>
        <Path d="M0 -2 c-12 -14 4 -18 0 0 c4 -18 18 -8 0 0" />
        <Ellipse rx={7} ry={4.5} cx={1} cy={1} fill={SCENE_COLORS.darkBrown} />
        <Circle cx={-7} r={3.5} fill={SCENE_COLORS.red} />
      </Shape>
    </>
  );
}

function FirstAidKit(): ReactNode {
  return (
    <>
      <Path d="M185 114 v-5 q0 -4 4 -4 h12 q4 0 4 4 v5" />
      <Rect x={171} y={113} width={48} height={35} rx={7} fill={SCENE_COLORS.teal} />
      <Path
        d="M191 120 h8 v6.5 h6.5 v8 h-6.5 v6.5 h-8 v-6.5 h-6.5 v-8 h6.5 z"
        fill={SCENE_COLORS.cream}
      />
    </>
  );
}

export function IssuesIllustration({ width }: IllustrationProps): ReactNode {
  return (
    <Scene width={width} mascot={{ x: 58, y: 46, size: 108, expression: 'worried' }}>
      <RainCloud />
      <Thermometer />
      <FruitFly />
      <FirstAidKit />
    </Scene>
  );
}
