import type { Settings } from '../domain/types';
import type { Transaction } from './database';
import { settings } from './schema';

export async function readSettings(tx: Transaction): Promise<Settings> {
  const row = await tx.select().from(settings).get();
  if (!row) {
    throw new Error('The settings table has no row');
  }
  return row;
}

export async function writeSettings(tx: Transaction, values: Settings): Promise<void> {
  await tx.update(settings).set(values);
}
