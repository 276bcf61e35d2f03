import { isDeepStrictEqual } from 'node:util';

import { type Fault, FAULT_KINDS } from './faultInjector';
import { createSnapshot, runWithFault, type Scenario } from './runWithFault';

const HANDED_OVER_FILE_PATTERN = /^Leftover file: cache\/(camera|picked)[^/]*$/;
const CAMERA_FILE_PATTERN = /^Leftover file: cache\/camera[^/]*$/;

/** The codes whose text for the renter names storage as the problem. */
const DISK_FULL_ERROR_CODES = ['storageFull', 'purchaseNotSaved'];

/** Runs the scenario without its action and then without a fault, for the two valid end states. */
export async function recordBaseline(scenario: Scenario) {
  const snapshot = await createSnapshot(scenario);
  const idleRun = await runWithFault({ ...scenario, act: async () => {} }, snapshot);
  const cleanRun = await runWithFault(scenario, snapshot);
  return { snapshot, initialState: idleRun.state, cleanRun };
}

export function listFaults({ cleanRun }, kind: Fault['kind']): Fault[] {
  return cleanRun.steps
    .filter(({ name }) => FAULT_KINDS[kind](name))
    .map(({ id }) => ({ kind, stepId: id }));
}

/**
 * A file that the app has no record of is left to the system, which purges that directory. After a
 * failure the app removes the picker's file itself, but keeps the camera's for the retry.
 */
function* findLeftoverViolations({ handoverStepId }: Scenario, run) {
  const isRecorded = !handoverStepId || run.completedStepIds.includes(handoverStepId);
  const allowedPattern =
    run.outcome.status === 'unanswered' ? HANDED_OVER_FILE_PATTERN : CAMERA_FILE_PATTERN;
  yield* run.violations.filter((violation) => isRecorded || !allowedPattern.test(violation));
}

/** The action is all or nothing, and is "all" once it has been reported or committed. */
function* findStateViolations({ commitStepId }: Scenario, { initialState, cleanRun }, run) {
  const { outcome, state, completedStepIds } = run;
  const isRequired =
    outcome.status === 'succeeded' ||
    (outcome.status === 'unanswered' && completedStepIds.includes(commitStepId));
  if (isDeepStrictEqual(state, cleanRun.state)) {
    return;
  }
  if (!isDeepStrictEqual(state, initialState)) {
    yield `The action was partly applied: ${JSON.stringify(state)}`;
  } else if (isRequired) {
    yield 'The action was lost';
  }
}

function* findChangedHashes({ initialState }, { state }) {
  for (const { vehicleLabel, manifestHashes } of state.rentals) {
    const initialRental = initialState.rentals.find(
      (rental) => rental.vehicleLabel === vehicleLabel,
    );
    const finishedHashes = initialRental?.manifestHashes.filter((hash) => hash !== null) ?? [];
    if (!finishedHashes.every((hash) => manifestHashes.includes(hash))) {
      yield `A finished manifestHash of "${vehicleLabel}" changed`;
    }
  }
}

function* findRunViolations(scenario: Scenario, baseline, fault: Fault, run) {
  const { status, code } = run.outcome;
  if (!run.steps.some(({ id }) => id === fault.stepId)) {
    yield 'The step was never reached';
  }
  if (fault.kind === 'diskFull' && status === 'failed' && !DISK_FULL_ERROR_CODES.includes(code)) {
    yield `A full disk was reported as ${code}`;
  }
  if (fault.kind === 'ioError' && status === 'failed' && scenario.isRetried) {
    yield 'The retry failed';
  }
  if (run.unfinishedTransactions.length > 0) {
    yield 'A paid transaction was not delivered';
  }
  yield* findChangedHashes(baseline, run);
  yield* findStateViolations(scenario, baseline, run);
  yield* findLeftoverViolations(scenario, run);
}

/** Runs the scenario once for each fault, and describes every invariant that a run breaks. */
export async function findFaultViolations(scenario: Scenario, baseline, faults: Fault[]) {
  const violations: string[] = [];
  for (const fault of faults) {
    const run = await runWithFault(scenario, baseline.snapshot, fault);
    for (const violation of findRunViolations(scenario, baseline, fault, run)) {
      violations.push(`${fault.kind} at ${fault.stepId}: ${violation}`);
    }
  }
  return violations;
}
