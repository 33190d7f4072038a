import { createMMKV, type MMKV } from 'react-native-mmkv';

import { clearFileSystem } from '../../../test/deviceFiles';
import { createMmkvStorage } from './storage';

// Under Jest, the library's own createMMKV returns an in-memory instance.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));

function openStorage() {
  const storage = createMmkvStorage();
  storage.write('draft', '{}');
  return { storage, mmkv: jest.mocked(createMMKV).mock.results[0].value as MMKV };
}

beforeEach(() => {
  jest.mocked(createMMKV).mockClear();
  clearFileSystem();
});

it('reads, lists and removes what it wrote', () => {
  const { storage } = openStorage();
  expect(storage.read('draft')).toBe('{}');
  expect(storage.listKeys()).toEqual(['draft']);

  storage.remove('draft');
  expect(storage.read('draft')).toBeNull();
});

it('opens MMKV once, with recovery enabled', () => {
  openStorage().storage.read('draft');
  expect(jest.mocked(createMMKV).mock.calls).toEqual([
    [{ id: 'wormwell', recoveryStrategy: 'recover-on-error' }],
  ]);
});

it('throws a failure to open from a method, and opens again on the next call', () => {
  jest.mocked(createMMKV).mockImplementationOnce(() => {
    throw new Error('Failed to create MMKV instance!');
  });
  const storage = createMmkvStorage();

  expect(() => storage.read('draft')).toThrow('Failed to create MMKV instance!');
  expect(storage.read('draft')).toBeNull();
});

it('throws when a write fails', () => {
  const { storage, mmkv } = openStorage();
  jest.spyOn(mmkv, 'set').mockImplementation(() => {
    throw new Error('Failed to set value for key "draft"!');
  });

  expect(() => storage.write('draft', '[]')).toThrow('Failed to set value');
});

it('throws when a removal fails, and not for a missing key', () => {
  const { storage, mmkv } = openStorage();
  jest.spyOn(mmkv, 'remove').mockReturnValue(false);

  expect(() => storage.remove('draft')).toThrow('failed to remove key "draft"');
  expect(() => storage.remove('missing')).not.toThrow();
});

it('keeps the sentinel when MMKV discards its content', () => {
  const { storage, mmkv } = openStorage();
  expect(storage.hasSentinel()).toBe(false);

  storage.createSentinel();
  mmkv.clearAll();
  expect(storage.hasSentinel()).toBe(true);
});
