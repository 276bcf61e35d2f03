import { rmSync } from 'node:fs';

import { toFailure } from '../../../src/domain/errors/AppError';
import { openServices } from '../../../src/services/openServices';
import { waitForTimestamps } from '../../../src/services/timestamps/waitForTimestamps';
import { createTestServices, type TestServices } from '../../support/createTestServices';
import { copyDevice, SAME_INSTALLATION, withServices } from '../device';
import { readRecords, readState } from '../readState';
import { findStorageViolations } from '../storageInvariants';
import { createFaultInjector, type Fault } from './faultInjector';

export interface Scenario {
  /** Builds the device, once. Its result is the `input` of the other functions. */
  arrange(services: TestServices): Promise<object>;
  /** Runs before `act` in the same process, without faults. */
  prepare?(services: TestServices, input): Promise<unknown>;
  /** The renter's action. Resolving means that the renter was told that it succeeded. */
  act(services: TestServices, input): Promise<unknown>;
  /** What the renter does after the relaunch, if the app asks for something. */
  resume?(services: TestServices, input): Promise<unknown>;
  /** The part of `readState` that the action changes, as the spec describes it. */
  expectedState: object;
  /** Set if `act` retries, so that a single I/O error must not fail it. */
  isRetried?: boolean;
  /** Once this step has taken effect, the action must survive a process death. */
  commitStepId?: string;
  /** Until this step has taken effect, the app has no record of the camera's or picker's file. */
  handoverStepId?: string;
}

/** The device that every run of a scenario starts from. */
export async function createSnapshot(scenario: Scenario) {
  const services = await createTestServices(SAME_INSTALLATION);
  const input = await scenario.arrange(services);
  await services.close();
  const { directory, clock } = services;
  return { directory, time: clock.now(), input };
}

async function inspectDevice(scenario: Scenario, services: TestServices, input) {
  await scenario.resume?.(services, input);
  const { context, billing } = services;
  const records = await readRecords(context);
  return {
    state: await readState(context, records),
    violations: await findStorageViolations(context, records),
    unfinishedTransactions: billing.getAccount().unfinishedTransactions,
  };
}

/** Runs the action on a copy of `snapshot`, relaunches without faults, and inspects the device. */
export async function runWithFault(scenario: Scenario, snapshot, fault?: Fault) {
  const device = await copyDevice(snapshot.directory);
  device.clock.setTime(snapshot.time);
  const injector = createFaultInjector(device.platform, fault);
  const { platform, steps, completedStepIds } = injector;
  const context = await openServices(platform);
  const services = { ...device, platform, context, waitForStep: injector.waitForStep };
  await scenario.prepare?.(services, snapshot.input);

  injector.start();
  let outcome = { status: 'unanswered' };
  const action = scenario.act(services, snapshot.input).then(
    () => (outcome = { status: 'succeeded' }),
    (error) => (outcome = { status: 'failed', ...toFailure(error) }),
  );
  await Promise.race([action.then(() => waitForTimestamps(services.context)), injector.death]);
  await injector.closeConnections();

  const inspection = await withServices(device.platform, (newContext) =>
    inspectDevice(scenario, { ...device, context: newContext }, snapshot.input),
  );
  rmSync(device.directory, { recursive: true });
  return { outcome, steps, completedStepIds, ...inspection };
}
