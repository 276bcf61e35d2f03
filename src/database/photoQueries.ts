import { and, count, eq, getTableColumns, inArray, isNotNull, isNull } from 'drizzle-orm';

import type { SlotKey } from '../domain/slots';
import type { Photo } from '../domain/types';
import type { Transaction } from './database';
import { getInsertionOrder } from './insertionOrder';
import { photos, stages } from './schema';
import { selectStageIds } from './stageQueries';

export function findPhoto(
  tx: Transaction,
  photoId: string,
): Promise<{ photo: Photo; rentalId: string } | undefined> {
  return tx
    .select({ photo: getTableColumns(photos), rentalId: stages.rentalId })
    .from(photos)
    .innerJoin(stages, eq(stages.id, photos.stageId))
    .where(eq(photos.id, photoId))
    .get();
}

/** In saving order, including replaced and deleted photos. */
export async function listRentalPhotos(tx: Transaction, rentalId: string): Promise<Photo[]> {
  return tx
    .select()
    .from(photos)
    .where(inArray(photos.stageId, selectStageIds(tx, rentalId)))
    .orderBy(getInsertionOrder(photos));
}

/** The set's photos of one slot, including replaced ones. */
export async function listSlotPhotos(
  tx: Transaction,
  photoSetId: string,
  slotKey: SlotKey,
): Promise<Photo[]> {
  return tx
    .select()
    .from(photos)
    .where(and(eq(photos.photoSetId, photoSetId), eq(photos.slotKey, slotKey)));
}

/** Excludes replaced and deleted photos. */
export async function countRentalPhotos(tx: Transaction, rentalId: string): Promise<number> {
  const row = await tx
    .select({ photoCount: count() })
    .from(photos)
    .where(
      and(
        inArray(photos.stageId, selectStageIds(tx, rentalId)),
        isNull(photos.replacedAt),
        isNull(photos.deletedAt),
      ),
    )
    .get();
  return row?.photoCount ?? 0;
}

export async function insertPhoto(tx: Transaction, photo: Photo): Promise<void> {
  await tx.insert(photos).values(photo);
}

export async function updatePhotoRow(
  tx: Transaction,
  photoId: string,
  changes: Partial<Photo>,
): Promise<void> {
  await tx.update(photos).set(changes).where(eq(photos.id, photoId));
}

export async function deletePhotoRow(tx: Transaction, photoId: string): Promise<void> {
  await tx.delete(photos).where(eq(photos.id, photoId));
}

/** Returns the deleted rows. */
export async function deleteReplacedPhotoRows(
  tx: Transaction,
  photoSetId: string,
): Promise<Photo[]> {
  return tx
    .delete(photos)
    .where(and(eq(photos.photoSetId, photoSetId), isNotNull(photos.replacedAt)))
    .returning();
}
