import { buyProduct } from '../../../src/services/purchases/buyProduct';
import { getEntitlement } from '../../../src/services/purchases/getEntitlement';
import { getRentalRecord } from '../../../src/services/rentals/getRentalRecord';
import { createTestServices } from '../../support/createTestServices';
import { createRental } from '../../support/factories';

test.each([
  ['pack1', 1],
  ['pack3', 3],
])('%s adds %i credits', async (productId, packCredits) => {
  const { context } = await createTestServices();

  await buyProduct(context, productId);

  expect(await getEntitlement(context)).toMatchObject({ packCredits, lifetime: false });
});

test.each(['cancelled', 'failed', 'pending'])('a %s purchase changes nothing', async (billing) => {
  const { context } = await createTestServices({ conditions: { billing } });

  const outcome = await buyProduct(context, 'pack3');

  expect(outcome).toBe(billing);
  expect(await getEntitlement(context)).toMatchObject({ packCredits: 0, lifetime: false });
});

test('finishes the transaction with the store', async () => {
  const { context, billing } = await createTestServices();

  await buyProduct(context, 'pack1');

  expect(billing.getAccount().unfinishedTransactions).toEqual([]);
});

test('lifetime unlocks an existing rental', async () => {
  const services = await createTestServices();
  const rentalId = await createRental(services);

  await buyProduct(services.context, 'lifetime');

  const { rental } = await getRentalRecord(services.context, rentalId);
  expect(rental).toMatchObject({ unlocked: true, unlockedBy: 'lifetime' });
});

test('lifetime unlocks a later rental', async () => {
  const services = await createTestServices();
  await buyProduct(services.context, 'lifetime');

  const rentalId = await createRental(services);

  expect((await getRentalRecord(services.context, rentalId)).rental.unlocked).toBe(true);
});
