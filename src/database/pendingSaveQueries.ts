import { eq } from 'drizzle-orm';

import type { Transaction } from './database';
import { getInsertionOrder } from './insertionOrder';
import type { PendingSave } from './pendingTypes';
import { pendingSaves } from './schema';

/** Oldest first. */
export async function listPendingSaves(tx: Transaction): Promise<PendingSave[]> {
  return tx.select().from(pendingSaves).orderBy(getInsertionOrder(pendingSaves));
}

export async function upsertPendingSave(tx: Transaction, save: PendingSave): Promise<void> {
  await tx
    .insert(pendingSaves)
    .values(save)
    .onConflictDoUpdate({ target: pendingSaves.photoId, set: save });
}

export async function deletePendingSaveRow(tx: Transaction, photoId: string): Promise<void> {
  await tx.delete(pendingSaves).where(eq(pendingSaves.photoId, photoId));
}
