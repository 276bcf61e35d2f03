import { isGuidedSlot, type SlotKey } from './slots';
import type { DamageMark, Photo, PhotoSet, RentalRecord, StageKind, Timestamp } from './types';

export function getPhotoSet(record: RentalRecord, photoSetId: string): PhotoSet {
  const photoSet = record.photoSets.find(({ id }) => id === photoSetId);
  if (!photoSet) {
    throw new Error(`Rental ${record.rental.id} has no photo set ${photoSetId}`);
  }
  return photoSet;
}

/** The stage's main set followed by its addenda. */
export function getStagePhotoSets(record: RentalRecord, stageKind: StageKind): PhotoSet[] {
  return record.photoSets.filter((photoSet) => photoSet.stageKind === stageKind);
}

export function getMainPhotoSet(record: RentalRecord, stageKind: StageKind): PhotoSet {
  const [photoSet] = getStagePhotoSets(record, stageKind);
  if (!photoSet) {
    throw new Error(`Rental ${record.rental.id} has no ${stageKind} photo set`);
  }
  return photoSet;
}

/** The stage's unfinished set, which receives new photos. A stage has at most one. */
export function findOpenPhotoSet(record: RentalRecord, stageKind: StageKind): PhotoSet | undefined {
  return getStagePhotoSets(record, stageKind).find(({ finishedAt }) => finishedAt === null);
}

export function isAddendum(photoSet: Pick<PhotoSet, 'addendumNumber'>): boolean {
  return photoSet.addendumNumber > 0;
}

/** The set's name in a package: `pickup`, `return` or, for example, `pickup-addendum-1`. */
export function getPhotoSetName(photoSet: Pick<PhotoSet, 'stageKind' | 'addendumNumber'>): string {
  return isAddendum(photoSet)
    ? `${photoSet.stageKind}-addendum-${photoSet.addendumNumber}`
    : photoSet.stageKind;
}

export function isDeleted(photo: Photo): boolean {
  return photo.deletedAt !== null;
}

/** False for a deleted photo, and for one that a restored package omitted. */
export function hasOriginal(photo: Photo): boolean {
  return photo.filePath !== null;
}

/** Every photo with a line in the set's manifest, including deleted ones. */
export function getSetPhotos(record: RentalRecord, photoSetId: string): Photo[] {
  return record.photos.filter((photo) => photo.photoSetId === photoSetId);
}

/** The stage's photos in all of its sets, excluding deleted ones. */
export function getStagePhotos(record: RentalRecord, stageKind: StageKind): Photo[] {
  const stageId = record.stages[stageKind].id;
  return record.photos.filter((photo) => photo.stageId === stageId && !isDeleted(photo));
}

/** The set's latest photo of `slotKey`, which may be a deleted one. */
export function findSlotPhoto(
  record: RentalRecord,
  photoSetId: string,
  slotKey: SlotKey,
): Photo | undefined {
  return getSetPhotos(record, photoSetId).findLast((photo) => photo.slotKey === slotKey);
}

/** The n of "n of 22": guided photos in the stage's main set, excluding deleted ones. */
export function countGuidedShots(record: RentalRecord, stageKind: StageKind): number {
  return getSetPhotos(record, getMainPhotoSet(record, stageKind).id).filter(
    (photo) => isGuidedSlot(photo.slotKey) && !isDeleted(photo),
  ).length;
}

export function findDamageMark(
  record: RentalRecord,
  damageMarkId: string | null,
): DamageMark | undefined {
  return record.damageMarks.find(({ id }) => id === damageMarkId);
}

export function findTimestamp(record: RentalRecord, photoSetId: string): Timestamp | undefined {
  return record.timestamps.find((timestamp) => timestamp.photoSetId === photoSetId);
}
