import { entitlement } from '../../../src/database/schema';
import { createRental } from '../../../src/services/rentals/createRental';
import { getRentalRecord } from '../../../src/services/rentals/getRentalRecord';
import { listRentals } from '../../../src/services/rentals/listRentals';
import { createTestServices } from '../../support/createTestServices';

async function createAndReadRecord(context, fields) {
  const { rentalId } = await createRental(context, fields);
  return getRentalRecord(context, rentalId);
}

test('a new rental is locked, with two unstarted stages and an empty timeline', async () => {
  const { context } = await createTestServices();

  const record = await createAndReadRecord(context, { vehicleLabel: 'Compact hatchback' });

  expect(record).toMatchObject({
    rental: { vehicleLabel: 'Compact hatchback', unlocked: false, unlockedBy: null },
    stages: { pickup: { status: 'notStarted' }, return: { status: 'notStarted' } },
    events: [],
  });
});

test('a lifetime owner’s rental is unlocked at creation', async () => {
  const { context } = await createTestServices();
  await context.database.transaction((tx) => tx.update(entitlement).set({ lifetime: true }));

  const { rental } = await createAndReadRecord(context, { vehicleLabel: 'Estate' });

  expect(rental).toMatchObject({ unlocked: true, unlockedBy: 'lifetime' });
});

test.each(["'); DROP TABLE rentals; --", '🚗'.repeat(60), 'سيارة 車'])(
  'the label %s is stored exactly',
  async (vehicleLabel) => {
    const { context } = await createTestServices();

    const { rental } = await createAndReadRecord(context, { vehicleLabel });

    expect(rental.vehicleLabel).toBe(vehicleLabel);
  },
);

test('invalid fields are refused and nothing is stored', async () => {
  const { context } = await createTestServices();

  await expect(createRental(context, { vehicleLabel: ' ' })).rejects.toMatchObject({
    code: 'invalidInput',
  });

  expect(await listRentals(context)).toEqual([]);
});
