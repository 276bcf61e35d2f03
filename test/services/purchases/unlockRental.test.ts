import { buyProduct } from '../../../src/services/purchases/buyProduct';
import { getEntitlement } from '../../../src/services/purchases/getEntitlement';
import { unlockRental } from '../../../src/services/purchases/unlockRental';
import { deleteRental } from '../../../src/services/rentals/deleteRental';
import { getRentalRecord } from '../../../src/services/rentals/getRentalRecord';
import { createTestServices } from '../../support/createTestServices';
import { createRental } from '../../support/factories';

async function createBuyer(...productIds) {
  const services = await createTestServices();
  const rentalId = await createRental(services);
  for (const productId of productIds) {
    await buyProduct(services.context, productId);
  }
  const getCreditCount = async () => (await getEntitlement(services.context)).packCredits;
  return { services, context: services.context, rentalId, getCreditCount };
}

test('unlocks the rental for one credit', async () => {
  const { context, rentalId, getCreditCount } = await createBuyer('pack3');

  await unlockRental(context, { rentalId });

  const { rental } = await getRentalRecord(context, rentalId);
  expect(rental).toMatchObject({ unlocked: true, unlockedBy: 'pack' });
  expect(await getCreditCount()).toBe(2);
});

test('refuses without a credit', async () => {
  const { context, rentalId } = await createBuyer();

  await expect(unlockRental(context, { rentalId })).rejects.toMatchObject({ code: 'noCredits' });
});

test('two concurrent calls spend one credit', async () => {
  const { context, rentalId, getCreditCount } = await createBuyer('pack3');

  await Promise.all([1, 2].map(() => unlockRental(context, { rentalId })));

  expect(await getCreditCount()).toBe(2);
});

test('the last credit unlocks only one of two rentals', async () => {
  const { services, context, rentalId } = await createBuyer('pack1');
  const rentalIds = [rentalId, await createRental(services)];

  const results = await Promise.allSettled(
    rentalIds.map((id) => unlockRental(context, { rentalId: id })),
  );

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
});

test('a lifetime owner spends no credit', async () => {
  const { context, rentalId, getCreditCount } = await createBuyer('pack1', 'lifetime');

  await unlockRental(context, { rentalId });

  expect(await getCreditCount()).toBe(1);
});

test('deleting an unlocked rental refunds nothing', async () => {
  const { context, rentalId, getCreditCount } = await createBuyer('pack1');
  await unlockRental(context, { rentalId });

  await deleteRental(context, { rentalId });

  expect(await getCreditCount()).toBe(0);
});
