import { createMMKV, type MMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from '../types';
import { createSentinel, hasSentinel } from './sentinel';

/** MMKV opens on first use, so a failure to open throws from a method and not at import. */
export function createMmkvStorage(): KeyValueStorage {
  let mmkv: MMKV | undefined;

  function openStore(): MMKV {
    mmkv ??= createMMKV({ id: 'wormwell', recoveryStrategy: 'recover-on-error' });
    return mmkv;
  }

  return {
    read: (key) => openStore().getString(key) ?? null,
    write: (key, value) => openStore().set(key, value),
    remove(key) {
      // MMKV returns false for a missing key and for a failed removal alike.
      if (!openStore().remove(key) && openStore().contains(key)) {
        throw new Error(`MMKV failed to remove key "${key}"`);
      }
    },
    listKeys: () => openStore().getAllKeys(),
    hasSentinel,
    createSentinel,
  };
}
