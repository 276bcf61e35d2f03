import { AppError } from '../../domain/errors/AppError';
import type { ProductId } from '../../domain/types';
import type { BuyResult } from '../../platform/billing';
import type { ServiceContext } from '../context';
import { deliverTransaction } from './deliverTransaction';

export type BuyOutcome = BuyResult['status'];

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
