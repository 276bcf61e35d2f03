import { AppError } from './errors/AppError';
import { isMultiPhotoSlot, type SlotKey } from './slots';
import type { PhotoSet, RentalRecord, Stage, StageKind } from './types';

type SlotProgress = Pick<PhotoSet, 'skippedSlotKeys' | 'lastSlotKey'>;

/** Return cannot start until pickup is finished. */
export function isStageBlocked(
  { stages }: Pick<RentalRecord, 'stages'>,
  stageKind: StageKind,
): boolean {
  return stageKind === 'return' && stages.pickup.status !== 'finished';
}

export function assertStageAvailable(stages: Record<StageKind, Stage>, stageKind: StageKind): void {
  if (isStageBlocked({ stages }, stageKind)) {
    throw new AppError('returnBlocked', `Pickup status is ${stages.pickup.status}`);
  }
}

/** The set's progress after `slotKey` is taken or skipped. Damage and paperwork are not in the lap. */
export function advanceSlotProgress(
  { skippedSlotKeys, lastSlotKey }: SlotProgress,
  slotKey: SlotKey,
  outcome: 'taken' | 'skipped',
): SlotProgress {
  if (isMultiPhotoSlot(slotKey)) {
    return { skippedSlotKeys, lastSlotKey };
  }
  const otherSlotKeys = skippedSlotKeys.filter((skippedKey) => skippedKey !== slotKey);
  return {
    skippedSlotKeys: outcome === 'skipped' ? [...otherSlotKeys, slotKey] : otherSlotKeys,
    lastSlotKey: slotKey,
  };
}
