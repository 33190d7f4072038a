import type { ReactNode } from 'react';

import { getBuiltInMaterial } from '@/lib/library';
import { TARGET_RATIO_RANGE } from '@/lib/limits';
import { DEFAULT_SETTINGS } from '@/lib/schemas';
import { getSafeBand } from '@/lib/status';
import { AppText, Strong } from '@/ui/AppText';
import { Card } from '@/ui/Card';

import { RatioGauge } from '../../mix/RatioGauge';
import { BarChart, type Bar } from '../BarChart';
import { calculateGuideExample } from '../guideExample';
import type { Guide, GuideContext, GuideSection } from '../guideTypes';
import { BasicsIllustration } from '../illustrations/BasicsIllustration';
import { WaterSettingNotice } from '../WaterSettingNotice';
import { WorkedExample } from '../WorkedExample';
import { PUBLISHED_ADVICE } from '../sharedFacts';

function TargetBand({ targetRatio }: { targetRatio: number }): ReactNode {
  const band = getSafeBand(targetRatio);
  return (
    <>
      <Card>
        <AppText variant="bodyBold">
          Your target is {targetRatio}:1, worm-safe from {band.min} to {band.max}
        </AppText>
        <RatioGauge ratio={targetRatio} targetRatio={targetRatio} labelColor="onSurfaceVariant" />
      </Card>
      <AppText>
        {DEFAULT_SETTINGS.targetRatio}:1 is this app’s cautious default. {PUBLISHED_ADVICE} In
        Settings you can choose any target from {TARGET_RATIO_RANGE.min} to {TARGET_RATIO_RANGE.max}
        .
      </AppText>
    </>
  );
}

function WaterComparison({ options, formatter }: GuideContext): ReactNode {
  const { scraps } = calculateGuideExample(options, formatter.defaultUnit);
  const methods = [
    { label: 'Leaving water out (correct)', isMoistureDensityEnabled: true, fill: 'gaugeSafe' },
    { label: 'Counting it (too much)', isMoistureDensityEnabled: false, fill: 'gaugeTooBrown' },
  ] as const;
  const bars = methods.map(({ label, isMoistureDensityEnabled, fill }): Bar => {
    const { grams } = calculateGuideExample(
      { ...options, isMoistureDensityEnabled },
      formatter.defaultUnit,
    ).hint;
    return { label, fill, value: grams.toNumber(), valueText: formatter.formatWeight(grams) };
  });
  return (
    <>
      <AppText>
        Kitchen scraps are about <Strong>{formatter.formatPct(scraps.moisturePct)} water</Strong>,
        and water holds no carbon or nitrogen. Counting it would overstate the cardboard needed for{' '}
        {formatter.formatWeight(scraps.totalGrams)} of them:
      </AppText>
      <BarChart bars={bars} />
    </>
  );
}

function TypicalValues({ formatter }: GuideContext): ReactNode {
  const { cnRatio, cnRatioMin, cnRatioMax } = getBuiltInMaterial('b-dry-leaves');
  return (
    <>
      <AppText>
        Library values are typical ones, not measurements of what is in your bucket. Dry leaves
        count as {formatter.formatNumber(cnRatio)}, yet published figures run from{' '}
        {formatter.formatFieldValue(cnRatioMin)} to {formatter.formatFieldValue(cnRatioMax)}.
      </AppText>
      <AppText>
        So aim for the band, not the decimal, and watch your worms. If you have a lab result, enter
        it as a custom material.
      </AppText>
    </>
  );
}

function createSections(context: GuideContext): GuideSection[] {
  const { options, formatter } = context;
  return [
    {
      id: 'meaning',
      title: 'What the number means',
      content: (
        <AppText>
          Microbes soften the food before worms eat it. They burn <Strong>carbon</Strong> for energy
          and grow on <Strong>nitrogen</Strong>. A C:N of {options.targetRatio}:1 means{' '}
          {options.targetRatio} parts of carbon to each part of nitrogen, by weight.
        </AppText>
      ),
    },
    {
      id: 'band',
      title: 'The worm-safe band',
      content: <TargetBand targetRatio={options.targetRatio} />,
    },
    {
      id: 'example',
      title: 'A worked example',
      content: (
        <>
          <AppText>
            Take out the water, add up the carbon, add up the nitrogen, then divide. Averaging the
            two materials’ ratios would give the wrong answer.
          </AppText>
          <WorkedExample totals={calculateGuideExample(options, formatter.defaultUnit).balanced} />
          <WaterSettingNotice />
        </>
      ),
    },
    { id: 'water', title: 'Why water is left out', content: <WaterComparison {...context} /> },
    { id: 'typical', title: 'Typical, not measured', content: <TypicalValues {...context} /> },
  ];
}

export const BASICS_GUIDE: Guide = {
  id: 'cn-basics',
  title: 'C:N basics',
  summary: 'What the ratio means',
  introduction: 'Lots of carbon, a little nitrogen: that keeps a bin cool and sweet.',
  fill: 'primary',
  Illustration: BasicsIllustration,
  createSections,
};
