import type { Page } from '@playwright/test';

import type { GuideId } from '@/features/help/guideLinks';
import { DEFAULT_SETTINGS } from '@/lib/schemas';

import { scrollToEnd } from '../../browser/appPage';
import type { AppState } from '../appState';

const MIDDLE_SECTION_IDS: Record<GuideId, string> = {
  overview: 'steps',
  'cn-basics': 'example',
  browns: 'materials',
  greens: 'rich-materials',
  adjusting: 'water',
  issues: 'cautions',
};

function waitForGuide(page: Page): Promise<void> {
  return page.getByText(/^Guide \d of/).waitFor();
}

export const HELP_STATES: AppState[] = [
  { name: 'help', route: '/help' },
  { name: 'help-scrolled', route: '/help', steps: [scrollToEnd] },
  ...Object.entries(MIDDLE_SECTION_IDS).flatMap(([id, sectionId]): AppState[] => [
    { name: `guide-${id}`, route: `/guide/${id}` },
    { name: `guide-${id}-middle`, route: `/guide/${id}?section=${sectionId}` },
    { name: `guide-${id}-end`, route: `/guide/${id}`, steps: [scrollToEnd] },
  ]),
  { name: 'guide-section-link', route: '/help', steps: ['Quick fixes: Heating', waitForGuide] },
  {
    name: 'guide-other-settings',
    route: '/guide/cn-basics?section=example',
    storedValues: {
      settings: {
        ...DEFAULT_SETTINGS,
        targetRatio: 60,
        defaultUnit: 'lb',
        isMoistureDensityEnabled: false,
      },
    },
  },
  { name: 'guide-not-found', route: '/guide/unknown' },
];
