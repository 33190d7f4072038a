// Writes screenshots/<size>-<theme>-<data set>/<state>.png. `--grep` selects by any of the four.
import { test } from '@playwright/test';

import { enterState } from './appState';
import { DATA_SETS } from './dataSets';
import { APP_STATES } from './states';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

for (const viewport of VIEWPORTS) {
  for (const colorScheme of ['light', 'dark'] as const) {
    for (const [dataSetName, data] of Object.entries(DATA_SETS)) {
      const variant = `${viewport.width}-${colorScheme}-${dataSetName}`;
      test.describe(variant, () => {
        test.use({ viewport, colorScheme, deviceScaleFactor: 2 });
        for (const state of APP_STATES) {
          test(state.name, async ({ page }) => {
            await enterState(page, state, data);
            await page.screenshot({ path: `screenshots/${variant}/${state.name}.png` });
          });
        }
      });
    }
  }
}
