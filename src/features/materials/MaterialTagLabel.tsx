import type { ReactNode } from 'react';

import { TAG_LABELS, type MaterialTag } from '@/lib/materials';
import { Tag } from '@/ui/Tag';

import { TAG_COLORS } from '../mix/statusAppearance';

export function MaterialTagLabel({ tag }: { tag: MaterialTag }): ReactNode {
  return <Tag label={TAG_LABELS[tag]} fill={TAG_COLORS[tag].fill} />;
}
