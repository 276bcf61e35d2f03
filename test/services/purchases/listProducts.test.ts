import { listProducts } from '../../../src/services/purchases/listProducts';
import { createTestServices } from '../../support/createTestServices';

test('a store that offers no product is reported as unavailable', async () => {
  const { context, billing } = await createTestServices();
  jest.spyOn(billing, 'getProducts').mockResolvedValue([]);

  await expect(listProducts(context)).rejects.toMatchObject({ code: 'storeUnavailable' });
});
