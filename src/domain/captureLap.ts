import {
  type CaptureScope,
  createMarkShot,
  createSlotShot,
  findPickupPhoto,
  getShotId,
  getShotStatus,
  isAddendumScope,
  isSameShot,
  type Shot,
} from './captureShots';
import { findOpenPhotoSet, getStagePhotos } from './rentalRecord';
import {
  getOptionalSlotKeys,
  GUIDED_SLOT_KEYS,
  isGuidedSlot,
  isMultiPhotoSlot,
  isPaperworkSlot,
  PAPERWORK_SLOT_KEYS,
} from './slots';
import { ZONES } from './zones';

export function getOptionalShots({ record }: CaptureScope): Shot[] {
  return getOptionalSlotKeys(record.rental.powerType).map(createSlotShot);
}

export function getPaperworkShots({ stageKind }: CaptureScope): Shot[] {
  return PAPERWORK_SLOT_KEYS[stageKind].map(createSlotShot);
}

/**
 * The shots that capture asks for, in order. Return adds what pickup photographed beyond the 22:
 * each damage mark right after the clearest view of its zone, and the optional shots at the end.
 */
export function getLap(scope: CaptureScope): Shot[] {
  const pickupPhotos = scope.stageKind === 'return' ? getStagePhotos(scope.record, 'pickup') : [];
  const pickupShotIds = new Set(pickupPhotos.map(getShotId));
  const hasPickupPhoto = (shot: Shot) => pickupShotIds.has(getShotId(shot));
  const markShots = scope.record.damageMarks.map(createMarkShot).filter(hasPickupPhoto);
  const guidedAndMarkShots = GUIDED_SLOT_KEYS.flatMap((slotKey) => [
    createSlotShot(slotKey),
    ...markShots.filter(({ zone }) => zone && ZONES[zone].slotKeys.find(isGuidedSlot) === slotKey),
  ]);
  return [...guidedAndMarkShots, ...getOptionalShots(scope).filter(hasPickupPhoto)];
}

/** Whether `getLap` contains `shot`. Every row asks, so this does not build the lap. */
export function isLapShot(scope: CaptureScope, shot: Shot): boolean {
  if (isGuidedSlot(shot.slotKey)) {
    return true;
  }
  const isRepeatable =
    shot.damageMarkId !== null ||
    getOptionalSlotKeys(scope.record.rental.powerType).includes(shot.slotKey);
  return isRepeatable && findPickupPhoto(scope, shot) !== undefined;
}

/** The ordered shots that `shot` belongs to. Damage that the lap does not ask for has none. */
export function getShotSequence(scope: CaptureScope, shot: Shot): Shot[] {
  if (isLapShot(scope, shot)) {
    return getLap(scope);
  }
  if (shot.slotKey === 'damage') {
    return [];
  }
  return isPaperworkSlot(shot.slotKey) ? getPaperworkShots(scope) : getOptionalShots(scope);
}

function getShotsAfter(shots: Shot[], shot: Shot): Shot[] {
  return shots.slice(shots.findIndex((candidate) => isSameShot(candidate, shot)) + 1);
}

/** The first remaining shot of the lap after `shot`, wrapping around to those that were jumped over. */
function findRemainingLapShot(scope: CaptureScope, shot: Shot): Shot | undefined {
  const lap = getLap(scope);
  return [...getShotsAfter(lap, shot), ...lap].find(
    (candidate) => !isSameShot(candidate, shot) && getShotStatus(scope, candidate) === 'remaining',
  );
}

/** Where the lap continues when the camera opens. Undefined if nothing remains. */
export function findResumeShot(scope: CaptureScope): Shot | undefined {
  if (isAddendumScope(scope)) {
    return undefined;
  }
  const lastSlotKey = findOpenPhotoSet(scope.record, scope.stageKind)?.lastSlotKey;
  const lap = getLap(scope);
  const laterShots = lastSlotKey ? getShotsAfter(lap, createSlotShot(lastSlotKey)) : [];
  return [...laterShots, ...lap].find((shot) => getShotStatus(scope, shot) === 'remaining');
}

/** The shot that follows `shot`. Undefined if nothing else remains, and always in an addendum. */
export function findNextShot(scope: CaptureScope, shot: Shot): Shot | undefined {
  if (isAddendumScope(scope)) {
    return undefined;
  }
  if (isLapShot(scope, shot)) {
    return findRemainingLapShot(scope, shot);
  }
  const laterShots = getShotsAfter(getShotSequence(scope, shot), shot);
  return laterShots.find((next) => getShotStatus(scope, next) !== 'taken') ?? findResumeShot(scope);
}

/**
 * Whether capture moves on after a photo of `shot`. It stays where several photos are expected:
 * in an addendum, on paperwork and on damage, except for the one photo that the lap asks of a mark.
 */
export function isAdvancedByPhoto(scope: CaptureScope, shot: Shot): boolean {
  if (isAddendumScope(scope)) {
    return false;
  }
  const isAskedFor = isLapShot(scope, shot) && getShotStatus(scope, shot) !== 'taken';
  return isAskedFor || !isMultiPhotoSlot(shot.slotKey);
}

/** Whether `shot` is damage that the renter chose to photograph, which interrupts the lap. */
export function isAddedDamage(scope: CaptureScope, shot: Shot): boolean {
  return shot.slotKey === 'damage' && !isLapShot(scope, shot);
}

/** How the renter leaves a shot without taking a photo. `resume` ends added damage. */
export type StepAction = 'skip' | 'next' | 'resume' | 'finish';

export function getStepAction(scope: CaptureScope, shot: Shot): StepAction {
  if (isAddendumScope(scope)) {
    return 'finish';
  }
  if (isAddedDamage(scope, shot)) {
    return 'resume';
  }
  if (getShotStatus(scope, shot) === 'remaining') {
    return 'skip';
  }
  return findNextShot(scope, shot) ? 'next' : 'finish';
}
