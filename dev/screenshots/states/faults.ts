import { failStorageWrites } from '../../browser/appPage';
import type { AppState } from '../appState';

export const FAULT_STATES: AppState[] = [
  { name: 'warning-damaged', storedValues: { recipes: '[{' } },
  { name: 'warning-newer-version', storedValues: { schemaVersion: 2 } },
  {
    name: 'warning-discarded',
    steps: [
      (page) => page.evaluate(() => localStorage.removeItem('wormwell.schemaVersion')),
      (page) => page.reload(),
      (page) => page.getByRole('dialog').waitFor(),
    ],
  },
  {
    name: 'warning-unreadable',
    steps: [
      (page) =>
        page.addInitScript(
          "Storage.prototype.getItem = () => { throw new Error('Simulated read failure'); }",
        ),
      (page) => page.reload(),
      (page) => page.getByRole('dialog').waitFor(),
    ],
  },
  { name: 'toast-write-failed', route: '/settings', steps: [failStorageWrites, 'Haptics'] },
  { name: 'not-found', route: '/unknown' },
  // The recipe list formats dates, so it throws while rendering without Intl.DateTimeFormat.
  { name: 'recovery', steps: [(page) => page.evaluate('delete Intl.DateTimeFormat'), 'Recipes'] },
];
