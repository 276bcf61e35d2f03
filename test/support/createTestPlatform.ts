import { createNodePlatform } from '../../dev/node/createNodePlatform';
import { type Conditions, DEFAULT_CONDITIONS } from '../../dev/shared/conditions';
import { createNetworkStandIn } from '../../dev/shared/deviceStandIns';
import { createManualClock } from '../../dev/shared/manualClock';
import { createObservableState } from '../../dev/shared/observableState';
import {
  createTimestampStandIn,
  getMapBehavior,
  selectMapImageProvider,
} from '../../dev/shared/serviceStandIns';
import { injectStorageFaults } from '../../dev/shared/storageFaults';
import type { ServicePlatform } from '../../src/platform/ServicePlatform';
import { createFakeBilling } from '../fakes/fakeBilling';
import { createFakeFilePicker } from '../fakes/fakeFilePicker';
import { createFakeMapImageProvider } from '../fakes/fakeMapImageProvider';
import { createFakeShareSheet } from '../fakes/fakeShareSheet';
import { createTemporaryDirectory } from './createTemporaryDirectory';

const TEST_START_TIME = '2026-10-12T08:00:00.000Z';
const TEST_UTC_OFFSET_MINUTES = 60;

export interface TestPlatformOptions extends Partial<ServicePlatform> {
  conditions?: Partial<Conditions>;
}

/** A simulated device on real files and real SQLite, with the fakes that control it. */
export async function createTestPlatform(options: TestPlatformOptions = {}) {
  const { conditions: initialConditions, ...overrides } = options;
  const directory = await createTemporaryDirectory();
  const conditions = createObservableState({ ...DEFAULT_CONDITIONS, ...initialConditions });
  const clock = createManualClock(TEST_START_TIME, TEST_UTC_OFFSET_MINUTES);
  const nodePlatform = await createNodePlatform({ directory });
  const filePicker = createFakeFilePicker(nodePlatform.files);
  const shareSheet = createFakeShareSheet(nodePlatform.files);
  const billing = createFakeBilling({ getBehavior: () => conditions.get().billing });
  const mapImageProvider = createFakeMapImageProvider({
    getBehavior: () => getMapBehavior(conditions),
  });
  const platform: ServicePlatform = {
    ...nodePlatform,
    ...injectStorageFaults(nodePlatform, conditions),
    clock,
    filePicker,
    shareSheet,
    billing,
    network: createNetworkStandIn(conditions),
    timestampClient: createTimestampStandIn(conditions, clock),
    mapImageProvider: selectMapImageProvider(conditions, mapImageProvider),
    ...overrides,
  };
  return {
    platform,
    directory,
    conditions,
    clock,
    filePicker,
    shareSheet,
    billing,
    mapImageProvider,
  };
}

export type TestPlatform = Awaited<ReturnType<typeof createTestPlatform>>;
