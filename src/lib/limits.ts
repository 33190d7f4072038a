// Each input's limits, declared once for the forms and the storage schemas.

export interface NumberRange {
  min: number;
  max: number;
  decimalPlaces: number;
}

export const AMOUNT_RANGE: NumberRange = { min: 0.001, max: 100_000, decimalPlaces: 3 };
export const CN_RATIO_RANGE: NumberRange = { min: 0.5, max: 1000, decimalPlaces: 2 };
export const NITROGEN_PCT_RANGE: NumberRange = { min: 0.01, max: 20, decimalPlaces: 3 };
export const MOISTURE_PCT_RANGE: NumberRange = { min: 0, max: 97, decimalPlaces: 1 };
export const GRAMS_PER_CUP_RANGE: NumberRange = { min: 1, max: 1000, decimalPlaces: 1 };
export const TARGET_RATIO_RANGE: NumberRange = { min: 25, max: 60, decimalPlaces: 0 };

export const MAX_MATERIAL_NAME_LENGTH = 40;
export const MAX_RECIPE_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_LINE_COUNT = 200;
export const MAX_RECENT_MATERIAL_COUNT = 8;
