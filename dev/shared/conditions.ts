import type { PermissionStatus } from '../../src/platform/device';
import type { BillingBehavior } from '../../test/fakes/fakeBilling';
import type { MapBehavior } from '../../test/fakes/fakeMapImageProvider';
import type { ObservableState } from './observableState';

/** The simulated state of the device and of outside services. Stand-ins read it on every call. */
export interface Conditions {
  isOnline: boolean;
  cameraPermission: PermissionStatus;
  locationPermission: PermissionStatus;
  /** The status that a system permission prompt results in. */
  permissionPromptResult: 'granted' | 'blocked';
  hasLocationFix: boolean;
  camera: 'normal' | 'dark' | 'blurred' | 'absent' | 'failing';
  /** `full` rejects file writes with `storageFull`; `failing` rejects them with an I/O error. */
  storage: 'normal' | 'low' | 'full' | 'failing';
  /** `stalled` holds every query until the condition changes. */
  database: 'normal' | 'slow' | 'stalled' | 'failing';
  authority: 'grant' | 'refuse' | 'silent';
  billing: BillingBehavior;
  map: MapBehavior | 'noToken';
  fontScale: number;
}

export type ConditionState = ObservableState<Conditions>;

export const DEFAULT_CONDITIONS: Conditions = {
  isOnline: true,
  cameraPermission: 'granted',
  locationPermission: 'granted',
  permissionPromptResult: 'granted',
  hasLocationFix: true,
  camera: 'normal',
  storage: 'normal',
  database: 'normal',
  authority: 'grant',
  billing: 'success',
  map: 'image',
  fontScale: 1,
};
