import { updateRental } from '../../../src/services/rentals/updateRental';
import { createRentalFixture } from '../../support/createRentalFixture';

test('an update stores the fields and its time', async () => {
  const { context, rentalId, services, getRecord } = await createRentalFixture();
  const fields = { vehicleLabel: 'Van', powerType: 'electric', plannedReturn: '2026-12-31' };
  services.clock.setTime('2026-11-01T10:00:00.000Z');

  await updateRental(context, { rentalId, fields });

  const { rental } = await getRecord();
  expect(rental).toMatchObject({ ...fields, updatedAt: '2026-11-01T10:00:00.000Z' });
});

test('an update cannot unlock the rental', async () => {
  const { context, rentalId, getRecord } = await createRentalFixture();
  const fields = { vehicleLabel: 'Van', unlocked: true, unlockedBy: 'pack' };

  await updateRental(context, { rentalId, fields });

  expect((await getRecord()).rental.unlocked).toBe(false);
});

test('an update of an unknown rental is refused', async () => {
  const { context } = await createRentalFixture();

  const update = updateRental(context, { rentalId: 'unknown', fields: { vehicleLabel: 'Van' } });

  await expect(update).rejects.toMatchObject({ code: 'rentalNotFound' });
});
