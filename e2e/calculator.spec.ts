import { expect, test } from '@playwright/test';

import { buildLargeState } from '../dev/benchmark/largeData';
import { chooseMaterial, openApp, press, typeText } from '../dev/browser/appPage';
import { buildDraft } from '../dev/builders';
import { BALANCED_MIX, TOO_GREEN_MIX } from '../dev/sampleData';
import { dragFinger } from './touch';

test('a new user builds a mix, fixes it, swipes, drags and finds it after a reload', async ({
  page,
  baseURL,
}) => {
  const problems: string[] = [];
  page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
  page.on('pageerror', (error) => problems.push(error.message));
  page.on(
    'request',
    (request) => !request.url().startsWith(baseURL!) && problems.push(request.url()),
  );
  const lines = page.getByTestId('mix-line');
  await openApp(page);

  for (const [name, amount] of [
    ['Vegetable scraps', '1000'],
    ['Coffee grounds, wet', '300'],
    ['Fine sand', '20'],
  ]) {
    await chooseMaterial(page, name);
    await expect(page.getByLabel('Amount', { exact: true })).toBeFocused();
    await typeText(page, 'Amount', amount);
    await press(page, 'Add');
  }
  await expect(page.getByLabel('Status: Too green')).toBeVisible();

  await press(page, 'Hint: add browns');
  await press(page, /^Add .* of Shredded cardboard, dry/);
  await expect(page.getByLabel('Ratio 42.0')).toBeVisible();

  await dragFinger(page, lines.nth(2), { x: -180 });
  await expect(lines).toHaveText([/^Vegetable/, /^Coffee/, /^Shredded/]);

  await dragFinger(page, page.getByTestId('drag-handle').nth(2), { y: -125 });
  await expect(lines).toHaveText([/^Shredded/, /^Vegetable/, /^Coffee/]);

  await page.reload();
  await expect(lines).toHaveText([/^Shredded/, /^Vegetable/, /^Coffee/]);
  await expect(page.getByLabel('Status: Worm-safe')).toBeVisible();
  expect(problems).toEqual([]);
});

test('holding a dragged line at the bottom edge scrolls it past the visible lines', async ({
  page,
}) => {
  const { draft } = buildLargeState({ recipeCount: 0, materialCount: 0, lineCount: 30 });
  await openApp(page, { draft });
  await dragFinger(page, page.getByTestId('drag-handle').first(), { y: 220, holdMs: 2500 });
  const getDraggedIndex = () =>
    page.evaluate(
      (id) => JSON.parse(localStorage['wormwell.draft']).lines.findIndex((line) => line.id === id),
      draft.lines[0].id,
    );
  await expect.poll(getDraggedIndex).toBeGreaterThan(7);
});

test('dragging a sheet down closes it', async ({ page }) => {
  await openApp(page, { draft: buildDraft(...TOO_GREEN_MIX) });
  await press(page, 'Hint: add browns');
  const title = page.getByRole('heading', { name: 'Add browns' });

  await dragFinger(page, title, { y: 200 });
  await expect(title).toBeHidden();
});

test('the ammonia alert of a balanced mix is visible without scrolling', async ({ page }) => {
  await openApp(page, { draft: buildDraft(['a-poultry-litter', 1, 'kg']) });
  await press(page, 'Hint: add browns');
  await press(page, /^Add .* of Shredded cardboard, dry/);
  await expect(page.getByLabel('Status: Worm-safe')).toBeInViewport();
  await expect(page.getByLabel('Alert: Gives off ammonia')).toBeInViewport({ ratio: 1 });
});

test('the alert icon scrolls to the advice below 200 lines', async ({ page }) => {
  const { lines } = buildDraft(...Array(200).fill(['a-poultry-litter', 10]));
  await openApp(page, { draft: { lines, sourceRecipeId: null, dirty: true } });
  await press(page, 'Show alerts');
  await expect(page.getByText('Before it goes in the bin')).toBeInViewport({ timeout: 30_000 });
});

test('the summary card has the same height in every state', async ({ browser }) => {
  const drafts = [
    buildDraft(),
    buildDraft(...BALANCED_MIX),
    buildDraft(['b-sawdust', 100000, 'gal']),
    buildDraft(['m-sand', 1]),
    buildDraft(['f-citrus-peel', 1, 'kg'], ['b-coir', 0.1]),
  ];
  const heights = new Set();
  for (const draft of drafts) {
    const page = await browser.newPage({ viewport: { width: 320, height: 568 } });
    await openApp(page, { draft });
    heights.add((await page.getByTestId('summary-card').boundingBox())!.height);
    await page.close();
  }
  expect(heights.size).toBe(1);
});

test('reduced motion leaves nothing animating', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page);
  await expect(page.getByTestId('highlight-selectMaterial')).toBeVisible();
  expect(await page.evaluate(() => document.getAnimations().length)).toBe(0);
});

test('a sheet keeps the focused field and its button in view when its height shrinks', async ({
  page,
}) => {
  await openApp(page, {}, '/sheets/material');
  const field = page.getByRole('textbox', { name: 'Grams per cup' });
  await field.click();
  await page.setViewportSize({ width: 390, height: 400 });
  await expect(field).toBeInViewport({ ratio: 1 });
  await expect(page.getByLabel('Save', { exact: true })).toBeInViewport({ ratio: 1 });
});

test('the second tap of a double tap does not reach the sheet that the first one opened', async ({
  page,
}) => {
  await openApp(page);
  const box = (await page.getByLabel('Choose a material').boundingBox())!;
  await page.touchscreen.tap(box.x + 40, box.y + 20);
  await page.touchscreen.tap(box.x + 40, box.y + 20);
  await press(page, 'Close');
  await expect(page.getByLabel('Choose a material')).toBeVisible();
});
