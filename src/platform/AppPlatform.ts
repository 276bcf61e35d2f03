import type { ComponentType } from 'react';

import type { Clipboard, Haptics, LocationProvider, Permissions } from './device';
import type { ServicePlatform } from './ServicePlatform';
import type { CameraViewProps, DatePickerViewProps, GeometryViewProps } from './views';

/** Everything that the app needs from the device and from outside services. */
export interface AppPlatform extends ServicePlatform {
  appVersion: string;
  location: LocationProvider;
  permissions: Permissions;
  clipboard: Clipboard;
  haptics: Haptics;
  CameraView: ComponentType<CameraViewProps>;
  DatePickerView: ComponentType<DatePickerViewProps>;
  GeometryView: ComponentType<GeometryViewProps>;
}
