import type { Guide } from '../guideTypes';
import { ADJUSTING_GUIDE } from './adjusting';
import { BASICS_GUIDE } from './basics';
import { BROWNS_GUIDE } from './browns';
import { GREENS_GUIDE } from './greens';
import { ISSUES_GUIDE } from './issues';
import { OVERVIEW_GUIDE } from './overview';

/** In reading order. */
export const GUIDES: readonly Guide[] = [
  OVERVIEW_GUIDE,
  BASICS_GUIDE,
  BROWNS_GUIDE,
  GREENS_GUIDE,
  ADJUSTING_GUIDE,
  ISSUES_GUIDE,
];

/** The last guide is followed by the first. */
export function getNextGuide(guide: Guide): Guide {
  return GUIDES[GUIDES.indexOf(guide) + 1] ?? OVERVIEW_GUIDE;
}
