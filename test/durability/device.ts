import { cpSync } from 'node:fs';

import type { ServicePlatform } from '../../src/platform/ServicePlatform';
import type { ServiceContext } from '../../src/services/context';
import { closeServices, openServices } from '../../src/services/openServices';
import { startPurchaseDelivery } from '../../src/services/purchases/startPurchaseDelivery';
import { startTimestampRetries } from '../../src/services/timestamps/startTimestampRetries';
import { waitForTimestamps } from '../../src/services/timestamps/waitForTimestamps';
import { createTestPlatform } from '../support/createTestPlatform';

/** Credits are bound to the installation, so every copy of a device reports the same one. */
export const SAME_INSTALLATION = { getInstallationId: async () => 'test-installation' };

/** A simulated device with a copy of `sourceDirectory`, at a new absolute path. */
export async function copyDevice(sourceDirectory: string) {
  const device = await createTestPlatform(SAME_INSTALLATION);
  cpSync(sourceDirectory, device.directory, { recursive: true });
  return device;
}

/** Runs the timestamp retries and the purchase delivery that the app starts at launch, to the end. */
export async function runLaunchTasks(context: ServiceContext): Promise<void> {
  const stopFunctions = [startTimestampRetries(context), startPurchaseDelivery(context)];
  await waitForTimestamps(context);
  stopFunctions.forEach((stop) => stop());
}

/** Launches the services for the duration of `work`. */
export async function withServices(platform: ServicePlatform, work) {
  const context = await openServices(platform);
  try {
    await runLaunchTasks(context);
    return await work(context);
  } finally {
    await closeServices(context);
  }
}
