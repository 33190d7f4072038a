// Shorthands for the tests of src/lib and src/state.
import { Formatter } from '@/lib/formatter';
import { getBuiltInMaterial } from '@/lib/library';
import { EMPTY_MATERIAL_FORM, parseMaterialForm, type MaterialForm } from '@/lib/materialForm';
import type { Result } from '@/lib/result';
import { DEFAULT_SETTINGS, type CustomMaterial, type MixOptions } from '@/lib/schemas';
import { calculateMixTotals } from '@/lib/totals';
import { createAppStore } from '@/state/store';

import { buildCustomMaterial, buildLines, type LineSpec } from '../dev/builders';
import { createFakeServices, US_LOCALE, type FakeStorage } from './fakes';

export const OPTIONS: MixOptions = DEFAULT_SETTINGS;
export const PLAIN_MASS_OPTIONS: MixOptions = { ...OPTIONS, isMoistureDensityEnabled: false };
export const FORMATTER = new Formatter('.', 'g');

/** Returns result.value, and throws result.message for a failure. */
export function unwrapResult<Value>(result: Result<Value>) {
  if (!result.isOk) throw new Error(`Expected a success, but got "${result.message}"`);
  return result.value;
}

/** Matches a failure whose message contains text. */
export function matchFailure(text: string) {
  return { isOk: false, message: expect.stringContaining(text) };
}

export function calculateTotals(...specs: LineSpec[]) {
  return calculateMixTotals(buildLines(...specs), OPTIONS);
}

/** Builds a dry material with 1 % nitrogen. */
export function buildDryMaterial(cnRatio: number, overrides: Partial<CustomMaterial> = {}) {
  return buildCustomMaterial({ name: `C:N ${cnRatio}`, cnRatio, moisturePct: 0, ...overrides });
}

export function buildLine(...spec: LineSpec) {
  return buildLines(spec)[0]!;
}

export function listBuiltInMaterials(...materialIds: string[]) {
  return materialIds.map(getBuiltInMaterial);
}

export function buildMaterialValues(fields: Partial<MaterialForm> = {}) {
  const form = { ...EMPTY_MATERIAL_FORM, name: 'Duck bedding', cnRatio: '50', ...fields };
  const { values, errors } = parseMaterialForm(form, US_LOCALE);
  if (!values) throw new Error(`fields are invalid: ${JSON.stringify(errors)}`);
  return values;
}

/** Creates a store on storage, as a launch of the app does. */
export function launchStore(storage: FakeStorage) {
  return createAppStore({ ...createFakeServices(), storage });
}
