import { screen } from 'expo-router/testing-library';

import { DEFAULT_SETTINGS } from '@/lib/schemas';
import type { ExportFile, PickOutcome } from '@/services/types';

import { buildBackupText } from '../../dev/backupBuilders';
import { SAMPLE_MATERIAL, WEEKLY_FEED_RECIPE } from '../../dev/sampleData';
import { createFakeServices } from '../fakes';
import { press, renderApp } from '../renderApp';
import { pressTwice } from '../steps';

const SAVE = 'Save to a folder';
const DATA = {
  materials: [SAMPLE_MATERIAL],
  recipes: [WEEKLY_FEED_RECIPE],
  settings: { ...DEFAULT_SETTINGS, targetRatio: 30 },
};
const BACKUP_TEXT = buildBackupText(DATA);

function openSettings(services = createFakeServices(DATA)) {
  return renderApp(services, '/settings');
}

function readBackup([file]: ExportFile[]) {
  return JSON.parse((file as { text: string }).text);
}

async function pickFile(textOrOutcome: string | PickOutcome, storedValues = {}) {
  const services = await openSettings(createFakeServices(storedValues));
  services.exporter.pickOutcome =
    typeof textOrOutcome === 'string' ? { status: 'picked', text: textOrOutcome } : textOrOutcome;
  services.storage.writtenKeys = [];
  await press('Restore');
  return services;
}

describe('back up', () => {
  it('saves the materials, recipes, settings and recovery keys', async () => {
    const { exporter } = await openSettings(createFakeServices({ ...DATA, 'recovery.draft.1': 7 }));
    await press('Back up');
    await press(SAVE);

    expect(readBackup(exporter.savedFiles)).toMatchObject({
      ...DATA,
      unreadParts: [],
      recovery: { 'recovery.draft.1': '7' },
    });
    expect(screen.getByText(/^Saved “wormwell-backup-[\d-]+\.json”$/)).toBeOnTheScreen();
  });

  it('shares the backup', async () => {
    const { exporter } = await openSettings();
    await press('Back up');
    await press('Share');
    expect(readBackup(exporter.sharedFiles)).toMatchObject(DATA);
  });

  it('is silent on cancellation', async () => {
    const { exporter } = await openSettings();
    exporter.behavior = 'cancel';
    await press('Back up');
    await press(SAVE);
    expect(screen.queryByText(/Could not|Saved “/)).toBeNull();
  });

  it('shows a failure and offers a retry', async () => {
    const { exporter } = await openSettings();
    exporter.behavior = 'fail';
    await press('Back up');
    await press(SAVE);
    expect(screen.getByText('Could not save file')).toBeOnTheScreen();

    await press('Try again');
    expect(screen.getByText('Back up your data')).toBeOnTheScreen();
  });

  it('saves once on double taps', async () => {
    const { exporter } = await openSettings();
    await pressTwice('Back up');
    await pressTwice(SAVE);
    expect(exporter.savedFiles).toHaveLength(1);
    expect(screen.queryByLabelText(SAVE)).toBeNull();
  });

  it.each([
    ['recipes', 'recipes'],
    ['recovery.draft.1', 'recovery'],
  ])('is labelled partial when %s is unreadable', async (unreadKey, part) => {
    const services = createFakeServices({ ...DATA, 'recovery.draft.1': 7 });
    services.storage.shouldFailRead = (key) => key === unreadKey;
    await openSettings(services);
    if (part === 'recipes') await press('OK');
    await press('Back up');
    expect(screen.getByText(/could not be read and will be missing/)).toBeOnTheScreen();

    await press(SAVE);
    expect(services.exporter.savedFiles[0].fileName).toMatch(/^wormwell-partial-backup-/);
    expect(readBackup(services.exporter.savedFiles).unreadParts).toEqual([part]);
  });

  it('is refused when nothing was read', async () => {
    await openSettings(createFakeServices({ ...DATA, schemaVersion: 2 }));
    await press('OK');
    await press('Back up');
    expect(screen.getByText('Cannot back up')).toBeOnTheScreen();
    expect(screen.queryByLabelText(SAVE)).toBeNull();
  });
});

describe('restore', () => {
  it('previews the additions and writes nothing on Cancel', async () => {
    const { storage } = await pickFile(BACKUP_TEXT);
    expect(screen.getByText('Adds 1 recipe and 1 custom material')).toBeOnTheScreen();

    await press('Cancel');
    expect(storage.writtenKeys).toEqual([]);
  });

  it('adds the records, and by default neither settings nor recovery keys', async () => {
    const { storage } = await pickFile(buildBackupText({ ...DATA, recovery: { settings: '{' } }));
    expect(screen.getByLabelText('Use its settings')).not.toBeChecked();
    await press('Restore backup');

    expect(storage.writtenKeys).toEqual(['materials', 'recipes']);
    expect(storage.readJson('recipes')).toEqual(DATA.recipes);
    expect(screen.getByText('Restored 1 recipe and 1 custom material')).toBeOnTheScreen();
  });

  it('applies the settings when the user agrees', async () => {
    const { storage } = await pickFile(BACKUP_TEXT);
    await press('Use its settings');
    await press('Restore backup');
    expect(storage.readJson('settings')).toEqual(DATA.settings);
  });

  it('has nothing to confirm when every record is stored', async () => {
    await pickFile(BACKUP_TEXT, DATA);
    expect(screen.getByText('Skips 2 items')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Restore backup')).toBeNull();
  });

  it('keeps both versions of a recipe that differs', async () => {
    const editedRecipe = { ...WEEKLY_FEED_RECIPE, notes: 'Edited' };
    const { storage } = await pickFile(BACKUP_TEXT, { recipes: [editedRecipe] });
    await press('Restore backup');
    expect(storage.readJson('recipes')).toMatchObject([
      editedRecipe,
      { name: 'Weekly feed (restored)', notes: WEEKLY_FEED_RECIPE.notes },
    ]);
  });

  it('does not offer settings that a partial backup lacks', async () => {
    await pickFile(buildBackupText({ ...DATA, unreadParts: ['settings'] }));
    expect(screen.getByText(/partial backup, made without your settings/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Use its settings')).toBeNull();
  });

  it.each<[string, string | PickOutcome]>([
    ['not a Wormwell backup', '{"recipes":[]}'],
    ['damaged', BACKUP_TEXT.slice(0, -5)],
    ['newer Wormwell', BACKUP_TEXT.replace('"version":1', '"version":2')],
    ['over 100 MB', { status: 'tooLarge' }],
  ])('rejects a file with "%s" and changes nothing', async (cause, file) => {
    const { storage } = await pickFile(file);
    expect(screen.getByText(new RegExp(`${cause}.*Nothing was changed`))).toBeOnTheScreen();
    expect(storage.writtenKeys).toEqual([]);
  });

  it('reports a file that cannot be read', async () => {
    const { exporter } = await openSettings();
    exporter.behavior = 'fail';
    await press('Restore');
    expect(screen.getByText(/could not be opened/)).toBeOnTheScreen();
  });

  it('is silent on cancellation', async () => {
    await pickFile({ status: 'cancelled' });
    expect(screen.queryByLabelText('Dismiss dialog')).toBeNull();
  });

  it.each([
    ['materials', /^Nothing was restored\./],
    ['recipes', /^Added 1 custom material, but not your recipes\./],
    ['settings', /^Added 1 recipe and 1 custom material, but not your settings\./],
  ])('reports a failed write of %s, and a retry completes it', async (failingKey, message) => {
    const { storage } = await pickFile(BACKUP_TEXT);
    storage.shouldFailWrite = (key) => key === failingKey;
    await press('Use its settings');
    await press('Restore backup');
    expect(screen.getByText(message)).toBeOnTheScreen();
    await press('Try again');

    storage.shouldFailWrite = () => false;
    await press('Try again');
    expect(storage.writtenKeys).toEqual(['materials', 'recipes', 'settings']);
    expect(screen.getByText(/^Restored /)).toBeOnTheScreen();
  });

  it('keeps the current settings when the backup’s cannot be written', async () => {
    const { storage } = await pickFile(BACKUP_TEXT);
    storage.shouldFailWrite = (key) => key === 'settings';
    await press('Use its settings');
    await press('Restore backup');
    await press('Not now');
    expect(screen.getByText('42 : 1')).toBeOnTheScreen();
  });

  it('opens one picker on a double tap', async () => {
    const { exporter } = await openSettings();
    await pressTwice('Restore');
    expect(exporter.pickCount).toBe(1);
  });
});
