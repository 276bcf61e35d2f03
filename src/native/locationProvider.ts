import Geolocation, { type GeolocationOptions } from '@react-native-community/geolocation';

import type { LocationProvider } from '../platform/device';

const FIX_INTERVAL_MS = 2_000;

const WATCH_OPTIONS: GeolocationOptions = {
  enableHighAccuracy: true,
  // The default of 100 m would report one fix for the whole lap of a car.
  distanceFilter: 0,
  interval: FIX_INTERVAL_MS,
  maximumAge: 0,
};

/** A photo without a fix is saved without coordinates, so an error needs no handling. */
function ignoreLocationError(): void {}

export function createLocationProvider(): LocationProvider {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // GPS alone gets no fix in a garage. The library uses it where Play services are missing.
    locationProvider: 'playServices',
  });
  return {
    watch(listener) {
      const watchId = Geolocation.watchPosition(
        ({ coords, timestamp }) =>
          listener({
            lat: coords.latitude,
            lon: coords.longitude,
            accuracyM: coords.accuracy,
            measuredAtMs: timestamp,
          }),
        ignoreLocationError,
        WATCH_OPTIONS,
      );
      return () => Geolocation.clearWatch(watchId);
    },
  };
}
