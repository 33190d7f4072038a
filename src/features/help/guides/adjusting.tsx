import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { ZERO } from '@/lib/decimal';
import { MOISTURE_PCT_BAND, TARGET_MOISTURE_PCT } from '@/lib/totals';
import { AppText, Strong } from '@/ui/AppText';
import { ListCard } from '@/ui/Card';

import { ADVICE_ICONS } from '../../mix/adviceIcons';
import { BalanceBar } from '../../mix/BalanceBar';
import { FigureRow } from '../FigureRow';
import {
  calculateGuideExample,
  calculateSingleMaterialMix,
  EXAMPLE_BROWN_ID,
  scaleExample,
} from '../guideExample';
import type { Guide, GuideContext, GuideSection } from '../guideTypes';
import { AdjustingIllustration } from '../illustrations/AdjustingIllustration';
import { PointList, type Point } from '../PointList';
import { WaterSettingNotice } from '../WaterSettingNotice';

const BATCH_SIZES = [
  { title: 'Half', factor: 0.5 },
  { title: 'As mixed', factor: 1 },
  { title: 'Double', factor: 2 },
];

function HintExample({ options, formatter }: GuideContext): ReactNode {
  const { scraps, hint, balanced } = calculateGuideExample(options, formatter.defaultUnit);
  return (
    <>
      <AppText>
        Tap <Strong>Hint</Strong> for a few ways to reach your target, and add any one of them. Say
        you have {formatter.formatWeight(scraps.totalGrams)} of kitchen scraps:
      </AppText>
      <BalanceBar name="Before" balance={scraps} />
      <AppText variant="bodyBold" isCentered>
        + {formatter.formatWeight(hint.grams)} of dry cardboard
      </AppText>
      <BalanceBar name="After" balance={balanced} />
      <WaterSettingNotice />
    </>
  );
}

function WaterAdvice({ options, formatter }: GuideContext): ReactNode {
  const { min, max } = MOISTURE_PCT_BAND;
  const bedding = calculateSingleMaterialMix(EXAMPLE_BROWN_ID, options, formatter.defaultUnit);
  const beddingWeight = formatter.formatWeight(bedding.totalGrams);
  const waterVolume = formatter.formatWater(bedding.waterToAddGrams ?? ZERO);
  const points: Point[] = [
    {
      icon: ADVICE_ICONS.tooDry,
      title: `Under ${min}%: add water`,
      text: `Wormwell gives the amount that reaches ${TARGET_MOISTURE_PCT}%. For ${beddingWeight} of dry cardboard, that is ${waterVolume}.`,
    },
    {
      icon: Check,
      fill: 'statusSafe',
      title: `${min} to ${max}%: just right`,
      text: 'A squeezed handful gives a drop or two, like a wrung-out sponge.',
    },
    {
      icon: ADVICE_ICONS.tooWet,
      title: `Over ${max}%: add dry bedding`,
      text: 'Water is filling the gaps that should hold air.',
    },
  ];
  return (
    <>
      <AppText>Adding water never changes the ratio, so balance first and dampen last.</AppText>
      <PointList points={points} />
      <AppText>
        Wetter or drier than usual? Tap its line and set <Strong>Water % of this line</Strong>. A
        custom material with no water % is counted as dry.
      </AppText>
    </>
  );
}

function ScalingExample({ options, formatter }: GuideContext): ReactNode {
  const { balanced } = calculateGuideExample(options, formatter.defaultUnit);
  return (
    <>
      <AppText>
        <Strong>Scale the batch</Strong>, at the top of the calculator, resizes every line and keeps
        the ratio. Halve it, double it or type a total weight.
      </AppText>
      <ListCard>
        {BATCH_SIZES.map(({ title, factor }) => {
          const { measuredLines, ratio } = scaleExample(balanced, factor, options);
          const [scraps = ZERO, cardboard = ZERO] = measuredLines.map(({ grams }) => grams);
          const figures = {
            Scraps: formatter.formatWeight(scraps),
            Cardboard: formatter.formatWeight(cardboard),
            Ratio: formatter.formatRatio(ratio),
          };
          return <FigureRow key={title} title={title} figures={figures} />;
        })}
      </ListCard>
    </>
  );
}

function createSections(context: GuideContext): GuideSection[] {
  return [
    { id: 'hint', title: 'Let Hint do the sums', content: <HintExample {...context} /> },
    {
      id: 'line',
      title: 'Use what you have',
      content: (
        <AppText>
          Tap a line and choose <Strong>Balance with this line</Strong>. Wormwell finds the amount
          of that material that meets the target and leaves the others alone.
        </AppText>
      ),
    },
    { id: 'water', title: 'Get the water right', content: <WaterAdvice {...context} /> },
    { id: 'scaling', title: 'Make more, or less', content: <ScalingExample {...context} /> },
  ];
}

export const ADJUSTING_GUIDE: Guide = {
  id: 'adjusting',
  title: 'Adjusting a mix',
  summary: 'Hint, water and scaling',
  introduction: 'Balance it, dampen it, then size it to fit your bin.',
  fill: 'statusSafe',
  Illustration: AdjustingIllustration,
  createSections,
};
