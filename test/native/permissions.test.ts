import { Platform } from 'react-native';
import { checkMultiple, PERMISSIONS, requestMultiple } from 'react-native-permissions';

import { permissions } from '../../src/native/permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'unavailable'],
])('reports the library’s %s as %s', async (systemStatus, expectedStatus) => {
  checkMultiple.mockResolvedValueOnce({ [PERMISSIONS.IOS.CAMERA]: systemStatus });

  expect(await permissions.check('camera')).toBe(expectedStatus);
});

test.each([
  ['ios', 'camera', ['ios.permission.CAMERA']],
  ['ios', 'location', ['ios.permission.LOCATION_WHEN_IN_USE']],
  ['android', 'camera', ['android.permission.CAMERA']],
  ['android', 'location', [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]],
])('on %s, %s requests %j', async (system, name, expectedPermissions) => {
  jest.replaceProperty(Platform, 'OS', system);

  await permissions.request(name);

  expect(requestMultiple).toHaveBeenLastCalledWith(expectedPermissions);
});

test('approximate location counts as granted', async () => {
  requestMultiple.mockResolvedValueOnce({
    [ACCESS_FINE_LOCATION]: 'blocked',
    [ACCESS_COARSE_LOCATION]: 'granted',
  });

  expect(await permissions.request('location')).toBe('granted');
});
