import Droplet from 'lucide-react-native/icons/droplet';
import Layers from 'lucide-react-native/icons/layers';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactNode } from 'react';

import { MIN_BEDDING_PCT } from '@/lib/advice';
import { getBuiltInMaterial } from '@/lib/library';
import { formatCnRatio } from '@/lib/lineText';
import { MIN_BROWN_CN_RATIO } from '@/lib/materials';
import { AppText, Strong } from '@/ui/AppText';

import { BarChart, type Bar } from '../BarChart';
import { calculateGuideExample, getExampleHint } from '../guideExample';
import type { Guide, GuideContext, GuideSection } from '../guideTypes';
import { BrownsIllustration } from '../illustrations/BrownsIllustration';
import { MaterialList } from '../MaterialList';
import { PointList, type Point } from '../PointList';
import { WaterSettingNotice } from '../WaterSettingNotice';

const LISTED_MATERIAL_IDS = [
  'b-cardboard',
  'b-newspaper',
  'b-egg-cartons',
  'b-straw',
  'b-coir',
  'b-dry-leaves',
];
/** Each has a cnRatio above TARGET_RATIO_RANGE.max, so it can reach every target. */
const COMPARED_MATERIAL_IDS = ['b-newspaper', 'b-cardboard', 'b-egg-cartons', 'b-straw'];

const PREPARATION_STEPS: readonly Point[] = [
  {
    icon: Scissors,
    title: 'Shred it',
    text: 'Tear it into strips. Leave out tape and anything glossy or plastic-coated.',
  },
  {
    icon: Droplet,
    title: 'Soak and wring',
    text: 'Weigh it dry first, or choose the soaked version in the library.',
  },
  {
    icon: Layers,
    title: 'Fluff it up',
    text: 'Blend fine and coarse kinds so that air gets through.',
  },
];

function BrownAmounts({ options, formatter }: GuideContext): ReactNode {
  const { scraps } = calculateGuideExample(options, formatter.defaultUnit);
  const bars = COMPARED_MATERIAL_IDS.map((materialId): Bar => {
    const { materialSnapshot, grams } = getExampleHint(scraps, materialId, options);
    return {
      label: materialSnapshot.name,
      value: grams.toNumber(),
      valueText: formatter.formatWeight(grams),
      fill: 'gaugeTooBrown',
    };
  });
  return (
    <>
      <AppText>
        Any one of these brings {formatter.formatWeight(scraps.totalGrams)} of kitchen scraps to{' '}
        {options.targetRatio}:1.
      </AppText>
      <BarChart bars={bars} />
      <WaterSettingNotice />
    </>
  );
}

function createSections(context: GuideContext): GuideSection[] {
  const appleRatio = formatCnRatio(getBuiltInMaterial('f-apples'), context.formatter);
  return [
    {
      id: 'definition',
      title: 'What counts as a brown',
      content: (
        <AppText>
          Anything with a <Strong>C:N of {MIN_BROWN_CN_RATIO} or more</Strong>. Dry browns soak up
          drips, hold air and give worms somewhere safe to retreat. To lift a mix that is too green,
          use one with a C:N above your target.
        </AppText>
      ),
    },
    {
      id: 'materials',
      title: 'Browns to start with',
      content: <MaterialList materialIds={LISTED_MATERIAL_IDS} />,
    },
    { id: 'amounts', title: 'How much it takes', content: <BrownAmounts {...context} /> },
    {
      id: 'preparation',
      title: 'Making the bed',
      content: <PointList points={PREPARATION_STEPS} fill="statusTooBrown" />,
    },
    {
      id: 'bedding',
      title: 'Not every brown is bedding',
      content: (
        <AppText>
          An apple has a C:N of {appleRatio}, but it is still wet, sugary food. Wormwell warns you
          when bedding is under <Strong>{MIN_BEDDING_PCT}%</Strong> of the dry matter in a mix with
          food, however good the ratio looks.
        </AppText>
      ),
    },
  ];
}

export const BROWNS_GUIDE: Guide = {
  id: 'browns',
  title: 'Browns',
  summary: 'Carbon-rich bedding',
  introduction: 'Browns are the bed, the blanket and a slow meal, all in one.',
  fill: 'statusTooBrown',
  Illustration: BrownsIllustration,
  createSections,
};
