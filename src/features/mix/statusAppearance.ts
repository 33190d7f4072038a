import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Leaf from 'lucide-react-native/icons/leaf';
import Package from 'lucide-react-native/icons/package';

import type { MaterialTag } from '@/lib/materials';
import type { MixStatus } from '@/lib/schemas';
import type { ColorName } from '@/theme/palette';
import type { IconSource } from '@/ui/Icon';
import type { MascotExpression } from '@/ui/Mascot';

interface StatusAppearance {
  fill: ColorName;
  icon: IconSource;
  expression: MascotExpression;
}

export const STATUS_APPEARANCES: Record<MixStatus, StatusAppearance> = {
  empty: { fill: 'statusEmpty', icon: CircleDashed, expression: 'neutral' },
  tooGreen: { fill: 'statusTooGreen', icon: Leaf, expression: 'worried' },
  safe: { fill: 'statusSafe', icon: Check, expression: 'happy' },
  tooBrown: { fill: 'statusTooBrown', icon: Package, expression: 'sleepy' },
};

export const TAG_COLORS: Record<MaterialTag, { fill: ColorName; dot: ColorName }> = {
  green: { fill: 'statusTooGreen', dot: 'gaugeTooGreen' },
  brown: { fill: 'statusTooBrown', dot: 'gaugeTooBrown' },
  neutral: { fill: 'tagNeutral', dot: 'fieldOutline' },
};
