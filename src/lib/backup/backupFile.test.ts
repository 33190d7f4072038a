import { readFileSync } from 'node:fs';

import { buildBackupContent, buildBackupText } from '../../../dev/backupBuilders';
import { buildCustomMaterial, buildLines, buildRecipe } from '../../../dev/builders';
import { AWKWARD_NAMES } from '../../../test/awkwardNames';
import { getFailureMessage } from '../result';
import {
  createBackupFileName,
  formatBackupParts,
  MAX_BACKUP_BYTE_COUNT,
  parseBackup,
  serializeBackup,
} from './backupFile';

const FIXTURE_TEXT = readFileSync('test/fixtures/backup-v1.json', 'utf8');
const FIXTURE = JSON.parse(FIXTURE_TEXT);

function editFixture(overrides: object) {
  return JSON.stringify({ ...FIXTURE, ...overrides });
}

describe('parseBackup', () => {
  it('loads the version 1 fixture', () => {
    expect(parseBackup(FIXTURE_TEXT)).toMatchObject({
      isOk: true,
      value: {
        materials: [{ name: 'Café grounds', cnRatio: 20 }],
        recipes: [{ name: 'Café mix', lines: [{ amount: 1.5 }, { amount: 20 }] }],
        settings: { theme: 'dark', targetRatio: 38 },
      },
    });
  });

  it.each([
    ['a byte order mark', `\ufeff${FIXTURE_TEXT}`],
    ['CRLF line endings', FIXTURE_TEXT.replace(/\n/g, '\r\n')],
    ['other indentation', JSON.stringify(FIXTURE, null, '\t')],
    ['invalid recovery keys', editFixture({ recovery: [7] })],
    ['an unknown property', editFixture({ comment: 'Spring' })],
  ])('gives the same result with %s', (_, text) => {
    expect(parseBackup(text)).toEqual(parseBackup(FIXTURE_TEXT));
  });

  it.each([
    [' \n', 'This file is empty'],
    ['Material,Amount', 'not a Wormwell backup'],
    ['null', 'not a Wormwell backup'],
    ['{"version":2,"recipes":[]}', 'not a Wormwell backup'],
    [FIXTURE_TEXT.slice(0, 300), 'damaged: it was cut short'],
    [editFixture({ version: 2, recipes: {} }), 'newer Wormwell'],
    [editFixture({ version: 0 }), 'damaged: its “version” entry'],
    [editFixture({ recipes: undefined }), 'damaged: its “recipes” entry'],
    [editFixture({ materials: null }), 'damaged: its “materials” entry'],
    [editFixture({ settings: { theme: 'pink' } }), 'damaged: its “settings” entry'],
    [editFixture({ recipes: [...FIXTURE.recipes, {}] }), 'damaged: recipe 2 is not valid'],
    [editFixture({ materials: [{}] }), 'damaged: custom material 1 is not valid'],
    [editFixture({ recipes: [...FIXTURE.recipes, ...FIXTURE.recipes] }), 'twice'],
    [editFixture({ materials: [...FIXTURE.materials, ...FIXTURE.materials] }), 'twice'],
  ])('names the cause of rejection %#', (text, expectedMessage) => {
    expect(getFailureMessage(parseBackup(text))).toContain(expectedMessage);
  });

  it.each(AWKWARD_NAMES)('reads the name %j back unchanged', (name) => {
    const materials = [buildCustomMaterial({ name })];
    const recipes = [buildRecipe(name, buildLines([materials[0], 1]))];
    expect(parseBackup(buildBackupText({ materials, recipes }))).toMatchObject({
      value: { materials, recipes },
    });
  });
});

describe('serializeBackup', () => {
  it('includes the recovery keys', () => {
    const recovery = { 'recovery.recipes.1': '[{' };
    expect(JSON.parse(buildBackupText({ recovery })).recovery).toEqual(recovery);
  });

  it('refuses content whose UTF-8 size is above the limit', () => {
    const recovery = { 'recovery.recipes.1': 'é'.repeat(MAX_BACKUP_BYTE_COUNT / 2) };
    expect(getFailureMessage(serializeBackup(buildBackupContent({ recovery })))).toContain(
      '100 MB',
    );
  });
});

describe('createBackupFileName', () => {
  const createdAt = new Date(2027, 0, 5, 23, 30).toISOString();

  it('has the local date', () => {
    expect(createBackupFileName(buildBackupContent({ createdAt }))).toBe(
      'wormwell-backup-2027-01-05.json',
    );
  });

  it('marks a partial backup', () => {
    expect(createBackupFileName(buildBackupContent({ createdAt, unreadParts: ['recipes'] }))).toBe(
      'wormwell-partial-backup-2027-01-05.json',
    );
  });
});

it('formatBackupParts lists the labels of the parts', () => {
  expect(formatBackupParts(['materials', 'recipes'])).toBe('custom materials and recipes');
});
