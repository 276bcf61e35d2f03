import { buyProduct } from '../../../src/services/purchases/buyProduct';
import { deliverTransaction } from '../../../src/services/purchases/deliverTransaction';
import { getEntitlement } from '../../../src/services/purchases/getEntitlement';
import { startPurchaseDelivery } from '../../../src/services/purchases/startPurchaseDelivery';
import { createTestServices } from '../../support/createTestServices';

async function runLaunchDelivery(context) {
  const stopDelivery = startPurchaseDelivery(context);
  await context.backgroundTasks.waitUntilIdle();
  stopDelivery();
}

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
