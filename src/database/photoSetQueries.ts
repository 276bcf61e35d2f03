import { eq, inArray } from 'drizzle-orm';

import type { PhotoSet } from '../domain/types';
import type { Transaction } from './database';
import { photoSets } from './schema';
import { selectStageIds } from './stageQueries';

/** Pickup before return, each by `addendumNumber`. */
export async function listPhotoSets(tx: Transaction, rentalId: string): Promise<PhotoSet[]> {
  return tx
    .select()
    .from(photoSets)
    .where(inArray(photoSets.stageId, selectStageIds(tx, rentalId)))
    .orderBy(photoSets.stageKind, photoSets.addendumNumber);
}

/** The set with the highest `addendumNumber`: the only one of the stage that can be open. */
export async function getLatestPhotoSet(tx: Transaction, stageId: string): Promise<PhotoSet> {
  const rows = await tx
    .select()
    .from(photoSets)
    .where(eq(photoSets.stageId, stageId))
    .orderBy(photoSets.addendumNumber);
  const photoSet = rows.at(-1);
  if (!photoSet) {
    throw new Error(`Stage ${stageId} has no photo set`);
  }
  return photoSet;
}

export async function insertPhotoSet(tx: Transaction, photoSet: PhotoSet): Promise<void> {
  await tx.insert(photoSets).values(photoSet);
}

export async function updatePhotoSetRow(
  tx: Transaction,
  photoSetId: string,
  changes: Partial<PhotoSet>,
): Promise<void> {
  await tx.update(photoSets).set(changes).where(eq(photoSets.id, photoSetId));
}

export async function deletePhotoSetRow(tx: Transaction, photoSetId: string): Promise<void> {
  await tx.delete(photoSets).where(eq(photoSets.id, photoSetId));
}
