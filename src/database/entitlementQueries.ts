import { eq } from 'drizzle-orm';

import type { Entitlement, Purchase } from '../domain/types';
import type { Transaction } from './database';
import { entitlement, purchases, rentals } from './schema';

/** Credits that another installation stored, and a phone transfer copied here, count as none. */
export async function readEntitlement(
  tx: Transaction,
  installationId: string,
): Promise<Entitlement> {
  const row = await tx.select().from(entitlement).get();
  if (!row) {
    throw new Error('The entitlement table has no row');
  }
  return {
    packCredits: row.installationId === installationId ? row.packCredits : 0,
    lifetime: row.lifetime,
    lastRestoreAt: row.lastRestoreAt,
  };
}

export async function writeEntitlement(
  tx: Transaction,
  installationId: string,
  values: Entitlement,
): Promise<void> {
  await tx.update(entitlement).set({ ...values, installationId });
}

/** Returns false, and inserts nothing, if a purchase with the same `transactionId` exists. */
export async function insertPurchaseOnce(tx: Transaction, purchase: Purchase): Promise<boolean> {
  const insertedRows = await tx
    .insert(purchases)
    .values(purchase)
    .onConflictDoNothing({ target: purchases.transactionId })
    .returning({ id: purchases.id });
  return insertedRows.length > 0;
}

/** Returns the ids of the rentals that were locked. */
export async function unlockAllRentalRows(tx: Transaction): Promise<string[]> {
  const rows = await tx
    .update(rentals)
    .set({ unlocked: true, unlockedBy: 'lifetime' })
    .where(eq(rentals.unlocked, false))
    .returning({ id: rentals.id });
  return rows.map(({ id }) => id);
}

export async function hasLifetimeAccess(tx: Transaction): Promise<boolean> {
  const row = await tx.select({ lifetime: entitlement.lifetime }).from(entitlement).get();
  return row?.lifetime === true;
}
