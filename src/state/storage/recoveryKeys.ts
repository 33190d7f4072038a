// Recovery keys hold the raw text of stored values that failed validation.
import type { KeyValueStorage } from '@/services/types';

const RECOVERY_KEY_PREFIX = 'recovery.';

/** Keeps earlier copies of key, and stores an identical rawValue only once. */
export function writeRecoveryCopy(storage: KeyValueStorage, key: string, rawValue: string): void {
  for (let copyNumber = 1; ; copyNumber += 1) {
    const recoveryKey = `${RECOVERY_KEY_PREFIX}${key}.${copyNumber}`;
    const existingValue = storage.read(recoveryKey);
    if (existingValue === null) storage.write(recoveryKey, rawValue);
    if (existingValue === null || existingValue === rawValue) return;
  }
}

export function listRecoveryKeys(storage: KeyValueStorage): string[] {
  return storage.listKeys().filter((key) => key.startsWith(RECOVERY_KEY_PREFIX));
}
