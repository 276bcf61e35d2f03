import type { ServiceContext } from '../../src/services/context';
import { closeServices, openServices } from '../../src/services/openServices';
import { registerCleanup } from './cleanup';
import {
  createTestPlatform,
  type TestPlatform,
  type TestPlatformOptions,
} from './createTestPlatform';

export interface TestServices extends TestPlatform {
  context: ServiceContext;
  /** Waits for background work and closes `context`. A second call does nothing. */
  close(): Promise<void>;
  /** Closes the services, opens them on the same files, and replaces and returns `context`. */
  relaunch(): Promise<ServiceContext>;
}

/** Opens the real services on a simulated device. Both are disposed of after the test. */
export async function createTestServices(options?: TestPlatformOptions): Promise<TestServices> {
  const testPlatform = await createTestPlatform(options);
  let isOpen = true;
  const services: TestServices = {
    ...testPlatform,
    context: await openServices(testPlatform.platform),
    async close() {
      if (isOpen) {
        isOpen = false;
        await closeServices(services.context);
      }
    },
    async relaunch() {
      await services.close();
      services.context = await openServices(services.platform);
      isOpen = true;
      return services.context;
    },
  };
  registerCleanup(services.close);
  return services;
}
