// What goes wrong in a worm bin, and what to do about it.
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Snail from 'lucide-react-native/icons/snail';

import { CAUTION_RULES } from '@/lib/cautions';
import type { Band } from '@/lib/status';
import { MOISTURE_PCT_BAND } from '@/lib/totals';
import type { IconSource } from '@/ui/Icon';

import { ADVICE_ICONS } from '../mix/adviceIcons';
import type { Diagnosis } from './IssueCard';

interface BinIssue {
  /** The id of its section in the issues guide. */
  id: string;
  title: string;
  icon: IconSource;
  getDiagnosis: (safeBand: Band) => Diagnosis;
}

export const BIN_ISSUES: readonly BinIssue[] = [
  {
    id: 'smells',
    title: 'Smells',
    icon: CloudFog,
    getDiagnosis: () => ({
      signs: 'Sour, rancid or like rotten eggs. A healthy bin smells of forest floor.',
      cause: 'Too little air, from excess food, fatty scraps or matted bedding.',
      fix: 'Take out uneaten food and loosen the bin with coarse, dry bedding. Feed again once it smells earthy.',
    }),
  },
  {
    id: 'ammonia',
    title: 'Ammonia',
    icon: ADVICE_ICONS.ammonia,
    getDiagnosis: ({ min }) => ({
      signs: 'A sharp smell that stings the nose, with worms fleeing or dying.',
      cause: `Spare nitrogen. Look for a mix below ${min}:1, or a pocket of fresh manure, grass or beans.`,
      fix: 'Act today. Remove the source, air the bin and add plenty of damp cardboard. Skip lime, which frees more ammonia. Pre-compost rich materials next time.',
    }),
  },
  {
    id: 'escaping',
    title: 'Worms escaping',
    icon: DoorOpen,
    getDiagnosis: () => ({
      signs: 'Worms massing on the lid and walls, or leaving. A few explorers are normal.',
      cause:
        'The bin is too hot, wet, sour or salty. New worms also roam for the first few nights.',
      fix: 'Check smell, heat and dampness, and give them a corner of fresh bedding. Leave a light on over a new bin, lid off, until they settle.',
    }),
  },
  {
    id: 'heating',
    title: 'Heating',
    icon: ADVICE_ICONS.overheating,
    getDiagnosis: () => ({
      signs: 'The middle feels warm, and worms crowd the edges.',
      cause: 'A big feed has started to hot-compost, or the bin is in the sun.',
      fix: `Open the lid, find shade and lift out the warm patch. Rich food ${CAUTION_RULES.overheating.riskAndRemedy}`,
    }),
  },
  {
    id: 'slow-breakdown',
    title: 'Slow breakdown',
    icon: Snail,
    getDiagnosis: ({ max }) => ({
      signs: 'Scraps look the same for weeks, and castings are scarce.',
      cause: `A cold, dry or young bin, big pieces, or a mix well above ${max}:1.`,
      fix: 'Chop food smaller, dampen the bedding and move the bin somewhere mild. Add greens only once the last feed is going.',
    }),
  },
  {
    id: 'wet-bedding',
    title: 'Wet bedding',
    icon: ADVICE_ICONS.tooWet,
    getDiagnosis: () => ({
      signs: 'Puddles at the bottom, or a handful that streams when squeezed.',
      cause: `Watery scraps, rain or blocked drainage. Over ${MOISTURE_PCT_BAND.max}% water, air runs short.`,
      fix: 'Drain the bin, fold in dry shredded cardboard and leave the lid ajar. Hold back melon and salad for a while.',
    }),
  },
];
