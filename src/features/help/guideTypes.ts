import type { ComponentType, ReactNode } from 'react';

import type { Formatter } from '@/lib/formatter';
import type { MixOptions } from '@/lib/schemas';
import type { ColorName } from '@/theme/palette';
import type { IconSource } from '@/ui/Icon';

import type { GuideId } from './guideLinks';
import type { IllustrationProps } from './illustrations/Scene';

/** What a guide's figures depend on. */
export interface GuideContext {
  /** The user's options with water always allowed for, since the guides explain its effect. */
  options: MixOptions;
  formatter: Formatter;
}

export interface GuideSection {
  /** The value of GuideLink.section that scrolls to it. */
  id: string;
  title: string;
  icon?: IconSource;
  content: ReactNode;
}

export interface Guide {
  id: GuideId;
  title: string;
  /** A few words, for the guide's card. */
  summary: string;
  /** One sentence under the illustration. */
  introduction: string;
  fill: ColorName;
  Illustration: ComponentType<IllustrationProps>;
  createSections: (context: GuideContext) => GuideSection[];
}
