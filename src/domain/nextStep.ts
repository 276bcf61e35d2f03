import { findResumeShot } from './captureLap';
import { findOpenPhotoSet, isAddendum } from './rentalRecord';
import { type RentalRecord, STAGE_KINDS, type StageKind } from './types';

export type NextStep =
  | { action: 'start' | 'continue' | 'finish' | 'finishAddendum'; stageKind: StageKind }
  | { action: 'export' };

export function isStageBlocked({ stages }: RentalRecord, stageKind: StageKind): boolean {
  return stageKind === 'return' && stages.pickup.status !== 'finished';
}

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
  const stageSteps = STAGE_KINDS.map((stageKind) => findStageStep(record, stageKind));
  return stageSteps.find((step) => step !== undefined) ?? { action: 'export' };
}

/**
 * The stage that receives damage added from the map. Between the two stages it is pickup, as an
 * addendum, so that damage found on the road neither starts return nor reads "Marked at return".
 */
export function getDamageStageKind({ stages }: RentalRecord): StageKind {
  return stages.return.status === 'notStarted' ? 'pickup' : 'return';
}
