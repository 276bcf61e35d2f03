import Geolocation from '@react-native-community/geolocation';

import { createLocationProvider } from '../../src/native/locationProvider';

jest.mock('@react-native-community/geolocation', () => ({
  clearWatch: jest.fn(),
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
}));

test('neither prompts nor runs in the background', () => {
  createLocationProvider();

  expect(Geolocation.setRNConfiguration.mock.lastCall[0]).toMatchObject({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
  });
});

test('reports a fix with the time of its measurement', () => {
  const listener = jest.fn();
  createLocationProvider().watch(listener);
  const [reportPosition] = Geolocation.watchPosition.mock.lastCall;

  reportPosition({ coords: { latitude: 38.7, longitude: -9.1, accuracy: 12 }, timestamp: 5_000 });

  expect(listener).toHaveBeenCalledWith({
    lat: 38.7,
    lon: -9.1,
    accuracyM: 12,
    measuredAtMs: 5_000,
  });
});

test('requests fixes also while the renter stands still', () => {
  createLocationProvider().watch(jest.fn());

  expect(Geolocation.watchPosition.mock.lastCall[2].distanceFilter).toBe(0);
});

test('unsubscribing clears the watch', () => {
  const unsubscribe = createLocationProvider().watch(jest.fn());

  unsubscribe();

  expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
});
