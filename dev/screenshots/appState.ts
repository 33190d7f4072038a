import type { Page } from '@playwright/test';

import { openApp, press, type StoredValues } from '../browser/appPage';
import type { DataSet } from './dataSets';

/** One screen, sheet, dialog or toast, and the steps that reach it. */
export interface AppState {
  name: string;
  route?: string;
  /** Replaces the data set's values for these keys. */
  storedValues?: StoredValues | ((data: DataSet) => StoredValues);
  /** A label to press, or any other step. */
  steps?: (string | RegExp | ((page: Page, data: DataSet) => Promise<unknown>))[];
}

/** Long enough for springs and fades to end. */
const ANIMATION_DURATION_MS = 500;

export async function enterState(page: Page, state: AppState, data: DataSet): Promise<void> {
  const { storedValues, steps = [] } = state;
  const overrides = typeof storedValues === 'function' ? storedValues(data) : storedValues;
  await openApp(
    page,
    { draft: data.draft, materials: [data.material], recipes: data.recipes, ...overrides },
    state.route,
  );
  for (const step of steps) {
    await (typeof step === 'function' ? step(page, data) : press(page, step));
  }
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}
