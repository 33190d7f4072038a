// The material editor's text fields, and their conversion to and from a material.
import { Decimal } from './decimal';
import type { Formatter } from './formatter';
import {
  CN_RATIO_RANGE,
  GRAMS_PER_CUP_RANGE,
  MAX_MATERIAL_NAME_LENGTH,
  MOISTURE_PCT_RANGE,
  NITROGEN_PCT_RANGE,
} from './limits';
import { getMaterialKind, type Material } from './materials';
import { parseNumber, parseOptionalNumber, type NumberLocale } from './parseNumber';
import { createFailure, createSuccess, getFailureMessage, type Result } from './result';
import type { Category, Caution, CustomMaterial } from './schemas';
import { parseName, parseNote } from './text';

export const ASSUMED_CARBON_PCT = 45;
/** Stored for an inert material to satisfy the schema. They are never displayed or calculated. */
const INERT_PLACEHOLDERS = { cnRatio: 10, nitrogenPct: 0.01 };

export const MOISTURE_PRESETS = [
  { label: 'Dry', moisturePct: 10 },
  { label: 'Damp', moisturePct: 50 },
  { label: 'Fresh', moisturePct: 80 },
  { label: 'Soggy', moisturePct: 90 },
] as const;

type TextField = 'name' | 'cnRatio' | 'nitrogenPct' | 'moisturePct' | 'gramsPerCup' | 'note';

export interface MaterialForm extends Record<TextField, string> {
  category: Category;
  isInert: boolean;
  cautions: Caution[];
}

export type MaterialValues = Omit<CustomMaterial, 'id' | 'builtIn' | 'createdAt' | 'updatedAt'>;

export interface ParsedMaterialForm {
  /** null while any field has an error. */
  values: MaterialValues | null;
  errors: Record<TextField, string | null>;
  /** null while the C:N field has an error. */
  cnRatio: number | null;
}

export const EMPTY_MATERIAL_FORM: MaterialForm = {
  name: '',
  category: 'bedding',
  isInert: false,
  cnRatio: '',
  nitrogenPct: '',
  moisturePct: '',
  gramsPerCup: '',
  note: '',
  cautions: [],
};

export function deriveNitrogenPct(cnRatio: number): number {
  return new Decimal(ASSUMED_CARBON_PCT).dividedBy(cnRatio).toNumber();
}

export function createMaterialForm(material: Material, formatter: Formatter): MaterialForm {
  const { name, category, isInert, cautions } = material;
  const hasTypedNitrogen = !isInert && !material.isNitrogenDerived;
  return {
    name,
    category,
    isInert,
    cnRatio: formatter.formatFieldValue(isInert ? null : material.cnRatio),
    nitrogenPct: formatter.formatFieldValue(hasTypedNitrogen ? material.nitrogenPct : null),
    moisturePct: formatter.formatFieldValue(isInert ? null : material.moisturePct),
    gramsPerCup: formatter.formatFieldValue(material.gramsPerCup),
    note: material.note ?? '',
    cautions,
  };
}

function parseNitrogenPct(
  text: string,
  cnRatio: number | null,
  locale: NumberLocale,
): Result<number | null> {
  const typedPct = parseOptionalNumber(text, NITROGEN_PCT_RANGE, locale);
  if (!typedPct.isOk || cnRatio === null) return typedPct;
  if (typedPct.value === null) {
    return deriveNitrogenPct(cnRatio) > NITROGEN_PCT_RANGE.max
      ? createFailure('A C:N this low needs its nitrogen %. Enter it here.')
      : typedPct;
  }
  return new Decimal(cnRatio).times(typedPct.value).greaterThan(100)
    ? createFailure('C:N × nitrogen comes to over 100% carbon. Lower one of them.')
    : typedPct;
}

export function parseMaterialForm(form: MaterialForm, locale: NumberLocale): ParsedMaterialForm {
  const { category, isInert, cautions } = form;
  const name = parseName(form.name, MAX_MATERIAL_NAME_LENGTH);
  const note = parseNote(form.note);
  const gramsPerCup = parseOptionalNumber(form.gramsPerCup, GRAMS_PER_CUP_RANGE, locale);
  const cnRatio = isInert
    ? createSuccess(INERT_PLACEHOLDERS.cnRatio)
    : parseNumber(form.cnRatio, CN_RATIO_RANGE, locale);
  const validCnRatio = cnRatio.isOk ? cnRatio.value : null;
  const nitrogenPct = isInert
    ? createSuccess(INERT_PLACEHOLDERS.nitrogenPct)
    : parseNitrogenPct(form.nitrogenPct, validCnRatio, locale);
  const moisturePct = parseOptionalNumber(
    isInert ? '' : form.moisturePct,
    MOISTURE_PCT_RANGE,
    locale,
  );

  const isValid =
    name.isOk &&
    note.isOk &&
    gramsPerCup.isOk &&
    cnRatio.isOk &&
    nitrogenPct.isOk &&
    moisturePct.isOk;
  return {
    cnRatio: validCnRatio,
    errors: {
      name: getFailureMessage(name),
      cnRatio: getFailureMessage(cnRatio),
      nitrogenPct: getFailureMessage(nitrogenPct),
      moisturePct: getFailureMessage(moisturePct),
      gramsPerCup: getFailureMessage(gramsPerCup),
      note: getFailureMessage(note),
    },
    values: isValid
      ? {
          name: name.value,
          category,
          cnRatio: cnRatio.value,
          nitrogenPct: nitrogenPct.value ?? deriveNitrogenPct(cnRatio.value),
          moisturePct: moisturePct.value,
          gramsPerCup: gramsPerCup.value,
          isInert,
          cautions,
          kind: getMaterialKind(cnRatio.value),
          isNitrogenDerived: nitrogenPct.value === null,
          aliases: [],
          note: note.value || null,
        }
      : null,
  };
}
