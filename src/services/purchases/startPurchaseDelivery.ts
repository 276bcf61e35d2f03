import type { StoreTransaction } from '../../platform/billing';
import type { Unsubscribe } from '../../platform/device';
import type { ServiceContext } from '../context';
import { deliverTransaction } from './deliverTransaction';

/** Delivers the transactions left unfinished earlier, and any that complete from now on. */
export function startPurchaseDelivery(context: ServiceContext): Unsubscribe {
  const { billing } = context.platform;
  const startDelivery = (transaction: StoreTransaction) =>
    context.backgroundTasks.start(async () => {
      await deliverTransaction(context, transaction);
      context.changes.emit({ isEntitlement: true });
    });

  context.backgroundTasks.start(async () => {
    (await billing.getUnfinishedTransactions()).forEach(startDelivery);
  });
  return billing.subscribe(startDelivery);
}
