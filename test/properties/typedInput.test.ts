import * as fc from 'fast-check';
import * as v from 'valibot';

import { Formatter } from '@/lib/formatter';
import { parseAmount } from '@/lib/parseNumber';
import { mixLineSchema } from '@/lib/schemas';

import { GERMAN_LOCALE, US_LOCALE } from '../fakes';
import { amountArbitrary, RUN_PARAMETERS } from './arbitraries';

describe.each([
  ['en-US', US_LOCALE],
  ['de-DE', GERMAN_LOCALE],
  ['fr-FR', { decimalMark: ',', groupingMark: '\u202f' }],
  ['de-CH', { decimalMark: '.', groupingMark: '’' }],
  ['ar-EG', { decimalMark: '٫', groupingMark: '٬' }],
])('in %s', (_languageTag, locale) => {
  it('parses every displayed amount back to itself', () => {
    const formatter = new Formatter(locale.decimalMark, 'g');
    fc.assert(
      fc.property(amountArbitrary, (amount) => {
        expect(parseAmount(formatter.formatNumber(amount), locale)).toEqual({
          isOk: true,
          value: amount,
        });
      }),
      RUN_PARAMETERS,
    );
  });

  it('gives any text either a storable amount or a message', () => {
    const textArbitrary = fc.string({
      unit: fc.constantFrom(...'00115599..,,٫١ -e/x½'),
      maxLength: 8,
    });
    fc.assert(
      fc.property(textArbitrary, (text) => {
        const result = parseAmount(text, locale);
        if (result.isOk) expect(v.is(mixLineSchema.entries.amount, result.value)).toBe(true);
        else expect(result.message).toMatch(/^[A-Z].+\.$/);
      }),
      RUN_PARAMETERS,
    );
  });
});
