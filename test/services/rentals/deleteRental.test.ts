import * as schema from '../../../src/database/schema';
import { getExportDirectory } from '../../../src/services/paths';
import { savePhoto } from '../../../src/services/photos/savePhoto';
import { deleteRental } from '../../../src/services/rentals/deleteRental';
import { createRentalFixture } from '../../support/createRentalFixture';
import { createRental, takePhoto } from '../../support/factories';

test('every row of the rental is removed', async () => {
  const { context, rentalId, ...fixture } = await createRentalFixture();
  await fixture.takePhoto({ zone: 'bonnet' });
  await fixture.completeStage();

  await deleteRental(context, { rentalId });

  const { entitlement, settings } = schema;
  const tables = Object.values(schema).filter((table) => ![entitlement, settings].includes(table));
  const rows = await context.database.read((tx) =>
    Promise.all(tables.map((table) => tx.select().from(table))),
  );
  expect(rows.flat()).toEqual([]);
});

test('originals and derived images are removed, also those still being built', async () => {
  const { context, rentalId, ...fixture } = await createRentalFixture();
  await fixture.completeStage({ slotKeys: ['odometer', 'glass_rear'] });

  await deleteRental(context, { rentalId });

  expect(await fixture.listEvidenceFiles()).toEqual([]);
});

test('exports and the camera file of a failed save are removed from the cache', async () => {
  const { context, rentalId, files, ...fixture } = await createRentalFixture();
  await files.createDirectory(getExportDirectory(context, rentalId));
  await files.writeBytes(`${getExportDirectory(context, rentalId)}/a.pdf`, Uint8Array.of(1));
  fixture.services.conditions.update({ storage: 'full' });
  await savePhoto(context, await fixture.createShot()).catch(() => undefined);

  await deleteRental(context, { rentalId });

  expect(await fixture.listCacheFiles()).toEqual([]);
});

test('another rental keeps its files', async () => {
  const { context, rentalId, services, listEvidenceFiles } = await createRentalFixture();
  const photo = await takePhoto(services, { rentalId: await createRental(services) });

  await deleteRental(context, { rentalId });

  expect(await listEvidenceFiles()).toContain(photo.filePath);
});

test('a save that is running leaves no file behind', async () => {
  const { context, rentalId, ...fixture } = await createRentalFixture();
  const shot = await fixture.createShot();

  await Promise.all([savePhoto(context, shot), deleteRental(context, { rentalId })]);

  expect(await fixture.listEvidenceFiles()).toEqual([]);
});

test('a doubled call succeeds', async () => {
  const { context, rentalId, getRecord } = await createRentalFixture();

  await Promise.all([deleteRental(context, { rentalId }), deleteRental(context, { rentalId })]);

  await expect(getRecord()).rejects.toMatchObject({ code: 'rentalNotFound' });
});

test('an empty id cannot name the directory of all rentals', async () => {
  const { context } = await createRentalFixture();

  await expect(deleteRental(context, { rentalId: '' })).rejects.toThrow('path segment');
});
