import * as fc from 'fast-check';

import { getMixAdvice } from '@/lib/advice';
import { CAUTIONS } from '@/lib/schemas';
import { calculateMixTotals } from '@/lib/totals';

import { FORMATTER } from '../logicHelpers';
import {
  linesArbitrary,
  optionsArbitrary,
  permutedLinesArbitrary,
  RUN_PARAMETERS,
} from './arbitraries';

function getAdvice(lines, options) {
  return getMixAdvice(calculateMixTotals(lines, options), options, FORMATTER);
}

it('gives the same advice, word for word, in any line order', () => {
  fc.assert(
    fc.property(permutedLinesArbitrary, optionsArbitrary, ([lines, permutedLines], options) => {
      expect(getAdvice(permutedLines, options)).toEqual(getAdvice(lines, options));
    }),
    RUN_PARAMETERS,
  );
});

it('lists alerts before notes', () => {
  fc.assert(
    fc.property(linesArbitrary, optionsArbitrary, (lines, options) => {
      const severities = getAdvice(lines, options).map(({ isAlert }) =>
        isAlert ? 'alert ' : 'note ',
      );
      expect(severities.join('')).toMatch(/^(alert )*(note )*$/);
    }),
    RUN_PARAMETERS,
  );
});

it('lists the cautions of each severity once, most harmful first', () => {
  fc.assert(
    fc.property(linesArbitrary, optionsArbitrary, fc.boolean(), (lines, options, isAlert) => {
      const topics = getAdvice(lines, options)
        .filter((advice) => advice.isAlert === isAlert && CAUTIONS.includes(advice.topic))
        .map(({ topic }) => topic);
      expect(topics).toEqual(CAUTIONS.filter((caution) => topics.includes(caution)));
    }),
    RUN_PARAMETERS,
  );
});
