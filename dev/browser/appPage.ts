// Steps for driving the dev entry in Chromium, shared by e2e tests, screenshots and benchmarks.
import type { BrowserContextOptions, Page } from '@playwright/test';

import type { StoredState } from '@/state/storage/codecs';

import { createLabelPattern, createMaterialRowPattern } from '../labelPattern';

/** A string is stored as it is, and any other value as JSON. */
export type StoredValues = { [Key in keyof StoredState]?: StoredState[Key] | string } & {
  schemaVersion?: number;
};

export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: 'en-US',
} satisfies BrowserContextOptions;

/** Writes storedValues before the first launch only, so a reload keeps what the app wrote. */
export async function seedStorage(page: Page, storedValues: StoredValues): Promise<void> {
  const entries = Object.entries(storedValues).map(
    ([key, value]) =>
      [`wormwell.${key}`, typeof value === 'string' ? value : JSON.stringify(value)] as const,
  );
  await page.addInitScript((seedEntries) => {
    if (localStorage.length > 0) return;
    for (const [key, value] of seedEntries) localStorage.setItem(key, value);
  }, entries);
}

export async function openApp(
  page: Page,
  storedValues: StoredValues = {},
  route = '/',
): Promise<void> {
  await seedStorage(page, storedValues);
  await page.goto(route);
  await page.getByRole('heading').first().waitFor();
}

/** Clicks the topmost visible control whose accessible label matches label. */
export async function press(page: Page, label: string | RegExp): Promise<void> {
  await page.getByLabel(createLabelPattern(label)).filter({ visible: true }).last().click();
}

export async function typeText(page: Page, label: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name: label, exact: true }).last().fill(text);
}

export async function chooseMaterial(page: Page, name: string): Promise<void> {
  await press(page, 'Choose a material');
  await typeText(page, 'Search materials', name);
  await press(page, createMaterialRowPattern(name));
}

/** Scrolls every scrollable area to its end. */
export async function scrollToEnd(page: Page): Promise<void> {
  await page.evaluate(() => {
    for (const element of document.querySelectorAll('div')) {
      if (getComputedStyle(element).overflowY === 'auto') element.scrollTop = element.scrollHeight;
    }
  });
}

export async function failStorageWrites(page: Page): Promise<void> {
  await page.evaluate(
    "Storage.prototype.setItem = () => { throw new Error('Simulated write failure'); }; undefined",
  );
}
