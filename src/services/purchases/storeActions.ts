import { AppError } from '../../domain/errors/AppError';
import type { ProductId } from '../../domain/types';
import type { BuyResult, StoreProduct } from '../../platform/billing';
import type { ServiceContext } from '../context';
import { deliverTransaction } from './deliverTransaction';

export type BuyOutcome = BuyResult['status'];
export type RestoreOutcome = 'success' | 'nothingToRestore' | 'cancelled' | 'failed';

export async function listProducts({ platform }: ServiceContext): Promise<StoreProduct[]> {
  const products = await platform.billing.getProducts().catch((error: unknown) => {
    throw new AppError('storeUnavailable', `getProducts failed: ${error}`, { cause: error });
  });
  if (products.length === 0) {
    throw new AppError('storeUnavailable', 'getProducts returned no product');
  }
  return products;
}

export async function buyProduct(
  context: ServiceContext,
  productId: ProductId,
): Promise<BuyOutcome> {
  const result = await context.platform.billing.buy(productId);
  if (result.status === 'success') {
    await deliverTransaction(context, result.transaction).catch((error: unknown) => {
      throw new AppError('purchaseNotSaved', `Committing ${productId} failed: ${error}`, {
        cause: error,
      });
    });
  }
  return result.status;
}

export async function restoreLifetime(context: ServiceContext): Promise<RestoreOutcome> {
  const result = await context.platform.billing.restore();
  if (result.status !== 'success') {
    return result.status;
  }
  if (result.transaction?.productId !== 'lifetime') {
    return 'nothingToRestore';
  }
  await deliverTransaction(context, result.transaction, { isRestore: true });
  return 'success';
}
