import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  type Permission,
  PERMISSIONS,
  type PermissionStatus as SystemStatus,
  requestMultiple,
} from 'react-native-permissions';

import type { PermissionName, Permissions, PermissionStatus } from '../platform/device';

const IOS_PERMISSIONS: Record<PermissionName, Permission[]> = {
  camera: [PERMISSIONS.IOS.CAMERA],
  location: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
};

const ANDROID_PERMISSIONS: Record<PermissionName, Permission[]> = {
  camera: [PERMISSIONS.ANDROID.CAMERA],
  // Android 12 requires both in one request, and the renter may grant only the coarse one.
  location: [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION],
};

function getSystemPermissions(name: PermissionName): Permission[] {
  return Platform.OS === 'ios' ? IOS_PERMISSIONS[name] : ANDROID_PERMISSIONS[name];
}

/** The most permissive status decides. The library's `denied` means that a request can prompt. */
function toPermissionStatus(statusByPermission: Record<string, SystemStatus>): PermissionStatus {
  const statuses = Object.values(statusByPermission);
  if (statuses.includes('granted') || statuses.includes('limited')) {
    return 'granted';
  }
  if (statuses.includes('denied')) {
    return 'requestable';
  }
  return statuses.includes('blocked') ? 'blocked' : 'unavailable';
}

/** On Android only `request` can report `blocked`; `check` reports it as `requestable`. */
export const permissions: Permissions = {
  check: async (name) => toPermissionStatus(await checkMultiple(getSystemPermissions(name))),
  request: async (name) => toPermissionStatus(await requestMultiple(getSystemPermissions(name))),
  openSettings: () => openSettings('application'),
};
