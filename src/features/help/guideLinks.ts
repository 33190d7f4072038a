// Which guide explains each status and each piece of advice.
import { router } from 'expo-router';

import type { AdviceTopic } from '@/lib/advice';
import type { MixStatus } from '@/lib/schemas';

export type GuideId = 'overview' | 'cn-basics' | 'browns' | 'greens' | 'adjusting' | 'issues';

export interface GuideLink {
  id: GuideId;
  /** The id of the section to scroll to. */
  section?: string;
}

export const STATUS_GUIDE_LINKS: Record<MixStatus, GuideLink> = {
  empty: { id: 'overview' },
  tooGreen: { id: 'browns' },
  safe: { id: 'cn-basics' },
  tooBrown: { id: 'greens' },
};

export const ADVICE_GUIDE_LINKS: Record<AdviceTopic, GuideLink> = {
  ammonia: { id: 'issues', section: 'ammonia' },
  overheating: { id: 'issues', section: 'heating' },
  tooWet: { id: 'issues', section: 'wet-bedding' },
  compaction: { id: 'issues', section: 'smells' },
  highFat: { id: 'issues', section: 'smells' },
  dewormer: { id: 'issues', section: 'cautions' },
  salinity: { id: 'issues', section: 'cautions' },
  irritant: { id: 'issues', section: 'cautions' },
  herbicide: { id: 'issues', section: 'cautions' },
  acidity: { id: 'issues', section: 'cautions' },
  alkalinity: { id: 'issues', section: 'cautions' },
  pestAttraction: { id: 'issues', section: 'cautions' },
  foodWithoutBedding: { id: 'browns', section: 'bedding' },
  tooDry: { id: 'adjusting', section: 'water' },
  unknownMoisture: { id: 'adjusting', section: 'water' },
};

export function openGuide(link: GuideLink): void {
  router.navigate({ pathname: '/guide/[id]', params: { ...link } });
}
