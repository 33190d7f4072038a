import * as fc from 'fast-check';

import { createHint, createHintCandidate, suggestHints } from '@/lib/hint';
import { addLine } from '@/lib/mixLines';
import { parseAmount } from '@/lib/parseNumber';
import { calculateMixTotals } from '@/lib/totals';

import { US_LOCALE } from '../fakes';
import { FORMATTER, unwrapResult } from '../logicHelpers';
import { linesArbitrary, materialArbitrary, optionsArbitrary, RUN_PARAMETERS } from './arbitraries';

/** Types the displayed amount of hint, adds it, and returns the ratio's distance from the target. */
function calculateDistanceAfterHint(lines, hint, options) {
  const { amount, unit } = unwrapResult(hint.roundedAmount);
  const typedAmount = unwrapResult(parseAmount(FORMATTER.formatNumber(amount), US_LOCALE));
  const { ratio } = calculateMixTotals(
    addLine(lines, { ...hint, amount: typedAmount, unit }, 'hint'),
    options,
  );
  return Math.abs(ratio.toNumber() - options.targetRatio);
}

it('lands within 0.5 of the target with the hint for any chosen material', () => {
  fc.assert(
    fc.property(linesArbitrary, materialArbitrary, optionsArbitrary, (lines, material, options) => {
      const hint = createHint(
        calculateMixTotals(lines, options),
        createHintCandidate(material),
        options,
      );
      fc.pre(hint?.roundedAmount.isOk ?? false);
      expect(calculateDistanceAfterHint(lines, hint, options)).toBeLessThanOrEqual(0.5);
    }),
    RUN_PARAMETERS,
  );
});

it('lands within 0.5 of the target with each suggestion that shows an amount', () => {
  fc.assert(
    fc.property(
      linesArbitrary,
      fc.array(materialArbitrary, { maxLength: 8 }),
      optionsArbitrary,
      (lines, recentMaterials, options) => {
        const hints = suggestHints(
          calculateMixTotals(lines, options),
          recentMaterials,
          options,
        ).filter(({ roundedAmount }) => roundedAmount.isOk);
        fc.pre(hints.length > 0);
        for (const hint of hints) {
          expect(calculateDistanceAfterHint(lines, hint, options)).toBeLessThanOrEqual(0.5);
        }
      },
    ),
    RUN_PARAMETERS,
  );
});
