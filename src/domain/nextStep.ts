import { findResumeShot } from './captureLap';
import { findOpenPhotoSet, isAddendum } from './rentalRecord';
import { type RentalRecord, STAGE_KINDS, type StageKind } from './types';

export type NextStep =
  | { action: 'start' | 'continue' | 'finish' | 'finishAddendum'; stageKind: StageKind }
  | { action: 'export' };

function findStageStep(record: RentalRecord, stageKind: StageKind): NextStep | undefined {
  const photoSet = findOpenPhotoSet(record, stageKind);
  if (!photoSet) {
    return undefined;
  }
  if (isAddendum(photoSet)) {
    return { action: 'finishAddendum', stageKind };
  }
  if (record.stages[stageKind].status === 'notStarted') {
    return { action: 'start', stageKind };
  }
  const hasRemainingShot = findResumeShot({ record, stageKind, skippedMarkIds: [] }) !== undefined;
  return { action: hasRemainingShot ? 'continue' : 'finish', stageKind };
}

/** The one thing that the renter should do next. */
export function getNextStep(record: RentalRecord): NextStep {
  // A return in progress, with the car about to be handed over, comes before a pickup addendum.
  const stageKinds =
    record.stages.return.status === 'inProgress' ? (['return'] as const) : STAGE_KINDS;
  const stageSteps = stageKinds.map((stageKind) => findStageStep(record, stageKind));
  return stageSteps.find((step) => step !== undefined) ?? { action: 'export' };
}

/**
 * The stage that receives damage added from the map. Between the two stages it is pickup, as an
 * addendum, so that damage found on the road neither starts return nor reads "Marked at return".
 */
export function getDamageStageKind({ stages }: RentalRecord): StageKind {
  return stages.return.status === 'notStarted' ? 'pickup' : 'return';
}
