import { resolve, sep } from 'node:path';

import type { ServicePlatform } from '../../src/platform/ServicePlatform';
import { createFakeBilling } from '../../test/fakes/fakeBilling';
import { getDevicePaths } from '../shared/deviceLayout';
import { ensureInstallationId } from '../shared/installationId';
import { systemClock } from '../shared/systemClock';
import { createFakeTimestampClient } from '../timestamps/fakeTimestampClient';
import { nodeArchiver } from './nodeArchiver';
import { createNodeFileStorage } from './nodeFileStorage';
import { nodeFontLoader } from './nodeFontLoader';
import { openNodeDatabase } from './openNodeDatabase';
import { sharpImageResizer } from './sharpImageResizer';

export interface NodePlatformOptions extends Partial<ServicePlatform> {
  /** Holds the simulated device's files. It is created if it does not exist. */
  directory: string;
}

/** By default the device is online, has no map token, grants timestamps and cancels every picker. */
export async function createNodePlatform({
  directory,
  ...overrides
}: NodePlatformOptions): Promise<ServicePlatform> {
  const rootDirectory = resolve(directory).replaceAll(sep, '/');
  const { databasePath, installationIdPath } = getDevicePaths(rootDirectory);
  const files = createNodeFileStorage(rootDirectory);
  await files.createDirectory(files.cacheDirectory);
  const installationId = await ensureInstallationId(files, installationIdPath);
  const clock = overrides.clock ?? systemClock;
  return {
    openDatabase: () => openNodeDatabase(databasePath),
    getInstallationId: async () => installationId,
    files,
    archiver: nodeArchiver,
    imageResizer: sharpImageResizer,
    fontLoader: nodeFontLoader,
    filePicker: { pickPhoto: async () => null, pickZip: async () => null },
    shareSheet: { share: async () => {} },
    clock,
    network: { isOnline: async () => true, subscribe: () => () => {} },
    timestampClient: createFakeTimestampClient({ clock, getBehavior: () => 'grant' }),
    mapImageProvider: null,
    billing: createFakeBilling(),
    ...overrides,
  };
}
