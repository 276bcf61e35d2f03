import appConfig from '../../app.json';
import { getStoreBillingModule } from '../../modules/store-billing';
import { createMapboxImageProvider } from '../evidence/mapboxImageProvider';
import { createHttpTimestampClient } from '../evidence/timestamp/httpTimestampClient';
import type { AppPlatform } from '../platform/AppPlatform';
import { archiver } from './archiver';
import { createBilling } from './billing';
import { getBuildConfiguration } from './buildConfiguration';
import { CameraView } from './CameraView';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { openDatabase } from './database';
import { DatePickerView } from './DatePickerView';
import { filePicker } from './filePicker';
import { fileStorage } from './fileStorage';
import { fontLoader } from './fontLoader';
import { GeometryView } from './GeometryView';
import { haptics } from './haptics';
import { imageResizer } from './imageResizer';
import { getInstallationId } from './installationId';
import { createLocationProvider } from './locationProvider';
import { createNetworkStatus } from './networkStatus';
import { permissions } from './permissions';
import { shareSheet } from './shareSheet';

export function createNativePlatform(): AppPlatform {
  const { timestampAuthorityUrl, mapboxAccessToken } = getBuildConfiguration();
  return {
    appVersion: appConfig.expo.version,
    openDatabase,
    getInstallationId,
    files: fileStorage,
    archiver,
    imageResizer,
    fontLoader,
    filePicker,
    shareSheet,
    clock,
    network: createNetworkStatus(),
    timestampClient: createHttpTimestampClient(timestampAuthorityUrl),
    mapImageProvider: mapboxAccessToken ? createMapboxImageProvider(mapboxAccessToken) : null,
    billing: createBilling(getStoreBillingModule()),
    location: createLocationProvider(),
    permissions,
    clipboard,
    haptics,
    CameraView,
    DatePickerView,
    GeometryView,
  };
}
