import NetInfo from '@react-native-community/netinfo';

import { createNetworkStatus } from '../../src/native/networkStatus';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('turns the reachability probe off', () => {
  createNetworkStatus();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, false],
])('isConnected=%s means isOnline=%s, whatever the reachability', async (isConnected, isOnline) => {
  NetInfo.fetch.mockResolvedValueOnce({ isConnected, isInternetReachable: false });

  expect(await createNetworkStatus().isOnline()).toBe(isOnline);
});

test('reports a returning connection', () => {
  const listener = jest.fn();
  createNetworkStatus().subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected: true, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(true);
});
