import { buyProduct } from '../../../src/services/purchases/buyProduct';
import { deliverTransaction } from '../../../src/services/purchases/deliverTransaction';
import { getEntitlement } from '../../../src/services/purchases/getEntitlement';
import { startPurchaseDelivery } from '../../../src/services/purchases/startPurchaseDelivery';
import { restoreLifetime } from '../../../src/services/purchases/restoreLifetime';
import { listProducts } from '../../../src/services/purchases/listProducts';
import { getRentalRecord } from '../../../src/services/rentals/getRentalRecord';
import { createTestServices } from '../../support/createTestServices';
import { createRental } from '../../support/factories';

async function runLaunchDelivery(context) {
  const stopDelivery = startPurchaseDelivery(context);
  await context.backgroundTasks.waitUntilIdle();
  stopDelivery();
}

describe('buyProduct', () => {
  test.each([
    ['pack1', 1],
    ['pack3', 3],
  ])('%s adds %i credits', async (productId, packCredits) => {
    const { context } = await createTestServices();

    await buyProduct(context, productId);

    expect(await getEntitlement(context)).toMatchObject({ packCredits, lifetime: false });
  });

  test.each(['cancelled', 'failed', 'pending'])(
    'a %s purchase changes nothing',
    async (billing) => {
      const { context } = await createTestServices({ conditions: { billing } });

      const outcome = await buyProduct(context, 'pack3');

      expect(outcome).toBe(billing);
      expect(await getEntitlement(context)).toMatchObject({ packCredits: 0, lifetime: false });
    },
  );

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
});

describe('transaction delivery', () => {
  test('a purchase whose commit failed is credited at the next launch', async () => {
    const services = await createTestServices();
    jest.spyOn(services.context.database, 'transaction').mockRejectedValueOnce(new Error('I/O'));
    await expect(buyProduct(services.context, 'pack3')).rejects.toMatchObject({
      code: 'purchaseNotSaved',
    });

    await runLaunchDelivery(await services.relaunch());

    expect((await getEntitlement(services.context)).packCredits).toBe(3);
  });

  test('a purchase that was committed but not finished is not credited twice', async () => {
    const services = await createTestServices({ conditions: { billing: 'finishFails' } });
    await buyProduct(services.context, 'pack3');
    services.conditions.update({ billing: 'success' });

    await runLaunchDelivery(await services.relaunch());

    expect((await getEntitlement(services.context)).packCredits).toBe(3);
    expect(services.billing.getAccount().unfinishedTransactions).toEqual([]);
  });

  test('two concurrent deliveries of one transaction credit it once', async () => {
    const { context } = await createTestServices();
    const transaction = { transactionId: 'transaction-1', productId: 'pack1' };

    await Promise.all([1, 2].map(() => deliverTransaction(context, transaction)));

    expect((await getEntitlement(context)).packCredits).toBe(1);
  });

  test('a pending purchase is credited when it is approved', async () => {
    const { context, billing } = await createTestServices({ conditions: { billing: 'pending' } });
    startPurchaseDelivery(context);
    await buyProduct(context, 'pack3');

    billing.approvePendingPurchases();
    await context.backgroundTasks.waitUntilIdle();

    expect((await getEntitlement(context)).packCredits).toBe(3);
  });

  test('credits do not follow the database to another installation', async () => {
    const { context, platform } = await createTestServices();
    await buyProduct(context, 'pack3');

    jest.spyOn(platform, 'getInstallationId').mockResolvedValue('another-installation');

    expect((await getEntitlement(context)).packCredits).toBe(0);
  });
});

describe('restoreLifetime', () => {
  test('restores lifetime access on a new phone', async () => {
    const oldPhone = await createTestServices();
    await buyProduct(oldPhone.context, 'lifetime');
    const { context, clock } = await createTestServices({ billing: oldPhone.billing });

    await restoreLifetime(context);

    expect(await getEntitlement(context)).toEqual({
      packCredits: 0,
      lifetime: true,
      lastRestoreAt: clock.now().toISOString(),
    });
  });

  test('never restores a pack, even if the store offers one', async () => {
    const { context, billing } = await createTestServices();
    const transaction = { transactionId: 'transaction-1', productId: 'pack3' };
    jest.spyOn(billing, 'restore').mockResolvedValue({ status: 'success', transaction });

    expect(await restoreLifetime(context)).toBe('nothingToRestore');
    expect((await getEntitlement(context)).packCredits).toBe(0);
  });
});

test('listProducts reports a store that offers no product as unavailable', async () => {
  const { context, billing } = await createTestServices();
  jest.spyOn(billing, 'getProducts').mockResolvedValue([]);

  await expect(listProducts(context)).rejects.toMatchObject({ code: 'storeUnavailable' });
});
