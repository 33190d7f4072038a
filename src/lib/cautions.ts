// Risks that a C:N ratio does not show. Severities and thresholds are model-labelled.
import { CAUTIONS, type Caution, type MaterialSnapshot } from './schemas';

interface CautionRule {
  /** Share of the mix from which the caution is mentioned. */
  notePct: number;
  /** Share of the mix from which it is an alert, or null when it never is. */
  alertPct: number | null;
  /** A few words, for picker rows and titles. */
  summary: string;
  /** Completes a sentence that starts with the names of the materials. */
  riskAndRemedy: string;
}

export const CAUTION_RULES: Record<Caution, CautionRule> = {
  ammonia: {
    notePct: 5,
    alertPct: 5,
    summary: 'Gives off ammonia',
    riskAndRemedy:
      'can give off ammonia, which kills worms, so pre-compost the mix and try it on a few worms first.',
  },
  dewormer: {
    notePct: 10,
    alertPct: 10,
    summary: 'May hold dewormer',
    riskAndRemedy:
      'can hold worming medicine if the animals were treated recently, so ask the keeper or age it first.',
  },
  salinity: {
    notePct: 10,
    alertPct: 10,
    summary: 'Can be salty',
    riskAndRemedy: 'can carry enough salt to harm worms, so rinse it or use only a little.',
  },
  irritant: {
    notePct: 10,
    alertPct: 10,
    summary: 'Irritates worm skin',
    riskAndRemedy:
      'can irritate worm skin with oils or enzymes, so use only a little, in one corner.',
  },
  highFat: {
    notePct: 10,
    alertPct: 10,
    summary: 'Turns rancid',
    riskAndRemedy: 'can turn rancid and shut out air, so use only a little.',
  },
  overheating: {
    notePct: 15,
    alertPct: 40,
    summary: 'Can heat the bin',
    riskAndRemedy:
      'can heat the bin, so feed thinly or rest the mix until it is below 29\u00a0°C (85\u00a0°F).',
  },
  herbicide: {
    notePct: 10,
    alertPct: null,
    summary: 'May hold weedkiller',
    riskAndRemedy:
      'can carry weedkiller through to the castings and harm plants, so use a source you know.',
  },
  acidity: {
    notePct: 25,
    alertPct: null,
    summary: 'Can sour the bin',
    riskAndRemedy: 'can sour the bin, so add some ground eggshell.',
  },
  alkalinity: {
    notePct: 5,
    alertPct: null,
    summary: 'Raises pH',
    riskAndRemedy: 'can raise the pH too far, so keep it to a light dusting.',
  },
  compaction: {
    notePct: 40,
    alertPct: null,
    summary: 'Mats down',
    riskAndRemedy: 'can mat down and shut out air, so mix in coarse bedding.',
  },
  pestAttraction: {
    notePct: 25,
    alertPct: null,
    summary: 'Draws fruit flies',
    riskAndRemedy: 'can draw fruit flies, so freeze it first and bury it.',
  },
};

export function hasAlwaysHighCaution(material: MaterialSnapshot): boolean {
  return material.cautions.some(
    (caution) => CAUTION_RULES[caution].alertPct === CAUTION_RULES[caution].notePct,
  );
}

/** Returns the material's cautions, most harmful first. */
export function getSortedCautions(material: MaterialSnapshot): Caution[] {
  return CAUTIONS.filter((caution) => material.cautions.includes(caution));
}

/** Returns the summary of the material's most harmful caution, or null when it has none. */
export function getMainCautionSummary(material: MaterialSnapshot): string | null {
  const [mainCaution] = getSortedCautions(material);
  return mainCaution ? CAUTION_RULES[mainCaution].summary : null;
}
