import Bookmark from 'lucide-react-native/icons/bookmark';
import Droplet from 'lucide-react-native/icons/droplet';
import Leaf from 'lucide-react-native/icons/leaf';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Weight from 'lucide-react-native/icons/weight';
import Wind from 'lucide-react-native/icons/wind';

import { BUILT_IN_MATERIALS } from '@/lib/library';
import { getSafeBand, STATUS_LABELS } from '@/lib/status';
import { AppText, Strong } from '@/ui/AppText';

import { STATUS_APPEARANCES } from '../../mix/statusAppearance';
import type { Guide, GuideContext, GuideSection } from '../guideTypes';
import { OverviewIllustration } from '../illustrations/OverviewIllustration';
import { PointList, type Point } from '../PointList';

const NEEDS: readonly Point[] = [
  {
    icon: Package,
    fill: 'statusTooBrown',
    title: 'Bedding to live in',
    text: 'Browns such as cardboard and dry leaves. Be generous.',
  },
  {
    icon: Leaf,
    fill: 'statusTooGreen',
    title: 'Food, a little at a time',
    text: 'Greens such as peelings and coffee grounds.',
  },
  {
    icon: Droplet,
    fill: 'statusSafe',
    title: 'Damp all through',
    text: 'Worms breathe through moist skin.',
  },
  { icon: Wind, title: 'Air and shade', text: 'A loose mix, in a cool, dark, vented bin.' },
];

function listSteps(targetRatio: number): Point[] {
  return [
    {
      icon: Search,
      title: '1. Choose a material',
      text: `Pick from ${BUILT_IN_MATERIALS.length} in the library, or make your own.`,
    },
    {
      icon: Weight,
      title: '2. Enter the amount',
      text: 'Weigh it as it is, wet or dry. Cups, litres and gallons work too, but a scale is truer.',
    },
    { icon: Plus, title: '3. Add it', text: 'The ratio updates with every line.' },
    {
      icon: Lightbulb,
      title: '4. Balance with Hint',
      text: `It works out what to add to reach ${targetRatio}:1.`,
    },
    {
      icon: Bookmark,
      title: '5. Save the recipe',
      text: 'Load, print or export it whenever you mix again.',
    },
  ];
}

function listStatuses(targetRatio: number): Point[] {
  const { min, max } = getSafeBand(targetRatio);
  const descriptions = [
    ['tooGreen', `Below ${min}. It can heat up or give off ammonia, so add browns.`],
    ['safe', `From ${min} to ${max}. Carbon and nitrogen are in balance.`],
    ['tooBrown', `Above ${max}. Slow but harmless, and normal for new bedding.`],
  ] as const;
  return descriptions.map(([status, text]) => {
    const { icon, fill } = STATUS_APPEARANCES[status];
    return { icon, fill, title: STATUS_LABELS[status], text };
  });
}

function createSections({ options: { targetRatio } }: GuideContext): GuideSection[] {
  return [
    { id: 'needs', title: 'What worms need', content: <PointList points={NEEDS} /> },
    {
      id: 'steps',
      title: 'Your first mix',
      content: <PointList points={listSteps(targetRatio)} />,
    },
    {
      id: 'result',
      title: 'Reading the result',
      content: (
        <>
          <PointList points={listStatuses(targetRatio)} />
          <AppText>
            A ratio cannot see salt, acid or a soggy mix, so read{' '}
            <Strong>Before it goes in the bin</Strong> when it appears under your materials.
          </AppText>
        </>
      ),
    },
  ];
}

export const OVERVIEW_GUIDE: Guide = {
  id: 'overview',
  title: 'Overview',
  summary: 'Your first mix',
  introduction: 'Get the mix right, and worms turn it into rich castings.',
  fill: 'statusEmpty',
  Illustration: OverviewIllustration,
  createSections,
};
