import packageJson from '../../package.json';
import type { AppPlatform } from '../../src/platform/AppPlatform';
import type { Billing } from '../../src/platform/billing';
import type { FontLoader } from '../../src/platform/fonts';
import { createFakeMapImageProvider } from '../../test/fakes/fakeMapImageProvider';
import { getDevicePaths } from '../shared/deviceLayout';
import {
  createLocationStandIn,
  createNetworkStandIn,
  createPermissionsStandIn,
} from '../shared/deviceStandIns';
import { ensureInstallationId } from '../shared/installationId';
import {
  createTimestampStandIn,
  getMapBehavior,
  selectMapImageProvider,
} from '../shared/serviceStandIns';
import { injectStorageFaults } from '../shared/storageFaults';
import { systemClock } from '../shared/systemClock';
import { browserArchiver } from './browserArchiver';
import { browserFilePicker } from './browserFilePicker';
import { browserFileStorage } from './browserFileStorage';
import { canvasImageResizer } from './canvasImageResizer';
import { createCameraView } from './createCameraView';
import { DatePickerView } from './DatePickerView';
import { downloadShareSheet } from './downloadShareSheet';
import { drawMap } from './drawMap';
import { GeometryView } from './GeometryView';
import { openBrowserDatabase } from './openBrowserDatabase';
import { DEVICE_DIRECTORY } from './opfs';
import { fetchFromServer } from './previewServer';
import { conditions } from './previewState';

const fontLoader: FontLoader = {
  loadFont: async (name) =>
    new Uint8Array(await (await fetchFromServer(`fonts/${name}`)).arrayBuffer()),
};

/** Stands for a renter who opens the system settings and allows everything. */
async function grantPermissions(): Promise<void> {
  conditions.update({ cameraPermission: 'granted', locationPermission: 'granted' });
}

export async function createBrowserPlatform(billing: Billing): Promise<AppPlatform> {
  const { databasePath, installationIdPath, cacheDirectory } = getDevicePaths(DEVICE_DIRECTORY);
  await browserFileStorage.createDirectory(cacheDirectory);
  const installationId = await ensureInstallationId(browserFileStorage, installationIdPath);
  const photoCount = Number(await (await fetchFromServer('photo-count')).text());
  const storage = {
    openDatabase: () => openBrowserDatabase(databasePath),
    files: browserFileStorage,
    archiver: browserArchiver,
    imageResizer: canvasImageResizer,
  };
  const map = createFakeMapImageProvider({
    getBehavior: () => getMapBehavior(conditions),
    drawMap,
  });
  return {
    ...injectStorageFaults(storage, conditions),
    appVersion: packageJson.version,
    getInstallationId: async () => installationId,
    fontLoader,
    filePicker: browserFilePicker,
    shareSheet: downloadShareSheet,
    clock: systemClock,
    network: createNetworkStandIn(conditions),
    timestampClient: createTimestampStandIn(conditions, systemClock),
    mapImageProvider: selectMapImageProvider(conditions, map),
    billing,
    location: createLocationStandIn(conditions, systemClock),
    permissions: createPermissionsStandIn(conditions, grantPermissions),
    clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
    haptics: { play: () => {} },
    CameraView: createCameraView(photoCount),
    DatePickerView,
    GeometryView,
  };
}
