import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/palette';
import { useAppTheme } from '@/theme/themes';
import { ICON_STROKE_WIDTH } from '@/theme/tokens';

export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the accessible label. */
export const Icon = memo(function Icon({
  source: Source,
  size = 20,
  color = 'onSurface',
}: IconProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden>
      <Source size={size} color={colors[color]} strokeWidth={ICON_STROKE_WIDTH} />
    </View>
  );
});
