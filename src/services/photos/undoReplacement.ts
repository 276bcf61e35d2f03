import { listSlotPhotos, updatePhotoRow } from '../../database/photoQueries';
import { getLatestPhotoSet } from '../../database/photoSetQueries';
import { findCurrentPhoto } from '../../domain/replacement';
import type { ServiceContext } from '../context';
import { assertBelowPhotoLimit, getRentalPhoto, type PhotoReference } from './photoRules';
import { prepareSlot } from './prepareSlot';

/**
 * Makes the replaced photo `photoId` its slot's photo again. The one that it displaces becomes
 * replaced in turn, so an undo loses nothing. A repeated call changes nothing.
 */
export function undoReplacement(context: ServiceContext, reference: PhotoReference): Promise<void> {
  return context.photoQueue(() =>
    context.database.transaction(async (tx) => {
      const photo = await getRentalPhoto(tx, reference);
      if (photo.replacedAt === null) {
        return;
      }
      if (!findCurrentPhoto(await listSlotPhotos(tx, photo.photoSetId, photo.slotKey))) {
        await assertBelowPhotoLimit(tx, reference.rentalId);
      }
      // Finish drops replaced photos, so this one is in the stage's open set.
      await prepareSlot(context, tx, await getLatestPhotoSet(tx, photo.stageId), photo.slotKey);
      await updatePhotoRow(tx, photo.id, { replacedAt: null });
    }),
  );
}
