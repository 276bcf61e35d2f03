import { Platform } from 'react-native';
import type { CameraDevice } from 'react-native-vision-camera';

/** iOS offers over 100x of digital zoom, which adds no detail. */
const MAX_ZOOM = 8;

/** The device's zoom factor for its main lens. iOS counts from the widest lens; Android does not. */
export function getMainLensZoom(device: CameraDevice): number {
  const hasUltraWideLens = device.physicalDevices.some(({ type }) => type === 'ultra-wide-angle');
  return Platform.OS === 'ios' && hasUltraWideLens ? (device.zoomLensSwitchFactors[0] ?? 1) : 1;
}

/** The range relative to the main lens. */
export function getZoomRange(device: CameraDevice): { minZoom: number; maxZoom: number } {
  const mainLensZoom = getMainLensZoom(device);
  return {
    minZoom: device.minZoom / mainLensZoom,
    maxZoom: Math.min(device.maxZoom / mainLensZoom, MAX_ZOOM),
  };
}
