import { nanoid } from '@reduxjs/toolkit';

import type { Backup, BackupContent, BackupPart } from '@/lib/backup/backupFile';
import { formatRecordCounts, planRestore, type RestorePlan } from '@/lib/backup/restorePlan';
import { createFailure, createSuccess, type Failure, type Result } from '@/lib/result';
import type { KeyValueStorage } from '@/services/types';

import { commitChange } from './commitChange';
import { materialsRestored } from './materialsSlice';
import { recipesRestored } from './recipesSlice';
import { settingsChanged } from './settingsSlice';
import { listRecoveryKeys } from './storage/recoveryKeys';
import type { AppThunk } from './store';

const BACKED_UP_KEYS = ['materials', 'recipes', 'settings'] as const;

/** Returns null when storage cannot be read. */
function readRecoveryValues(storage: KeyValueStorage): Record<string, string> | null {
  try {
    return Object.fromEntries(
      listRecoveryKeys(storage).map((key) => [key, storage.read(key) ?? '']),
    );
  } catch {
    return null;
  }
}

/** Fails when none of the keys that a backup holds was read at launch. */
export function collectBackupContent(): AppThunk<Result<BackupContent>> {
  return (_dispatch, getState, { storage }) => {
    const { materials, recipes, settings, storageStatus } = getState();
    const unreadKeys = BACKED_UP_KEYS.filter((key) => storageStatus.readOnlyKeys.includes(key));
    if (unreadKeys.length === BACKED_UP_KEYS.length) {
      return createFailure(
        'Wormwell could not read your saved data, so a backup would be empty. Update the app, or close and reopen it, then try again.',
      );
    }
    const recovery = readRecoveryValues(storage);
    const unreadParts: BackupPart[] = recovery ? unreadKeys : [...unreadKeys, 'recovery'];
    return createSuccess({
      createdAt: new Date().toISOString(),
      unreadParts,
      materials,
      recipes,
      settings,
      recovery: recovery ?? {},
    });
  };
}

export function previewRestore(backup: Backup): AppThunk<RestorePlan> {
  return (_dispatch, getState) => planRestore(backup, getState(), nanoid);
}

function createPartialFailure(addedCounts: string, failedPart: string, cause: Failure): Failure {
  const progress =
    addedCounts === ''
      ? `Your ${failedPart} were not restored.`
      : `Added ${addedCounts}, but not your ${failedPart}.`;
  return createFailure(`${progress} ${cause.message}`);
}

/**
 * Writes materials before the recipes that refer to them, and stops at the first write that fails.
 * Each call plans against what is stored, so a retry adds only what is still missing.
 */
export function restoreBackup(
  backup: Backup,
  shouldApplySettings: boolean,
): AppThunk<Result<RestorePlan>> {
  return (dispatch, getState) => {
    const plan = dispatch(previewRestore(backup));
    if (plan.materials.length > 0) {
      const result = dispatch(commitChange(materialsRestored(plan.materials)));
      if (!result.isOk) return createFailure(`Nothing was restored. ${result.message}`);
    }
    if (plan.recipes.length > 0) {
      const result = dispatch(commitChange(recipesRestored(plan.recipes)));
      const addedCounts = formatRecordCounts({ materials: plan.materials, recipes: [] });
      if (!result.isOk) return createPartialFailure(addedCounts, 'recipes', result);
    }
    if (shouldApplySettings) {
      const previousSettings = getState().settings;
      const result = dispatch(commitChange(settingsChanged(backup.settings)));
      if (!result.isOk) {
        dispatch(settingsChanged(previousSettings));
        return createPartialFailure(formatRecordCounts(plan), 'settings', result);
      }
    }
    return createSuccess(plan);
  };
}
