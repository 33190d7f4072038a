// What to know before a mix goes in the bin. Shared by the calculator, recipes and the printout.
import { CAUTION_RULES } from './cautions';
import { calculatePct, sumDecimals } from './decimal';
import type { Formatter } from './formatter';
import { getMaterialTag } from './materials';
import { CAUTIONS, type Caution, type MixOptions } from './schemas';
import { formatList } from './text';
import {
  isCountedAsDry,
  measureLine,
  sumMeasuredLines,
  MOISTURE_PCT_BAND,
  TARGET_MOISTURE_PCT,
  type MeasuredLine,
  type MixTotals,
  type Portion,
} from './totals';

export type AdviceTopic = Caution | 'tooWet' | 'tooDry' | 'foodWithoutBedding' | 'unknownMoisture';

export interface Advice {
  topic: AdviceTopic;
  /** An alert is shown without scrolling. Other advice is a quiet note. */
  isAlert: boolean;
  title: string;
  text: string;
}

export const MIN_BEDDING_PCT = 25;
const MAX_LISTED_NAME_COUNT = 3;

/** Lists the heaviest lines first, so a shortened list keeps the names that matter most. */
function formatMaterialNames(measuredLines: MeasuredLine<Portion>[]): string {
  const sortedNames = measuredLines
    .map(({ line, grams }) => ({ name: `“${line.materialSnapshot.name}”`, grams }))
    .sort(
      (first, second) =>
        second.grams.comparedTo(first.grams) || (first.name < second.name ? -1 : 1),
    )
    .map(({ name }) => name);
  const names = [...new Set(sortedNames)];
  const unlistedCount = names.length - MAX_LISTED_NAME_COUNT;
  return formatList(
    unlistedCount > 0 ? [...names.slice(0, MAX_LISTED_NAME_COUNT), `${unlistedCount} more`] : names,
  );
}

/** Returns the lines' share of the dry mass, plus the inert lines' share of the total weight. */
function calculateSharePct(
  measuredLines: MeasuredLine<Portion>[],
  totals: MixTotals<Portion>,
): number {
  const dryGrams = sumDecimals(measuredLines.map((measured) => measured.dryGrams));
  const inertGrams = sumDecimals(
    measuredLines.filter(({ line }) => line.materialSnapshot.isInert).map(({ grams }) => grams),
  );
  return calculatePct(dryGrams, totals.totalDryGrams)
    .plus(calculatePct(inertGrams, totals.totalGrams))
    .toNumber();
}

function getCautionAdvice(caution: Caution, totals: MixTotals<Portion>): Advice | null {
  const rule = CAUTION_RULES[caution];
  const affectedLines = totals.measuredLines.filter(({ line }) =>
    line.materialSnapshot.cautions.includes(caution),
  );
  const sharePct = calculateSharePct(affectedLines, totals);
  if (sharePct < rule.notePct) return null;
  return {
    topic: caution,
    isAlert: rule.alertPct !== null && sharePct >= rule.alertPct,
    title: rule.summary,
    text: `${formatMaterialNames(affectedLines)} ${rule.riskAndRemedy}`,
  };
}

function getBeddingAdvice(totals: MixTotals<Portion>): Advice | null {
  const organicLines = totals.measuredLines.filter(({ line }) => !line.materialSnapshot.isInert);
  const hasFood = organicLines.some(({ line }) => line.materialSnapshot.category === 'food');
  const beddingLines = organicLines.filter(
    ({ line: { materialSnapshot: material } }) =>
      material.category === 'bedding' ||
      (material.category === 'garden' && getMaterialTag(material) === 'brown'),
  );
  if (!hasFood || calculateSharePct(beddingLines, totals) >= MIN_BEDDING_PCT) return null;
  return {
    topic: 'foodWithoutBedding',
    isAlert: true,
    title: 'Needs bedding',
    text: 'This is food, not bedding. Feed small amounts under damp bedding.',
  };
}

function getWaterAdvice(totals: MixTotals<Portion>, formatter: Formatter): Advice | null {
  const { moisturePct, waterToAddGrams } = totals;
  if (moisturePct?.greaterThan(MOISTURE_PCT_BAND.max)) {
    return {
      topic: 'tooWet',
      isAlert: true,
      title: 'Too wet',
      text: `At ${formatter.formatNumber(moisturePct, 1)}% water this mix can run short of air, so stir in dry bedding such as shredded cardboard.`,
    };
  }
  if (!waterToAddGrams?.greaterThan(0)) return null;
  return {
    topic: 'tooDry',
    isAlert: false,
    title: `Add ${formatter.formatWater(waterToAddGrams)} of water`,
    text: `That brings the mix to ${TARGET_MOISTURE_PCT}% water, as damp as a wrung-out sponge.`,
  };
}

function getUnknownMoistureAdvice(totals: MixTotals<Portion>, options: MixOptions): Advice | null {
  const unknownLines = totals.measuredLines.filter(({ line }) => isCountedAsDry(line, options));
  if (unknownLines.length === 0) return null;
  return {
    topic: 'unknownMoisture',
    isAlert: false,
    title: 'Water content unknown',
    text: `The ratio counts ${formatMaterialNames(unknownLines)} as dry, so enter a water % for a truer figure.`,
  };
}

/** Returns alerts before notes, each most severe first. */
export function getMixAdvice(
  totals: MixTotals<Portion>,
  options: MixOptions,
  formatter: Formatter,
): Advice[] {
  const cautionAdvice = CAUTIONS.map((caution) => getCautionAdvice(caution, totals));
  const mixAdvice = [
    getWaterAdvice(totals, formatter),
    getBeddingAdvice(totals),
    getUnknownMoistureAdvice(totals, options),
  ];
  const alerts = [...cautionAdvice, ...mixAdvice].filter(
    (advice): advice is Advice => advice?.isAlert === true,
  );
  const notes = [...mixAdvice, ...cautionAdvice].filter(
    (advice): advice is Advice => advice?.isAlert === false,
  );
  return [...alerts, ...notes];
}

export function filterAlerts(advice: readonly Advice[]): Advice[] {
  return advice.filter(({ isAlert }) => isAlert);
}

/** Returns the alerts that the mix would have with portion added, and that currentAlerts lacks. */
export function listNewAlerts(
  totals: MixTotals<Portion>,
  currentAlerts: readonly Advice[],
  portion: Portion,
  options: MixOptions,
  formatter: Formatter,
): Advice[] {
  const newTotals = sumMeasuredLines(
    [...totals.measuredLines, measureLine(portion, options)],
    options,
  );
  return filterAlerts(getMixAdvice(newTotals, options, formatter)).filter(
    (alert) => !currentAlerts.some(({ topic }) => topic === alert.topic),
  );
}
