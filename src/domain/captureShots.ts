import type { PhotoTarget } from './photoTarget';
import {
  findDamageMark,
  findOpenPhotoSet,
  getMainPhotoSet,
  getSetPhotos,
  getStagePhotos,
  isDeleted,
} from './rentalRecord';
import type { SlotKey } from './slots';
import type { DamageMark, Photo, RentalRecord, StageKind } from './types';
import type { ZoneKey } from './zones';

/** What the camera is asked to photograph. Damage has no `damageMarkId` until its first photo. */
export type Shot = Pick<Photo, 'slotKey' | 'zone' | 'damageMarkId'>;

/** The stage that is being photographed. */
export interface CaptureScope {
  record: RentalRecord;
  stageKind: StageKind;
  /** Pickup marks skipped since the camera opened. Unlike skipped slots, they are not stored. */
  skippedMarkIds: string[];
}

export type ShotStatus = 'taken' | 'skipped' | 'remaining';

export function createSlotShot(slotKey: SlotKey): Shot {
  return { slotKey, zone: null, damageMarkId: null };
}

export function createMarkShot(mark: DamageMark): Shot {
  return { slotKey: 'damage', zone: mark.zone, damageMarkId: mark.id };
}

export function createNewDamageShot(zone: ZoneKey): Shot {
  return { slotKey: 'damage', zone, damageMarkId: null };
}

export function toPhotoTarget({ slotKey, zone, damageMarkId }: Shot): PhotoTarget {
  if (slotKey !== 'damage') {
    return { slotKey };
  }
  if (damageMarkId) {
    return { slotKey, damageMarkId };
  }
  if (!zone) {
    throw new Error('A damage shot needs a zone or a damageMarkId');
  }
  return { slotKey, zone };
}

export function getShotId(shot: Shot): string {
  return shot.damageMarkId ?? shot.slotKey;
}

export function isSameShot(first: Shot, second: Shot): boolean {
  return getShotId(first) === getShotId(second);
}

export function findShotMark({ record }: CaptureScope, shot: Shot): DamageMark | undefined {
  return findDamageMark(record, shot.damageMarkId);
}

/** Whether the stage is finished, so that new photos go into an addendum. */
export function isAddendumScope({ record, stageKind }: CaptureScope): boolean {
  return record.stages[stageKind].status === 'finished';
}

/** The photos that the next Finish will lock. */
export function getOpenPhotos({ record, stageKind }: CaptureScope): Photo[] {
  const photoSet = findOpenPhotoSet(record, stageKind);
  return photoSet ? getSetPhotos(record, photoSet.id).filter((photo) => !isDeleted(photo)) : [];
}

export function getShotPhotos(scope: CaptureScope, shot: Shot): Photo[] {
  return getOpenPhotos(scope).filter((photo) => isSameShot(photo, shot));
}

export function getShotStatus(scope: CaptureScope, shot: Shot): ShotStatus {
  if (getShotPhotos(scope, shot).length > 0) {
    return 'taken';
  }
  const skippedSlotKeys = findOpenPhotoSet(scope.record, scope.stageKind)?.skippedSlotKeys ?? [];
  const skippedShotIds = [...skippedSlotKeys, ...scope.skippedMarkIds];
  return skippedShotIds.includes(getShotId(shot)) ? 'skipped' : 'remaining';
}

/** At return, the pickup photo to line `shot` up with. The main set comes before any addendum. */
export function findPickupPhoto(scope: CaptureScope, shot: Shot): Photo | undefined {
  if (scope.stageKind === 'pickup') {
    return undefined;
  }
  const photos = getStagePhotos(scope.record, 'pickup').filter((photo) => isSameShot(photo, shot));
  const mainSetId = getMainPhotoSet(scope.record, 'pickup').id;
  return photos.find(({ photoSetId }) => photoSetId === mainSetId) ?? photos[0];
}

/** The photo of `shot` that Undo would bring back. */
export function findReplacedPhoto(scope: CaptureScope, shot: Shot): Photo | undefined {
  const photoSetId = findOpenPhotoSet(scope.record, scope.stageKind)?.id;
  return scope.record.replacedPhotos.findLast(
    (photo) => photo.photoSetId === photoSetId && isSameShot(photo, shot),
  );
}
