import * as ExpoHaptics from 'expo-haptics';
import { Platform } from 'react-native';

import { createCodedError } from '../../../test/deviceFiles';
import { deviceHaptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));

const { impactAsync, notificationAsync, selectionAsync, performAndroidHapticsAsync } =
  jest.mocked(ExpoHaptics);
const EFFECT_MOCKS = { impactAsync, notificationAsync, selectionAsync, performAndroidHapticsAsync };
const IS_ANDROID = Platform.OS === 'android';

beforeEach(() => Object.values(EFFECT_MOCKS).forEach((mock) => mock.mockReset()));

it.each([
  ['add', 'virtual-key', ['impactAsync', 'light']],
  ['delete', 'context-click', ['impactAsync', 'medium']],
  ['dragStart', 'clock-tick', ['selectionAsync']],
  ['bandReached', 'long-press', ['notificationAsync', 'success']],
] as const)('plays one effect of the platform for %s', (event, androidEffect, iosCall) => {
  deviceHaptics.playFeedback(event);

  const calls = Object.entries(EFFECT_MOCKS).flatMap(([name, { mock }]) =>
    mock.calls.map((parameters) => [name, ...parameters]),
  );
  expect(calls).toEqual([IS_ANDROID ? ['performAndroidHapticsAsync', androidEffect] : iosCall]);
});

it('does not throw when the effect is unavailable', () => {
  const effect = IS_ANDROID ? performAndroidHapticsAsync : impactAsync;
  effect.mockImplementation(() => {
    throw createCodedError(IS_ANDROID ? 'ERR_HAPTICS_NOT_SUPPORTED' : 'ERR_UNAVAILABLE');
  });

  expect(() => deviceHaptics.playFeedback('add')).not.toThrow();
  expect(effect).toHaveBeenCalled();
});
