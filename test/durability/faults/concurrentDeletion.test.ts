import { DEFAULT_EXPORT_OPTIONS } from '../../../src/domain/exportOptions';
import { exportRental } from '../../../src/services/exports/exportRental';
import { deleteRental } from '../../../src/services/rentals/deleteRental';
import { requestTimestamp } from '../../../src/services/timestamps/requestTimestamp';
import { waitForTimestamps } from '../../../src/services/timestamps/waitForTimestamps';
import { buyAndUnlock } from '../../support/exportPackage';
import { completeStage, createRental } from '../../support/factories';
import { findStorageViolations } from '../storageInvariants';
import { createSnapshot, runWithFault } from './runWithFault';

async function arrangeUnlockedRental(services) {
  const rentalId = await createRental(services);
  const { photoSetId } = await completeStage(services, { rentalId, slotKeys: ['odometer'] });
  await buyAndUnlock(services.context, rentalId);
  return { rentalId, photoSetId };
}

async function timestampStage({ context }, target) {
  await requestTimestamp(context, target);
  await waitForTimestamps(context);
}

function exportFullPackage({ context }, { rentalId }) {
  return exportRental(context, { rentalId, kind: 'fullPackage', options: DEFAULT_EXPORT_OPTIONS });
}

/** Deletes the rental after step `stepId` of `act`, and describes what is wrong before a relaunch. */
async function findRaceViolations(snapshot, act, stepId: string): Promise<string[]> {
  let violations = ['The deletion did not complete'];
  async function actAndDelete(services, input) {
    const deletion = services.waitForStep(stepId).then(() => deleteRental(services.context, input));
    const errorCode = await act(services, input).then(
      () => null,
      (error) => error.code ?? error.message,
    );
    await deletion;
    violations = await findStorageViolations(services.context, []);
    if (errorCode !== null && errorCode !== 'rentalNotFound') {
      violations.push(`Unexpected error: ${errorCode}`);
    }
  }
  await runWithFault({ act: actAndDelete }, snapshot);
  return violations.map((violation) => `After ${stepId}: ${violation}`);
}

test.each([
  ['timestamp', timestampStage],
  ['export', exportFullPackage],
])('deleting a rental after any step of its %s leaves no file', async (_name, act) => {
  const snapshot = await createSnapshot({ arrange: arrangeUnlockedRental });
  const { completedStepIds } = await runWithFault({ act }, snapshot);

  const violations = [];
  for (const stepId of completedStepIds) {
    violations.push(...(await findRaceViolations(snapshot, act, stepId)));
  }

  expect(completedStepIds).toContain('COMMIT #2');
  expect(violations).toEqual([]);
});
