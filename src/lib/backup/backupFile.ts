// Writes and reads the backup file.
import * as v from 'valibot';

import { countUtf8Bytes } from '../fileNames';
import { createFailure, createSuccess, type Failure, type Result } from '../result';
import { customMaterialSchema, hasUniqueIds, recipeSchema, settingsSchema } from '../schemas';
import { formatList } from '../text';

const BACKUP_FORMAT = 'wormwell-backup';
const BACKUP_VERSION = 1;
const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1_000_000;

const BACKUP_PARTS = ['materials', 'recipes', 'settings', 'recovery'] as const;
export type BackupPart = (typeof BACKUP_PARTS)[number];

const PART_LABELS: Record<BackupPart, string> = {
  materials: 'custom materials',
  recipes: 'recipes',
  settings: 'settings',
  recovery: 'set-aside damaged data',
};

const headerSchema = v.object({ format: v.literal(BACKUP_FORMAT) });
const newerHeaderSchema = v.object({ version: v.pipe(v.number(), v.gtValue(BACKUP_VERSION)) });

/** Omits "recovery", so a restore never reads it. */
const backupSchema = v.object({
  version: v.literal(BACKUP_VERSION),
  createdAt: recipeSchema.entries.createdAt,
  /** The parts that storage could not supply when the backup was made. */
  unreadParts: v.array(v.picklist(BACKUP_PARTS)),
  materials: v.array(customMaterialSchema),
  recipes: v.array(recipeSchema),
  settings: settingsSchema,
});

export type Backup = v.InferOutput<typeof backupSchema>;

export interface BackupContent extends Omit<Backup, 'version'> {
  /** The raw value of each recovery key. */
  recovery: Record<string, string>;
}

export const OVERSIZED_FILE_FAILURE = createFailure(
  `This file is over ${MAX_BACKUP_MEGABYTES} MB, which is larger than any Wormwell backup.`,
);
const FOREIGN_FILE_FAILURE = createFailure(
  'This file is not a Wormwell backup. Choose a .json file that was made with Back up.',
);
const NEWER_FILE_FAILURE = createFailure(
  'This backup was made by a newer Wormwell. Update the app, then try again.',
);

export function formatBackupParts(parts: readonly BackupPart[]): string {
  return formatList(parts.map((part) => PART_LABELS[part]));
}

/** Includes the local date of createdAt. */
export function createBackupFileName({ createdAt, unreadParts }: BackupContent): string {
  const date = new Date(createdAt);
  const dateText = [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((value) => String(value).padStart(2, '0'))
    .join('-');
  return `wormwell-${unreadParts.length > 0 ? 'partial-' : ''}backup-${dateText}.json`;
}

/** Fails when the file would be too large to restore. */
export function serializeBackup(content: BackupContent): Result<string> {
  const text = JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...content });
  return countUtf8Bytes(text) > MAX_BACKUP_BYTE_COUNT
    ? createFailure(
        `Your data is over the ${MAX_BACKUP_MEGABYTES} MB that a backup can hold. Export and delete some recipes, then try again.`,
      )
    : createSuccess(text);
}

function createDamageFailure(cause: string): Failure {
  return createFailure(`This backup is damaged: ${cause}. Try another copy.`);
}

function describeIssue(issue: v.BaseIssue<unknown>): string {
  const [property, index] = String(v.getDotPath(issue)).split('.');
  if (property === 'materials' && index) return `custom material ${Number(index) + 1} is not valid`;
  if (property === 'recipes' && index) return `recipe ${Number(index) + 1} is not valid`;
  return `its “${property}” entry is missing or not valid`;
}

/** Accepts the whole backup or none of it. */
export function parseBackup(text: string): Result<Backup> {
  // trim also removes a byte order mark, which JSON.parse rejects.
  const jsonText = text.trim();
  if (jsonText === '') return createFailure('This file is empty. Try another copy of the backup.');

  let json: unknown;
  try {
    json = JSON.parse(jsonText);
  } catch {
    return jsonText.includes(`"${BACKUP_FORMAT}"`)
      ? createDamageFailure('it was cut short or edited')
      : FOREIGN_FILE_FAILURE;
  }
  if (!v.is(headerSchema, json)) return FOREIGN_FILE_FAILURE;
  if (v.is(newerHeaderSchema, json)) return NEWER_FILE_FAILURE;

  const result = v.safeParse(backupSchema, json, { abortEarly: true });
  if (!result.success) return createDamageFailure(describeIssue(result.issues[0]));
  const backup = result.output;
  return hasUniqueIds(backup.materials) && hasUniqueIds(backup.recipes)
    ? createSuccess(backup)
    : createDamageFailure('it lists the same recipe or material twice');
}
