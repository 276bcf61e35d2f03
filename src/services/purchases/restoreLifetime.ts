import type { ServiceContext } from '../context';
import { deliverTransaction } from './deliverTransaction';

export type RestoreOutcome = 'success' | 'nothingToRestore' | 'cancelled' | 'failed';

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
