import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { getReplacedPhotos } from '../domain/replacement';
import type { RentalRecord } from '../domain/types';
import { listDamageMarks } from './damageMarkQueries';
import type { Transaction } from './database';
import { listRentalExports } from './exportQueries';
import { listRentalPhotos } from './photoQueries';
import { listPhotoSets } from './photoSetQueries';
import { getRental } from './rentalQueries';
import * as schema from './schema';
import { getStages } from './stageQueries';
import { listTimelineEvents } from './timelineQueries';
import { listTimestamps } from './timestampQueries';

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const INSERT_BATCH_SIZE = 100;

/** Throws `rentalNotFound` if the rental does not exist. */
export async function readRentalRecord(tx: Transaction, rentalId: string): Promise<RentalRecord> {
  const rental = await getRental(tx, rentalId);
  const photos = await listRentalPhotos(tx, rentalId);
  return {
    rental,
    stages: await getStages(tx, rentalId),
    photoSets: await listPhotoSets(tx, rentalId),
    photos: photos.filter(({ replacedAt }) => replacedAt === null),
    replacedPhotos: getReplacedPhotos(photos),
    damageMarks: await listDamageMarks(tx, rentalId),
    timestamps: await listTimestamps(tx, rentalId),
    events: await listTimelineEvents(tx, rentalId),
    exports: await listRentalExports(tx, rentalId),
  };
}

async function insertRows<Table extends SQLiteTable>(
  tx: Transaction,
  table: Table,
  rows: SQLiteInsertValue<Table>[],
): Promise<void> {
  for (let index = 0; index < rows.length; index += INSERT_BATCH_SIZE) {
    await tx.insert(table).values(rows.slice(index, index + INSERT_BATCH_SIZE));
  }
}

/** The inverse of `readRentalRecord`. */
export async function insertRentalRecord(tx: Transaction, record: RentalRecord): Promise<void> {
  await insertRows(tx, schema.rentals, [record.rental]);
  await insertRows(tx, schema.stages, [record.stages.pickup, record.stages.return]);
  await insertRows(tx, schema.photoSets, record.photoSets);
  await insertRows(tx, schema.damageMarks, record.damageMarks);
  await insertRows(tx, schema.photos, [...record.replacedPhotos, ...record.photos]);
  await insertRows(tx, schema.timestamps, record.timestamps);
  await insertRows(tx, schema.timelineEvents, record.events);
  await insertRows(tx, schema.rentalExports, [...record.exports].reverse());
}
