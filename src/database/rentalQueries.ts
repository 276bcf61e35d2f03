import { eq } from 'drizzle-orm';

import { AppError } from '../domain/errors/AppError';
import type { Rental } from '../domain/types';
import type { Transaction } from './database';
import { rentals } from './schema';

export function findRental(tx: Transaction, rentalId: string): Promise<Rental | undefined> {
  return tx.select().from(rentals).where(eq(rentals.id, rentalId)).get();
}

export async function getRental(tx: Transaction, rentalId: string): Promise<Rental> {
  const rental = await findRental(tx, rentalId);
  if (!rental) {
    throw new AppError('rentalNotFound', `No rental has id ${rentalId}`);
  }
  return rental;
}

export async function updateRentalRow(
  tx: Transaction,
  rentalId: string,
  changes: Partial<Rental>,
): Promise<void> {
  await tx.update(rentals).set(changes).where(eq(rentals.id, rentalId));
}

/** The foreign keys cascade to every row of the rental. */
export async function deleteRentalRow(tx: Transaction, rentalId: string): Promise<void> {
  await tx.delete(rentals).where(eq(rentals.id, rentalId));
}
