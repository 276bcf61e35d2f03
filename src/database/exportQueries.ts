import { desc, eq } from 'drizzle-orm';

import type { Export } from '../domain/types';
import type { Transaction } from './database';
import { getInsertionOrder } from './insertionOrder';
import { rentalExports } from './schema';

export async function insertExport(tx: Transaction, rentalExport: Export): Promise<void> {
  await tx.insert(rentalExports).values(rentalExport);
}

export function findExport(tx: Transaction, exportId: string): Promise<Export | undefined> {
  return tx.select().from(rentalExports).where(eq(rentalExports.id, exportId)).get();
}

/** Newest first. */
export async function listRentalExports(tx: Transaction, rentalId: string): Promise<Export[]> {
  return tx
    .select()
    .from(rentalExports)
    .where(eq(rentalExports.rentalId, rentalId))
    .orderBy(desc(getInsertionOrder(rentalExports)));
}

/** The full packages of every rental. */
export async function listPackageExports(tx: Transaction): Promise<Export[]> {
  return tx.select().from(rentalExports).where(eq(rentalExports.kind, 'fullPackage'));
}
