import { buildCustomMaterial } from '../../dev/builders';
import { buildLine, FORMATTER, OPTIONS, PLAIN_MASS_OPTIONS } from '../../test/logicHelpers';
import { Decimal } from './decimal';
import { formatMixSize, getLineText } from './lineText';
import { calculateLineMasses } from './totals';

const SOAKED_LINE = { ...buildLine('b-cardboard', 250), moisturePctOverride: 70 };

/** Returns the text of line in a mix of 1 kg. */
function getText(line, options = OPTIONS) {
  return getLineText(
    { line, ...calculateLineMasses(line, options) },
    new Decimal(1000),
    options,
    FORMATTER,
  );
}

it('shows the name, amount, C:N and share of a line', () => {
  expect(getText(buildLine('b-cardboard', 250))).toEqual({
    name: 'Shredded cardboard, dry',
    amount: '250 g',
    weight: null,
    details: 'C:N 563 · 25% of mix',
  });
});

it('shows the weight of a line measured by volume', () => {
  expect(getText(buildLine('b-cardboard', 10, 'cup'))).toMatchObject({
    amount: '10 cups',
    weight: '140 g',
  });
});

it('shows a moisture override', () => {
  expect(getText(SOAKED_LINE).details).toBe('C:N 563 · 25% of mix · 70% water');
});

it('hides the override when the water setting is off', () => {
  expect(getText(SOAKED_LINE, PLAIN_MASS_OPTIONS).details).toBe('C:N 563 · 25% of mix');
});

it('says that a line without a moisture is counted as dry', () => {
  expect(getText(buildLine(buildCustomMaterial(), 250)).details).toContain('counted as dry');
});

it('hides the placeholder C:N of an inert line', () => {
  expect(getText(buildLine('m-sand', 250)).details).toBe('C:N — · 25% of mix');
});

it('formats the size of a mix', () => {
  expect(formatMixSize(3, new Decimal(1645.8), FORMATTER)).toBe('3 materials · 1.6 kg');
});
