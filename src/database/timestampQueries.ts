import { eq, inArray } from 'drizzle-orm';

import type { PhotoSet, Timestamp } from '../domain/types';
import type { Transaction } from './database';
import { getInsertionOrder } from './insertionOrder';
import { photoSets, stages, timestamps } from './schema';
import { selectStageIds } from './stageQueries';

export interface TimestampTarget {
  rentalId: string;
  timestamp: Timestamp;
  photoSet: PhotoSet;
}

/** Undefined if the set is unfinished or its rental was deleted. */
export function findTimestampTarget(
  tx: Transaction,
  photoSetId: string,
): Promise<TimestampTarget | undefined> {
  return tx
    .select({ rentalId: stages.rentalId, timestamp: timestamps, photoSet: photoSets })
    .from(timestamps)
    .innerJoin(photoSets, eq(photoSets.id, timestamps.photoSetId))
    .innerJoin(stages, eq(stages.id, timestamps.stageId))
    .where(eq(timestamps.photoSetId, photoSetId))
    .get();
}

/** Oldest first. */
export async function listTimestamps(tx: Transaction, rentalId: string): Promise<Timestamp[]> {
  return tx
    .select()
    .from(timestamps)
    .where(inArray(timestamps.stageId, selectStageIds(tx, rentalId)))
    .orderBy(getInsertionOrder(timestamps));
}

/** The sets whose timestamp is pending, oldest first. */
export async function listPendingPhotoSetIds(tx: Transaction): Promise<string[]> {
  const rows = await tx
    .select({ photoSetId: timestamps.photoSetId })
    .from(timestamps)
    .where(eq(timestamps.status, 'pending'))
    .orderBy(getInsertionOrder(timestamps));
  return rows.map(({ photoSetId }) => photoSetId);
}

export async function updateTimestampRow(
  tx: Transaction,
  timestampId: string,
  changes: Partial<Timestamp>,
): Promise<void> {
  await tx.update(timestamps).set(changes).where(eq(timestamps.id, timestampId));
}

export async function insertTimestamp(tx: Transaction, timestamp: Timestamp): Promise<void> {
  await tx.insert(timestamps).values(timestamp);
}
