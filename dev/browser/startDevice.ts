import type { AppPlatform } from '../../src/platform/AppPlatform';
import { createFakeBilling, EMPTY_STORE_ACCOUNT } from '../../test/fakes/fakeBilling';
import type { Conditions } from '../shared/conditions';
import type { SampleSetName } from '../shared/previewProtocol';
import { extractZipBytes } from './browserArchiver';
import { createBrowserPlatform } from './createBrowserPlatform';
import { recordedShares } from './downloadShareSheet';
import { consumeLaunchOptions } from './launchOptions';
import { DEVICE_DIRECTORY, removeEntry } from './opfs';
import { fetchFromServer } from './previewServer';
import { appearance, conditions, storeAccount } from './previewState';

const BACKGROUND_DURATION_MS = 100;

/** Two tabs would overwrite each other's database, so this page holds a lock until it closes. */
function acquireDeviceLock(): Promise<void> {
  return new Promise((resolve) => {
    void navigator.locks.request(DEVICE_DIRECTORY, () => {
      resolve();
      return new Promise(() => {});
    });
  });
}

async function loadSampleSet(name: SampleSetName): Promise<void> {
  const archive = await (await fetchFromServer(`samples/${name}`)).arrayBuffer();
  await removeEntry(DEVICE_DIRECTORY);
  await extractZipBytes(new Uint8Array(archive), DEVICE_DIRECTORY);
}

/** Sends the app to the background and back. react-native-web derives `AppState` from visibility. */
function simulateBackgrounding(): void {
  Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
  setTimeout(() => {
    Reflect.deleteProperty(document, 'visibilityState');
    document.dispatchEvent(new Event('visibilitychange'));
  }, BACKGROUND_DURATION_MS);
}

/** Delivers the lifecycle events that a change of conditions implies on a phone. */
function simulateLifecycle(current: Conditions, previous: Conditions): void {
  if ((current.map === 'noToken') !== (previous.map === 'noToken')) {
    window.location.reload();
  }
  if (
    current.cameraPermission !== previous.cameraPermission ||
    current.locationPermission !== previous.locationPermission
  ) {
    simulateBackgrounding();
  }
}

/** Applies the launch options and returns the platform. `onProgress` receives text to display. */
export async function startDevice(onProgress: (text: string) => void): Promise<AppPlatform> {
  const options = consumeLaunchOptions();
  conditions.update(options.conditions ?? {});
  appearance.update({ display: options.display ?? appearance.get().display });

  onProgress('Waiting for the preview in another tab to close…');
  await acquireDeviceLock();
  onProgress('Starting…');
  if (options.data === 'empty') {
    await removeEntry(DEVICE_DIRECTORY);
  } else if (options.data) {
    onProgress('Loading sample rentals…');
    await loadSampleSet(options.data);
  }
  if (options.data) {
    storeAccount.update(EMPTY_STORE_ACCOUNT);
  }

  const billing = createFakeBilling({
    getBehavior: () => conditions.get().billing,
    initialAccount: storeAccount.get(),
    onAccountChange: storeAccount.update,
  });
  const platform = await createBrowserPlatform(billing);
  conditions.subscribe(simulateLifecycle);
  window.scuffproofPreview = {
    updateConditions: conditions.update,
    setDisplay: (display) => appearance.update({ display }),
    approvePendingPurchases: billing.approvePendingPurchases,
    getShares: () => recordedShares,
  };
  return platform;
}
