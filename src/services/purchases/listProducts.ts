import { AppError } from '../../domain/errors/AppError';
import type { StoreProduct } from '../../platform/billing';
import type { ServiceContext } from '../context';

export async function listProducts({ platform }: ServiceContext): Promise<StoreProduct[]> {
  const products = await platform.billing.getProducts().catch((error: unknown) => {
    throw new AppError('storeUnavailable', `getProducts failed: ${error}`, { cause: error });
  });
  if (products.length === 0) {
    throw new AppError('storeUnavailable', 'getProducts returned no product');
  }
  return products;
}
