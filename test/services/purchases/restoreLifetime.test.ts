import { buyProduct } from '../../../src/services/purchases/buyProduct';
import { getEntitlement } from '../../../src/services/purchases/getEntitlement';
import { restoreLifetime } from '../../../src/services/purchases/restoreLifetime';
import { createTestServices } from '../../support/createTestServices';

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
