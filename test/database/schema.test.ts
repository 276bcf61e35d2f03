import { sql } from 'drizzle-orm';

import { deleteRentalRow } from '../../src/database/rentalQueries';
import { insertRentalRecord } from '../../src/database/rentalRecordQueries';
import { createRentalFixture } from '../support/createRentalFixture';

const formatPurchaseRow = (id) => `('${id}', 'pack1', 'transaction-1', 1, '2026-10-12')`;

test.each([
  ['negative credits', 'UPDATE entitlement SET pack_credits = -1', 'CHECK'],
  ['a second entitlement row', 'INSERT INTO entitlement VALUES (2, 0, 0, NULL, NULL)', 'CHECK'],
  [
    'a repeated transaction id',
    `INSERT INTO purchases VALUES ${formatPurchaseRow('a')}, ${formatPurchaseRow('b')}`,
    'UNIQUE',
  ],
  ['an unknown enum value', `UPDATE rentals SET power_type = 'steam'`, 'CHECK'],
  ['an unlocked rental without a cause', 'UPDATE rentals SET unlocked = 1', 'CHECK'],
  ['an event without a rental', `UPDATE timeline_events SET rental_id = 'x'`, 'FOREIGN KEY'],
  ['a photo with neither file nor reason', 'UPDATE photos SET file_path = NULL', 'CHECK'],
  ['a granted timestamp without a token', `UPDATE timestamps SET status = 'granted'`, 'CHECK'],
  ['a change to a manifest line', `UPDATE photos SET captured_at = 'x'`, 'cannot be updated'],
  [
    'reopening a finished set',
    'UPDATE photo_sets SET finished_at = NULL, manifest_hash = NULL',
    'cannot be updated',
  ],
])('the schema refuses %s', async (_name, statement, expectedMessage) => {
  const fixture = await createRentalFixture();
  await fixture.completeStage();

  const transaction = fixture.context.database.transaction((tx) => tx.run(sql.raw(statement)));

  await expect(transaction).rejects.toThrow(expectedMessage);
});

test('an inserted record reads back unchanged', async () => {
  const fixture = await createRentalFixture();
  await fixture.takePhoto({ zone: 'bonnet' });
  await fixture.completeStage();
  await fixture.takePhoto({ stageKind: 'return' });
  await fixture.importPhoto({ stageKind: 'return' });
  const record = await fixture.getRecord();

  await fixture.context.database.transaction(async (tx) => {
    await deleteRentalRow(tx, fixture.rentalId);
    await insertRentalRecord(tx, record);
  });

  expect(await fixture.getRecord()).toEqual(record);
});
