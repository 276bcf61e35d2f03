import { listDamageMarks } from '../../database/damageMarkQueries';
import type { Transaction } from '../../database/database';
import { countRentalPhotos, findPhoto, listSlotPhotos } from '../../database/photoQueries';
import { getLatestPhotoSet } from '../../database/photoSetQueries';
import { getStages } from '../../database/stageQueries';
import { AppError } from '../../domain/errors/AppError';
import { MAX_PHOTOS_PER_RENTAL } from '../../domain/limits';
import type { PhotoDestination } from '../../domain/photoTarget';
import { findCurrentPhoto } from '../../domain/replacement';
import { isMultiPhotoSlot } from '../../domain/slots';
import { assertStageAvailable } from '../../domain/stageRules';
import type { DamageMark, Photo } from '../../domain/types';

export interface PhotoReference {
  rentalId: string;
  photoId: string;
}

export async function findRentalPhoto(
  tx: Transaction,
  { rentalId, photoId }: PhotoReference,
): Promise<Photo | undefined> {
  const row = await findPhoto(tx, photoId);
  return row?.rentalId === rentalId ? row.photo : undefined;
}

/** Throws `photoNotFound` for a deleted photo too. */
export async function getRentalPhoto(tx: Transaction, reference: PhotoReference): Promise<Photo> {
  const photo = await findRentalPhoto(tx, reference);
  if (!photo || photo.deletedAt !== null) {
    const { rentalId, photoId } = reference;
    throw new AppError('photoNotFound', `Rental ${rentalId} has no photo ${photoId}`);
  }
  return photo;
}

export async function getDamageMark(
  tx: Transaction,
  rentalId: string,
  damageMarkId: string,
): Promise<DamageMark> {
  const mark = (await listDamageMarks(tx, rentalId)).find(({ id }) => id === damageMarkId);
  if (!mark) {
    throw new AppError('damageMarkNotFound', `Rental ${rentalId} has no mark ${damageMarkId}`);
  }
  return mark;
}

export async function assertBelowPhotoLimit(tx: Transaction, rentalId: string): Promise<void> {
  const photoCount = await countRentalPhotos(tx, rentalId);
  if (photoCount >= MAX_PHOTOS_PER_RENTAL) {
    throw new AppError('photoLimitReached', `Rental ${rentalId} has ${photoCount} photos`);
  }
}

/** Throws unless a photo can be added. A retake is allowed at the photo limit. */
export async function assertDestinationAvailable(
  tx: Transaction,
  { rentalId, stageKind, target }: PhotoDestination,
): Promise<void> {
  const stages = await getStages(tx, rentalId);
  assertStageAvailable(stages, stageKind);
  if ('damageMarkId' in target) {
    await getDamageMark(tx, rentalId, target.damageMarkId);
  }

  const photoSet = await getLatestPhotoSet(tx, stages[stageKind].id);
  const replaceablePhoto =
    photoSet.finishedAt === null && !isMultiPhotoSlot(target.slotKey)
      ? findCurrentPhoto(await listSlotPhotos(tx, photoSet.id, target.slotKey))
      : undefined;
  if (!replaceablePhoto) {
    await assertBelowPhotoLimit(tx, rentalId);
  }
}
