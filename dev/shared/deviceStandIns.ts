import type { Coordinates } from '../../src/domain/types';
import type {
  Clock,
  LocationProvider,
  NetworkStatus,
  PermissionName,
  Permissions,
} from '../../src/platform/device';
import type { CameraState } from '../../src/platform/views';
import type { Conditions, ConditionState } from './conditions';

/** The hire car park at Lisbon Airport. */
export const SIMULATED_COORDINATES: Coordinates = { lat: 38.76891, lon: -9.12943 };
const SIMULATED_ACCURACY_M = 8;
const FIX_INTERVAL_MS = 1_000;

export function createNetworkStandIn(conditions: ConditionState): NetworkStatus {
  return {
    isOnline: async () => conditions.get().isOnline,
    subscribe: (listener) =>
      conditions.subscribe((current, previous) => {
        if (current.isOnline !== previous.isOnline) {
          listener(current.isOnline);
        }
      }),
  };
}

export function createPermissionsStandIn(
  conditions: ConditionState,
  openSettings: () => Promise<void>,
): Permissions {
  const getStatus = (name: PermissionName) => conditions.get()[`${name}Permission`];
  return {
    check: async (name) => getStatus(name),
    async request(name) {
      if (getStatus(name) === 'requestable') {
        conditions.update({ [`${name}Permission`]: conditions.get().permissionPromptResult });
      }
      return getStatus(name);
    },
    openSettings,
  };
}

export function createLocationStandIn(conditions: ConditionState, clock: Clock): LocationProvider {
  return {
    watch(listener) {
      function reportFix() {
        const { locationPermission, hasLocationFix } = conditions.get();
        if (locationPermission === 'granted' && hasLocationFix) {
          const measuredAtMs = clock.now().getTime();
          listener({ ...SIMULATED_COORDINATES, accuracyM: SIMULATED_ACCURACY_M, measuredAtMs });
        }
      }
      reportFix();
      const interval = setInterval(reportFix, FIX_INTERVAL_MS);
      return () => clearInterval(interval);
    },
  };
}

export function getCameraState(camera: Conditions['camera']): CameraState {
  switch (camera) {
    case 'absent':
      return { status: 'absent' };
    case 'failing':
      return { status: 'failed', message: 'The camera condition is "failing"' };
    default:
      return { status: 'ready', hasTorch: true, minZoom: 1, maxZoom: 6 };
  }
}
