// The storage stand-in that the dev entry uses in Expo Go.
import { fileStorage } from '../dev/services/fileStorage';
import { clearFileSystem, interruptNextWrite } from './deviceFiles';

beforeEach(() => {
  jest.restoreAllMocks();
  clearFileSystem();
});

it('reads the latest of many writes', () => {
  for (let count = 1; count <= 11; count += 1) fileStorage.write('draft', `value ${count}`);
  expect(fileStorage.read('draft')).toBe('value 11');
});

it('lists and removes keys', () => {
  fileStorage.write('recovery.draft.1', '{');
  expect(fileStorage.listKeys()).toEqual(['recovery.draft.1']);

  fileStorage.remove('recovery.draft.1');
  expect(fileStorage.listKeys()).toEqual([]);
  expect(fileStorage.read('recovery.draft.1')).toBeNull();
});

it('keeps the previous value when a write is interrupted, and accepts a retry', () => {
  fileStorage.write('draft', 'first');
  interruptNextWrite();

  expect(() => fileStorage.write('draft', 'second')).toThrow();
  expect(fileStorage.read('draft')).toBe('first');

  fileStorage.write('draft', 'second');
  expect(fileStorage.read('draft')).toBe('second');
});
