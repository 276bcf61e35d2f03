import { isLapShot } from './captureLap';
import {
  type CaptureScope,
  createSlotShot,
  findShotMark,
  getShotPhotos,
  getShotStatus,
  isAddendumScope,
  type Shot,
} from './captureShots';
import { formatCount, joinLabels } from './format';
import { STAGE_LABELS } from './labels';
import {
  getSlot,
  getSlotGroupLabel,
  GUIDED_SLOT_KEYS,
  isGuidedSlot,
  isMultiPhotoSlot,
} from './slots';
import { ZONES } from './zones';

/** The slot's label or, for damage, for example "Damage 2 · Bonnet". */
export function describeShot(scope: CaptureScope, shot: Shot): string {
  const { label } = getSlot(shot.slotKey, scope.record.rental.powerType);
  const mark = findShotMark(scope, shot);
  return joinLabels(mark ? `${label} ${mark.number}` : label, shot.zone && ZONES[shot.zone].label);
}

/** For example "Return · Exterior · 2 of 22", "Pickup · Damage · 2 photos" or "Pickup · More photos". */
export function describeShotContext(scope: CaptureScope, shot: Shot): string {
  const { powerType } = scope.record.rental;
  const photoCount = getShotPhotos(scope, shot).length;
  const isAddendum = isAddendumScope(scope);
  const position = `${GUIDED_SLOT_KEYS.indexOf(shot.slotKey) + 1} of ${GUIDED_SLOT_KEYS.length}`;
  return joinLabels(
    STAGE_LABELS[scope.stageKind],
    isAddendum
      ? 'More photos'
      : getSlotGroupLabel(getSlot(shot.slotKey, powerType).group, powerType),
    isGuidedSlot(shot.slotKey) && !isAddendum && position,
    isMultiPhotoSlot(shot.slotKey) && photoCount > 0 && formatCount(photoCount, 'photo'),
  );
}

export function describeShotInstruction(scope: CaptureScope, shot: Shot): string {
  return shot.slotKey === 'damage' && isLapShot(scope, shot)
    ? 'You photographed this before. Show it from the same spot.'
    : getSlot(shot.slotKey, scope.record.rental.powerType).instruction;
}

export function describeShotStatus(scope: CaptureScope, shot: Shot): string {
  const status = getShotStatus(scope, shot);
  if (status === 'taken') {
    const photoCount = getShotPhotos(scope, shot).length;
    return isMultiPhotoSlot(shot.slotKey) ? formatCount(photoCount, 'photo') : 'Taken';
  }
  if (status === 'skipped') {
    return 'Skipped';
  }
  return isLapShot(scope, shot) && !isAddendumScope(scope) ? 'Remaining' : 'Optional';
}

/** For example "14 of 22 taken" or "14 of 22 taken · 2 skipped". */
export function describeProgress(scope: CaptureScope): string {
  const statuses = GUIDED_SLOT_KEYS.map((slotKey) => getShotStatus(scope, createSlotShot(slotKey)));
  const takenCount = statuses.filter((status) => status === 'taken').length;
  const skippedCount = statuses.filter((status) => status === 'skipped').length;
  return joinLabels(
    `${takenCount} of ${statuses.length} taken`,
    skippedCount > 0 && `${skippedCount} skipped`,
  );
}

/** For example "3 of 8". Empty for a group in which the lap asks for nothing. */
export function describeGroupProgress(scope: CaptureScope, shots: Shot[]): string {
  const lapShots = isAddendumScope(scope) ? [] : shots.filter((shot) => isLapShot(scope, shot));
  const takenCount = lapShots.filter((shot) => getShotStatus(scope, shot) === 'taken').length;
  return lapShots.length > 0 ? `${takenCount} of ${lapShots.length}` : '';
}
