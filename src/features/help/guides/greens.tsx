import Hourglass from 'lucide-react-native/icons/hourglass';
import Scissors from 'lucide-react-native/icons/scissors';
import Shovel from 'lucide-react-native/icons/shovel';
import type { ReactNode } from 'react';

import { ZERO } from '@/lib/decimal';
import { getBuiltInMaterial } from '@/lib/library';
import { formatCnRatio } from '@/lib/lineText';
import { MIN_BROWN_CN_RATIO } from '@/lib/materials';
import { AppText, Strong } from '@/ui/AppText';

import { BarChart, type Bar } from '../BarChart';
import { calculateSingleMaterialMix } from '../guideExample';
import type { Guide, GuideContext, GuideSection } from '../guideTypes';
import { GreensIllustration } from '../illustrations/GreensIllustration';
import { MaterialList } from '../MaterialList';
import { PointList, type Point } from '../PointList';
import { FEEDING_LIMIT } from '../sharedFacts';

const MILD_MATERIAL_IDS = [
  'f-vegetable-scraps',
  'f-pumpkin',
  'f-melon-rinds',
  'f-lettuce',
  'f-tea-leaves',
];
const RICH_MATERIAL_IDS = ['f-coffee-grounds', 'g-grass-clippings', 'a-poultry-litter'];
const COMPARED_MATERIAL_IDS = ['f-lettuce', 'f-vegetable-scraps', 'f-coffee-grounds', 'f-bread'];

const FEEDING_STEPS: readonly Point[] = [
  {
    icon: Scissors,
    title: 'Chop it small',
    text: 'Worms have no teeth. Freezing and thawing softens scraps too.',
  },
  {
    icon: Shovel,
    title: 'Bury it on one side',
    text: 'Cover it with bedding, and leave the other side as a retreat.',
  },
  {
    icon: Hourglass,
    title: 'Wait until it is nearly gone',
    text: `${FEEDING_LIMIT}, and less in a new bin.`,
  },
];

function WaterContents({ options, formatter }: GuideContext): ReactNode {
  const bars = COMPARED_MATERIAL_IDS.map((materialId): Bar => {
    const { moisturePct } = calculateSingleMaterialMix(materialId, options, formatter.defaultUnit);
    return {
      label: getBuiltInMaterial(materialId).name,
      value: (moisturePct ?? ZERO).toNumber(),
      valueText: `${formatter.formatPct(moisturePct)} water`,
      fill: 'gaugeSafe',
    };
  });
  return (
    <>
      <AppText>
        Fresh greens let their water go as they rot. Add dry browns with every wet feed.
      </AppText>
      <BarChart bars={bars} maxValue={100} />
    </>
  );
}

function createSections(context: GuideContext): GuideSection[] {
  const coffeeRatio = formatCnRatio(getBuiltInMaterial('f-coffee-grounds'), context.formatter);
  return [
    {
      id: 'definition',
      title: 'What counts as a green',
      content: (
        <AppText>
          Food or plant matter with a <Strong>C:N under {MIN_BROWN_CN_RATIO}</Strong>, and most
          manures. Colour is no guide: coffee grounds, at {coffeeRatio}, are a green. When a mix is
          too brown, add greens over several feeds.
        </AppText>
      ),
    },
    {
      id: 'materials',
      title: 'Everyday greens',
      content: <MaterialList materialIds={MILD_MATERIAL_IDS} />,
    },
    {
      id: 'rich-materials',
      title: 'Go easy on these',
      content: <MaterialList materialIds={RICH_MATERIAL_IDS} />,
    },
    { id: 'water', title: 'Mostly water', content: <WaterContents {...context} /> },
    {
      id: 'feeding',
      title: 'How to feed',
      content: <PointList points={FEEDING_STEPS} fill="statusTooGreen" />,
    },
  ];
}

export const GREENS_GUIDE: Guide = {
  id: 'greens',
  title: 'Greens',
  summary: 'Nitrogen-rich food',
  introduction: 'Greens are dinner. Serve them little and often.',
  fill: 'statusTooGreen',
  Illustration: GreensIllustration,
  createSections,
};
