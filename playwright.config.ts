import { defineConfig } from '@playwright/test';

import { PHONE_CONTEXT } from './dev/browser/appPage';
import { getLaunchOptions } from './dev/browser/chromium';

const PREVIEW_PORT = 8090;
/** Set APP_URL to use a running `npm run dev` instead of a new minified build. */
const appUrl = process.env.APP_URL;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '75%',
  timeout: 90_000,
  reporter: 'dot',
  use: {
    ...PHONE_CONTEXT,
    baseURL: appUrl ?? `http://localhost:${PREVIEW_PORT}`,
    actionTimeout: 30_000,
    launchOptions: getLaunchOptions(),
  },
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    { name: 'screenshots', testDir: 'dev/screenshots' },
  ],
  webServer: appUrl
    ? undefined
    : { command: 'npm run preview', port: PREVIEW_PORT, timeout: 600_000 },
});
