import type { Transaction } from '../../database/database';
import { listSlotPhotos, updatePhotoRow } from '../../database/photoQueries';
import { updatePhotoSetRow } from '../../database/photoSetQueries';
import { findCurrentPhoto, getNextReplacedAt } from '../../domain/replacement';
import { isMultiPhotoSlot, type SlotKey } from '../../domain/slots';
import { advanceSlotProgress } from '../../domain/stageRules';
import type { PhotoSet } from '../../domain/types';
import type { ServiceContext } from '../context';

/** Prepares a single-photo slot for another photo: its current one, if any, becomes replaced. */
export async function prepareSlot(
  context: ServiceContext,
  tx: Transaction,
  photoSet: PhotoSet,
  slotKey: SlotKey,
): Promise<void> {
  if (isMultiPhotoSlot(slotKey)) {
    return;
  }
  const slotPhotos = await listSlotPhotos(tx, photoSet.id, slotKey);
  const currentPhoto = findCurrentPhoto(slotPhotos);
  if (currentPhoto) {
    const replacedAt = getNextReplacedAt(slotPhotos, context.platform.clock.now());
    await updatePhotoRow(tx, currentPhoto.id, { replacedAt });
  }
  await updatePhotoSetRow(tx, photoSet.id, advanceSlotProgress(photoSet, slotKey, 'taken'));
}
