// Steps that move a file in or out of the dev entry in Chromium.
import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { press } from './appPage';

/** Presses Restore, picks a file that holds text, and waits for the dialog that follows. */
export async function chooseBackupFile(page: Page, text: string): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, 'Restore'),
  ]);
  await fileChooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
  await page.getByRole('dialog').waitFor();
}

/** Presses "Save to a folder" and returns the downloaded file. */
export async function downloadFile(page: Page): Promise<{ fileName: string; text: string }> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, 'Save to a folder'),
  ]);
  return {
    fileName: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}
