import { eq } from 'drizzle-orm';

import type { DamageMark } from '../domain/types';
import type { Transaction } from './database';
import { damageMarks } from './schema';

/** By `number`. */
export async function listDamageMarks(tx: Transaction, rentalId: string): Promise<DamageMark[]> {
  return tx
    .select()
    .from(damageMarks)
    .where(eq(damageMarks.rentalId, rentalId))
    .orderBy(damageMarks.number);
}

export async function insertDamageMark(tx: Transaction, mark: DamageMark): Promise<void> {
  await tx.insert(damageMarks).values(mark);
}

export async function updateDamageMarkRow(
  tx: Transaction,
  damageMarkId: string,
  changes: Partial<DamageMark>,
): Promise<void> {
  await tx.update(damageMarks).set(changes).where(eq(damageMarks.id, damageMarkId));
}

export async function deleteDamageMarkRow(tx: Transaction, damageMarkId: string): Promise<void> {
  await tx.delete(damageMarks).where(eq(damageMarks.id, damageMarkId));
}
