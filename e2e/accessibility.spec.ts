import { expect, test } from '@playwright/test';
import axe from 'axe-core';

import { enterState } from '../dev/screenshots/appState';
import { DATA_SETS } from '../dev/screenshots/dataSets';
import { APP_STATES } from '../dev/screenshots/states';

const WCAG_22_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Each theme is paired with one size and data set, so two runs cover all six. */
const VARIANTS = [
  { colorScheme: 'light', viewport: { width: 390, height: 844 }, data: DATA_SETS.ordinary },
  { colorScheme: 'dark', viewport: { width: 320, height: 568 }, data: DATA_SETS.extreme },
] as const;

for (const { colorScheme, viewport, data } of VARIANTS) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme, viewport });
    for (const state of APP_STATES) {
      test(`${state.name} has no WCAG 2.2 AA violation`, async ({ page }) => {
        await enterState(page, state, data);
        await page.evaluate(axe.source);
        const { violations } = await page.evaluate(
          (tags) => window.axe.run({ runOnly: tags }),
          WCAG_22_AA_TAGS,
        );
        const failures = violations.flatMap(({ id, nodes }) =>
          nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
        );
        expect(failures).toEqual([]);
      });
    }
  });
}
