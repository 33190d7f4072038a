import { expect, test, type Page } from '@playwright/test';

import { openApp, press, typeText } from '../dev/browser/appPage';
import { chooseBackupFile, downloadFile } from '../dev/browser/fileSteps';
import { SAMPLE_MATERIAL, SAMPLE_RECIPES } from '../dev/sampleData';

const STORED_VALUES = { materials: [SAMPLE_MATERIAL], recipes: SAMPLE_RECIPES };

function readStoredCollections(page: Page) {
  return page.evaluate(() =>
    ['materials', 'recipes'].map((key) => JSON.parse(localStorage.getItem(`wormwell.${key}`)!)),
  );
}

test('a recipe downloads as CSV under the typed name', async ({ page }) => {
  await openApp(page, STORED_VALUES, '/recipe/weekly');
  await press(page, 'Export');
  await press(page, 'CSV');
  await typeText(page, 'File name', 'Bin 1/2');

  const { fileName, text } = await downloadFile(page);

  expect(fileName).toBe('Bin 1-2.csv');
  expect(text).toMatch(/^\ufeffRecipe,Line,Material,/);
  expect(text).toContain('\r\nWeekly feed,2,"Coffee grounds, wet",300,g,');
  expect(text).toContain('\r\nWeekly feed,Total,,,,1645.8,,42.0,');
  await expect(page.getByText('Saved “Bin 1-2.csv”')).toBeVisible();
});

test('back up, reset and restore brings the same data back', async ({ page }) => {
  await openApp(page, STORED_VALUES, '/settings');
  const originalCollections = await readStoredCollections(page);
  await press(page, 'Back up');
  const { text } = await downloadFile(page);
  await press(page, 'Reset custom data');
  await press(page, 'Reset data');
  expect((await readStoredCollections(page))[1]).toEqual([]);

  await chooseBackupFile(page, text);
  await press(page, 'Restore backup');

  await expect(page.getByText('Restored 3 recipes and 1 custom material')).toBeVisible();
  expect(await readStoredCollections(page)).toEqual(originalCollections);
  await page.goto('/recipes');
  await expect(page.getByText('Weekly feed')).toBeVisible();
});
