import * as ExpoHaptics from 'expo-haptics';

import { haptics } from '../../src/native/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

test.each([
  ['shutter', 'impactAsync', ['medium']],
  ['selection', 'selectionAsync', []],
  ['success', 'notificationAsync', ['success']],
  ['error', 'notificationAsync', ['error']],
])('plays %s through %s', (effect, method, expectedArguments) => {
  haptics.play(effect);

  expect(ExpoHaptics[method]).toHaveBeenLastCalledWith(...expectedArguments);
});
