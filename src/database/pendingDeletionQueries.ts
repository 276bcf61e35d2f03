import { and, eq, gt, lt, or } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Transaction } from './database';
import type { StoredPath } from './pendingTypes';
import { pendingDeletions, photos, timestamps } from './schema';

export async function listPendingDeletions(tx: Transaction): Promise<StoredPath[]> {
  return tx.select().from(pendingDeletions);
}

export async function insertPendingDeletions(tx: Transaction, paths: StoredPath[]): Promise<void> {
  for (const storedPath of paths) {
    await tx.insert(pendingDeletions).values(storedPath).onConflictDoNothing();
  }
}

export async function deletePendingDeletionRows(
  tx: Transaction,
  paths: StoredPath[],
): Promise<void> {
  for (const { root, path } of paths) {
    await tx
      .delete(pendingDeletions)
      .where(and(eq(pendingDeletions.root, root), eq(pendingDeletions.path, path)));
  }
}

/** Matches `path` and its descendants as an index range: "0" is the character after "/". */
function matchSubtree(column: SQLiteColumn, path: string) {
  return or(eq(column, path), and(gt(column, `${path}/`), lt(column, `${path}0`)));
}

/** Whether a row points at `relativePath` or at a file below it. */
export async function isEvidenceReferenced(
  tx: Transaction,
  relativePath: string,
): Promise<boolean> {
  const rows = await tx
    .select({ id: photos.id })
    .from(photos)
    .where(matchSubtree(photos.filePath, relativePath))
    .unionAll(
      tx
        .select({ id: timestamps.id })
        .from(timestamps)
        .where(matchSubtree(timestamps.tokenPath, relativePath)),
    )
    .limit(1);
  return rows.length > 0;
}
