import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';

import { Scene, SCENE_COLORS, type IllustrationProps } from './Scene';
import { OakLeaf, Shape } from './shapes';

function Newspaper(): ReactNode {
  return (
    <Shape x={150} y={66} angle={-11}>
      <Rect x={-21} y={-32} width={42} height={64} rx={3} fill={SCENE_COLORS.cream} />
      <Path d="M-13 -23 h26" strokeWidth={4} />
      <Rect x={-14} y={-15} width={13} height={13} rx={1} fill={SCENE_COLORS.grey} />
      <Path d="M5 -15 h9 M5 -8.5 h9 M5 -2 h9 M-14 5 h28 M-14 12 h28" />
    </Shape>
  );
}

function PaperTube(): ReactNode {
  return (
    <Shape x={180} y={70} angle={12}>
      <Path d="M-10 -24 v50 h20 v-50" fill={SCENE_COLORS.grey} />
      <Path d="M-10 -24 a10 4.5 0 0 1 20 0 a10 4.5 0 0 1 -20 0" fill={SCENE_COLORS.darkBrown} />
      <Path d="M-10 4 L10 -10" />
    </Shape>
  );
}

function CardboardBox(): ReactNode {
  return (
    <>
      <Path d="M124 88 h84 v57 q0 3 -3 3 h-78 q-3 0 -3 -3 z" fill={SCENE_COLORS.brown} />
      <Path d="M124 88 h84 l7 19 h-98 z" fill={SCENE_COLORS.lightBrown} />
      <Path d="M159 88 h14 v19 h-14 z" fill={SCENE_COLORS.yellow} />
      <Rect x={174} y={122} width={25} height={17} rx={2} fill={SCENE_COLORS.cream} />
      <Path d="M180 128 h13 M180 133 h7 M137 139 v-13 m-4 4 l4 -4 l4 4 M150 139 v-13 m-4 4 l4 -4 l4 4" />
    </>
  );
}

export function BrownsIllustration({ width }: IllustrationProps): ReactNode {
  return (
    <Scene width={width} mascot={{ x: 12, y: 55.5, size: 98, expression: 'sleepy' }}>
      <Newspaper />
      <PaperTube />
      <OakLeaf x={194} y={92} angle={28} fill={SCENE_COLORS.red} />
      <CardboardBox />
      <OakLeaf x={44} y={84} angle={-32} fill={SCENE_COLORS.yellow} />
      <OakLeaf x={194} y={34} angle={52} scale={0.8} fill={SCENE_COLORS.brown} />
      <Path d="M76 48 h7 l-7 8 h7 M90 28 h10 l-10 12 h10" strokeWidth={2.4} />
    </Scene>
  );
}
