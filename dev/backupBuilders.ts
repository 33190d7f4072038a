// Builds backups, for screenshots and tests.
import { serializeBackup, type BackupContent } from '@/lib/backup/backupFile';
import { DEFAULT_SETTINGS } from '@/lib/schemas';

export function buildBackupContent(overrides: Partial<BackupContent> = {}): BackupContent {
  return {
    createdAt: '2027-01-05T12:00:00.000Z',
    unreadParts: [],
    materials: [],
    recipes: [],
    settings: DEFAULT_SETTINGS,
    recovery: {},
    ...overrides,
  };
}

export function buildBackupText(overrides: Partial<BackupContent> = {}): string {
  const result = serializeBackup(buildBackupContent(overrides));
  if (!result.isOk) throw new Error(`serializeBackup failed: ${result.message}`);
  return result.value;
}
