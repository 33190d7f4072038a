import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Scene, SCENE_COLORS, type IllustrationProps } from './Scene';
import { GrassTuft, Leaf, OakLeaf, Sparkle } from './shapes';

/** A cutaway that shows bedding over scraps over castings. */
function Bin(): ReactNode {
  return (
    <>
      <Path d="M46 84 H172 L166 142 q-1 6 -7 6 H59 q-6 0 -7 -6 z" fill={SCENE_COLORS.teal} />
      <Path d="M57 93 H161 L156 140 H62 z" fill={SCENE_COLORS.lightBrown} />
      <Path
        d="M67 100 l8 2 M85 102 l8 -3 M104 99 l8 3 M123 102 l8 -2 M142 99 l8 3"
        stroke={SCENE_COLORS.brown}
        strokeWidth={3}
      />
      <Path
        d="M58.8 110 q12.5 -5 25.1 0 t25.1 0 t25.1 0 t25.1 0 L156 140 H62 z"
        fill={SCENE_COLORS.lightGreen}
      />
      <Circle cx={76} cy={118} r={5} fill={SCENE_COLORS.red} />
      <Path d="M114 114 h17 a8.5 8.5 0 0 1 -17 0 z" fill={SCENE_COLORS.yellow} />
      <Leaf x={88} y={121} angle={80} scale={0.55} />
      <Leaf x={136} y={123} angle={70} scale={0.5} />
      <Path
        d="M60.5 126 q12 4 24.25 0 t24.25 0 t24.25 0 t24.25 0 L156 140 H62 z"
        fill={SCENE_COLORS.darkBrown}
      />
      <Path
        d="M72 134 h.1 M88 132 h.1 M103 134 h.1 M119 135 h.1 M134 132 h.1 M147 134 h.1"
        stroke={SCENE_COLORS.lightBrown}
        strokeWidth={2.5}
      />
      <Rect x={38} y={73} width={142} height={13} rx={5} fill={SCENE_COLORS.lightTeal} />
      <Path
        d="M93 79.5 h.1 M101 79.5 h.1 M109 79.5 h.1 M117 79.5 h.1 M125 79.5 h.1"
        strokeWidth={3}
      />
    </>
  );
}

function Seedling(): ReactNode {
  return (
    <>
      <Path d="M203 120 V98" />
      <Leaf x={203} y={110} angle={-42} scale={0.7} fill={SCENE_COLORS.lightGreen} />
      <Leaf x={203} y={99} angle={28} scale={0.85} />
      <Path d="M189 126 h28 l-4 22 h-20 z" fill={SCENE_COLORS.red} />
      <Rect x={186} y={118} width={34} height={9} rx={3} fill={SCENE_COLORS.red} />
    </>
  );
}

export function OverviewIllustration({ width }: IllustrationProps): ReactNode {
  return (
    <Scene
      width={width}
      mascot={{ x: 62, y: 2, size: 104, expression: 'happy' }}
      foreground={<Bin />}
    >
      <OakLeaf x={62} y={80} angle={-24} scale={1.05} fill={SCENE_COLORS.brown} />
      <Leaf x={160} y={78} angle={34} scale={0.8} />
      <Seedling />
      <GrassTuft x={32} y={148} />
      <Sparkle x={98} y={30} />
      <Sparkle x={196} y={34} scale={0.75} />
    </Scene>
  );
}
