import Ban from 'lucide-react-native/icons/ban';

import { CAUTION_RULES } from '@/lib/cautions';
import { BUILT_IN_MATERIALS } from '@/lib/library';
import { NEVER_FEED_TOPICS } from '@/lib/neverFeed';
import { CAUTIONS, type Caution } from '@/lib/schemas';
import { getSafeBand } from '@/lib/status';
import { AppText } from '@/ui/AppText';

import { ADVICE_ICONS } from '../../mix/adviceIcons';
import { BIN_ISSUES } from '../binIssues';
import type { Guide, GuideContext, GuideSection } from '../guideTypes';
import { IssuesIllustration } from '../illustrations/IssuesIllustration';
import { IssueCard } from '../IssueCard';
import { PointList, type Point } from '../PointList';

function describeThresholds(caution: Caution): string {
  const { notePct, alertPct } = CAUTION_RULES[caution];
  if (alertPct === null) return `Note from ${notePct}%`;
  if (alertPct === notePct) return `Alert from ${alertPct}%`;
  return `Note from ${notePct}%, alert from ${alertPct}%`;
}

function createCautionPoint(caution: Caution): Point {
  const { summary, riskAndRemedy, alertPct } = CAUTION_RULES[caution];
  const example = BUILT_IN_MATERIALS.find(({ cautions }) => cautions.includes(caution));
  return {
    icon: ADVICE_ICONS[caution],
    fill: alertPct === null ? 'tagNeutral' : 'statusEmpty',
    title: summary,
    text: `${example ? `“${example.name}”` : 'This'} ${riskAndRemedy}`,
    footnote: describeThresholds(caution),
  };
}

function createSections({ options }: GuideContext): GuideSection[] {
  const safeBand = getSafeBand(options.targetRatio);
  const neverFeedPoints = NEVER_FEED_TOPICS.map(({ title, reason }) => ({
    icon: Ban,
    title,
    text: reason,
  }));
  return [
    ...BIN_ISSUES.map(({ getDiagnosis, ...heading }) => ({
      ...heading,
      content: <IssueCard diagnosis={getDiagnosis(safeBand)} />,
    })),
    {
      id: 'cautions',
      title: 'Material cautions',
      content: (
        <>
          <AppText>
            Some risks never show in a ratio. The calculator flags them from these rule-of-thumb
            shares of the dry matter, or of the whole weight for lime and the like.
          </AppText>
          <PointList points={CAUTIONS.map(createCautionPoint)} />
        </>
      ),
    },
    {
      id: 'never-feed',
      title: 'Never in a bin',
      content: <PointList points={neverFeedPoints} fill="primary" />,
    },
  ];
}

export const ISSUES_GUIDE: Guide = {
  id: 'issues',
  title: 'Common issues and fixes',
  summary: 'Signs, causes and cures',
  introduction: 'The usual cure is less food, more bedding and more air.',
  fill: 'statusEmpty',
  Illustration: IssuesIllustration,
  createSections,
};
