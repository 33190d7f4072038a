import type { Page } from '@playwright/test';

import { MAX_BACKUP_BYTE_COUNT } from '@/lib/backup/backupFile';

import { buildBackupText } from '../../backupBuilders';
import { failStorageWrites, scrollToEnd, typeText } from '../../browser/appPage';
import { chooseBackupFile } from '../../browser/fileSteps';
import type { AppState } from '../appState';
import type { DataSet } from '../dataSets';

const DETAIL = '/recipe/weekly';
const SETTINGS = '/settings';
const SAVE = 'Save to a folder';
const EMPTY_STORAGE = { materials: [], recipes: [] };

async function failDownloads(page: Page): Promise<void> {
  await page.evaluate('delete URL.createObjectURL');
}

async function failPrinting(page: Page): Promise<void> {
  await page.evaluate(
    "Object.defineProperty(HTMLIFrameElement.prototype, 'contentWindow', { get: () => ({}) }); undefined",
  );
}

/** The print frame is never attached, so its load event never fires. */
async function suspendPrinting(page: Page): Promise<void> {
  await page.evaluate('document.body.append = () => {}; undefined');
}

async function restartWithUnreadRecipes(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key === 'wormwell.recipes') throw new Error('Simulated read failure');
      return getItem.call(this, key);
    };
  });
  await page.reload();
}

function chooseIdenticalBackup(page: Page, { material, recipes }: DataSet): Promise<void> {
  return chooseBackupFile(page, buildBackupText({ materials: [material], recipes }));
}

function chooseDifferingBackup(page: Page, { material, recipe }: DataSet): Promise<void> {
  const recipes = [
    { ...recipe, notes: 'An earlier version.' },
    { ...recipe, id: 'winter', name: 'Winter feed' },
  ];
  return chooseBackupFile(page, buildBackupText({ materials: [material], recipes }));
}

function createRejectedState(name: string, createText: () => string): AppState {
  return { name, route: SETTINGS, steps: [(page) => chooseBackupFile(page, createText())] };
}

export const EXPORT_STATES: AppState[] = [
  { name: 'export', route: DETAIL, steps: ['Export'] },
  {
    name: 'export-csv',
    route: DETAIL,
    steps: ['Export', 'CSV', (page) => typeText(page, 'File name', 'Bin 1/2')],
  },
  { name: 'export-busy', route: DETAIL, steps: ['Export', suspendPrinting, SAVE] },
  { name: 'export-failed', route: DETAIL, steps: ['Export', 'CSV', failDownloads, SAVE] },
  { name: 'export-share-failed', route: DETAIL, steps: ['Export', 'CSV', failDownloads, 'Share'] },
  { name: 'export-saved', route: DETAIL, steps: ['Export', 'CSV', SAVE] },
  { name: 'print-busy', route: DETAIL, steps: [suspendPrinting, 'Print'] },
  { name: 'print-unavailable', route: DETAIL, steps: [failPrinting, 'Print'] },
  { name: 'backup-rows', route: SETTINGS, steps: [scrollToEnd] },
  { name: 'backup', route: SETTINGS, steps: ['Back up'] },
  { name: 'backup-partial', route: SETTINGS, steps: [restartWithUnreadRecipes, 'OK', 'Back up'] },
  {
    name: 'backup-refused',
    route: SETTINGS,
    storedValues: { schemaVersion: 2 },
    steps: ['OK', 'Back up'],
  },
  { name: 'backup-saved', route: SETTINGS, steps: ['Back up', SAVE] },
  { name: 'backup-failed', route: SETTINGS, steps: ['Back up', failDownloads, SAVE] },
  { name: 'restore', route: SETTINGS, storedValues: EMPTY_STORAGE, steps: [chooseIdenticalBackup] },
  { name: 'restore-merge', route: SETTINGS, steps: [chooseDifferingBackup] },
  { name: 'restore-nothing-new', route: SETTINGS, steps: [chooseIdenticalBackup] },
  {
    name: 'restore-partial',
    route: SETTINGS,
    storedValues: EMPTY_STORAGE,
    steps: [
      (page, { material }) =>
        chooseBackupFile(
          page,
          buildBackupText({ materials: [material], unreadParts: ['recipes'] }),
        ),
    ],
  },
  { name: 'restore-done', route: SETTINGS, steps: [chooseDifferingBackup, 'Restore backup'] },
  {
    name: 'restore-interrupted',
    route: SETTINGS,
    steps: [chooseDifferingBackup, failStorageWrites, 'Restore backup'],
  },
  createRejectedState('restore-foreign', () => 'Material,Amount'),
  createRejectedState('restore-damaged', () => buildBackupText().slice(0, -20)),
  createRejectedState('restore-newer', () =>
    buildBackupText().replace('"version":1', '"version":2'),
  ),
  {
    name: 'restore-oversized',
    route: SETTINGS,
    steps: [
      (page) =>
        page.evaluate(
          `Object.defineProperty(File.prototype, 'size', { value: ${MAX_BACKUP_BYTE_COUNT + 1} }); undefined`,
        ),
      chooseIdenticalBackup,
    ],
  },
];
