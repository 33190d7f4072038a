// Shapes that several scenes share. Each is drawn around the origin and moved to x and y.
import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { BORDER_WIDTH } from '@/theme/tokens';

import { SCENE_COLORS } from './Scene';

interface ShapeProps {
  x: number;
  y: number;
  /** Degrees, clockwise. */
  angle?: number;
  scale?: number;
  fill?: string;
}

/** Keeps the outline's width the same at every scale. */
export function Shape({
  x,
  y,
  angle = 0,
  scale = 1,
  fill,
  children,
}: ShapeProps & { children: ReactNode }): ReactNode {
  return (
    <G
      transform={`translate(${x} ${y}) rotate(${angle}) scale(${scale})`}
      strokeWidth={BORDER_WIDTH.outline / scale}
      fill={fill}
    >
      {children}
    </G>
  );
}

/** The origin is the end of the stalk. */
export function Leaf(props: ShapeProps): ReactNode {
  return (
    <Shape fill={SCENE_COLORS.green} {...props}>
      <Path d="M0 -5 C-14 -9 -12 -25 0 -35 C12 -25 14 -9 0 -5 z" />
      <Path d="M0 0 V-23" />
    </Shape>
  );
}

/** The origin is the end of the stalk. */
export function OakLeaf(props: ShapeProps): ReactNode {
  return (
    <Shape {...props}>
      <Path d="M0 -5 C-8 -5 -14 -13 -7 -15 C-16 -19 -14 -28 -6 -26 C-8 -40 8 -40 6 -26 C14 -28 16 -19 7 -15 C14 -13 8 -5 0 -5 z" />
      <Path d="M0 0 V-26" />
    </Shape>
  );
}

export function WaterDrop(props: ShapeProps): ReactNode {
  return (
    <Shape fill={SCENE_COLORS.lightTeal} {...props}>
      <Path d="M0 -8 C2 -4 5 -1.5 5 2 a5 5 0 0 1 -10 0 C-5 -1.5 -2 -4 0 -8 z" />
    </Shape>
  );
}

export function Sparkle(props: ShapeProps): ReactNode {
  return (
    <Shape fill={SCENE_COLORS.cream} {...props}>
      <Path d="M0 -8 Q1 -1 8 0 Q1 1 0 8 Q-1 1 -8 0 Q-1 -1 0 -8 z" />
    </Shape>
  );
}

export function GrassTuft(props: ShapeProps): ReactNode {
  return (
    <Shape fill={SCENE_COLORS.green} {...props}>
      <Path d="M-6 0 Q-7 -7 -11 -11 Q-5 -10 -3 -6 Q-3 -13 1 -18 Q3 -12 3 -6 Q6 -11 11 -12 Q7 -7 6 0 z" />
    </Shape>
  );
}
