import { appendFileSync } from 'node:fs';

import { FAULT_KINDS } from './faultInjector';
import { findFaultViolations, listFaults, recordBaseline } from './findFaultViolations';
import type { Scenario } from './runWithFault';

const TIMEOUT_MS = 300_000;

/** If `FAULT_POINT_LOG` names a file, it receives one line for each fault point. */
function logFaults(title: string, faults) {
  const lines = faults.map(({ kind, stepId }) => `${title}\t${kind}\t${stepId}\n`);
  if (process.env.FAULT_POINT_LOG) {
    appendFileSync(process.env.FAULT_POINT_LOG, lines.join(''));
  }
}

/** Declares a test that injects every kind of fault at every step of the scenario's action. */
export function testEveryFault(title: string, scenario: Scenario) {
  test(
    `${title} is all or nothing at every fault point`,
    async () => {
      const baseline = await recordBaseline(scenario);
      const faults = Object.keys(FAULT_KINDS).flatMap((kind) => listFaults(baseline, kind));
      logFaults(title, faults);
      expect(baseline.cleanRun).toMatchObject({
        outcome: { status: 'succeeded' },
        state: scenario.expectedState,
        violations: [],
      });

      expect(await findFaultViolations(scenario, baseline, faults)).toEqual([]);
    },
    TIMEOUT_MS,
  );
}
