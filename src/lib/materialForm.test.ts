import { buildCustomMaterial } from '../../dev/builders';
import { GERMAN_LOCALE, US_LOCALE } from '../../test/fakes';
import { buildMaterialValues, FORMATTER } from '../../test/logicHelpers';
import { Formatter } from './formatter';
import { getBuiltInMaterial } from './library';
import { createMaterialForm, EMPTY_MATERIAL_FORM, parseMaterialForm } from './materialForm';

function parseFields(fields) {
  return parseMaterialForm(
    { ...EMPTY_MATERIAL_FORM, name: 'Duck bedding', cnRatio: '50', ...fields },
    US_LOCALE,
  );
}

describe('parseMaterialForm', () => {
  it('needs only a name and a C:N, and derives nitrogen from 45 % carbon', () => {
    expect(buildMaterialValues({ name: '  Duck bedding ', cnRatio: '50' })).toMatchObject({
      name: 'Duck bedding',
      cnRatio: 50,
      nitrogenPct: 0.9,
      isNitrogenDerived: true,
      moisturePct: null,
      gramsPerCup: null,
      note: null,
      kind: 'brown',
    });
  });

  it('keeps every typed value', () => {
    expect(
      buildMaterialValues({
        cnRatio: '15',
        nitrogenPct: '3',
        moisturePct: '0',
        gramsPerCup: '80,5',
        note: ' Aged ',
      }),
    ).toMatchObject({
      nitrogenPct: 3,
      isNitrogenDerived: false,
      moisturePct: 0,
      gramsPerCup: 80.5,
      note: 'Aged',
      kind: 'green',
    });
  });

  it.each([
    { name: '🪱'.repeat(40) },
    { cnRatio: '2.25' },
    { cnRatio: '1000' },
    { cnRatio: '0.5', nitrogenPct: '20' },
    { cnRatio: '50', nitrogenPct: '2' },
    { nitrogenPct: '0.01' },
    { moisturePct: '97' },
    { gramsPerCup: '1' },
    { gramsPerCup: '1000' },
  ])('accepts the limit %j', (fields) => {
    expect(parseFields(fields).values).not.toBeNull();
  });

  it.each([
    ['name', 'Enter a name', { name: '  ' }],
    ['name', '40 characters', { name: 'a'.repeat(41) }],
    ['cnRatio', 'Enter a number', { cnRatio: '' }],
    ['cnRatio', '0.5 or more', { cnRatio: '0.49' }],
    ['cnRatio', '1000 or less', { cnRatio: '1001' }],
    ['nitrogenPct', 'needs its nitrogen', { cnRatio: '2.24' }],
    ['nitrogenPct', 'over 100% carbon', { nitrogenPct: '2.001' }],
    ['nitrogenPct', '20 or less', { cnRatio: '1', nitrogenPct: '21' }],
    ['nitrogenPct', '0.01 or more', { nitrogenPct: '0.009' }],
    ['moisturePct', '97 or less', { moisturePct: '97.1' }],
    ['gramsPerCup', '1 or more', { gramsPerCup: '0.9' }],
    ['note', '2000 characters', { note: 'a'.repeat(2001) }],
  ])('reports only %s, with "%s"', (field, expectedText, fields) => {
    const { values, errors } = parseFields(fields);
    expect(values).toBeNull();
    expect(Object.entries(errors).filter(([, message]) => message)).toEqual([
      [field, expect.stringContaining(expectedText)],
    ]);
  });

  it('returns the C:N while another field has an error', () => {
    expect(parseFields({ name: '' }).cnRatio).toBe(50);
  });

  it('stores placeholders for an inert material and ignores its hidden fields', () => {
    expect(
      buildMaterialValues({ isInert: true, cnRatio: 'x', nitrogenPct: 'x', moisturePct: 'x' }),
    ).toMatchObject({ isInert: true, cnRatio: 10, nitrogenPct: 0.01, moisturePct: null });
  });
});

describe('createMaterialForm', () => {
  it('lets derived nitrogen follow a C:N edit', () => {
    const form = createMaterialForm(buildCustomMaterial(buildMaterialValues()), FORMATTER);
    expect(buildMaterialValues({ ...form, cnRatio: '15' }).nitrogenPct).toBe(3);
  });

  it('hides the placeholders of an inert material', () => {
    expect(createMaterialForm(getBuiltInMaterial('m-sand'), FORMATTER)).toMatchObject({
      cnRatio: '',
      nitrogenPct: '',
      moisturePct: '',
      gramsPerCup: '379',
    });
  });

  it('prefills text that parses back in a comma locale', () => {
    const form = createMaterialForm(
      buildCustomMaterial({ nitrogenPct: 1.125 }),
      new Formatter(',', 'g'),
    );
    expect(form.nitrogenPct).toBe('1,125');
    expect(parseMaterialForm(form, GERMAN_LOCALE).values?.nitrogenPct).toBe(1.125);
  });
});
