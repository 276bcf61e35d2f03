import {
  insertPurchaseOnce,
  readEntitlement,
  unlockAllRentalRows,
  writeEntitlement,
} from '../../database/entitlementQueries';
import { PRODUCT_CREDITS } from '../../domain/entitlement';
import type { StoreTransaction } from '../../platform/billing';
import type { ServiceContext } from '../context';
import { createId } from '../createId';
import { getDeviceTime } from '../deviceTime';
import { recordTimelineEvent } from '../timeline';

async function commitPurchase(
  context: ServiceContext,
  { transactionId, productId }: StoreTransaction,
  isRestore: boolean,
): Promise<void> {
  const installationId = await context.platform.getInstallationId();
  const { at } = getDeviceTime(context);
  const creditsAdded = PRODUCT_CREDITS[productId];

  await context.database.transaction(async (tx) => {
    const purchase = { id: createId(), productId, transactionId, creditsAdded, at };
    const isFirstDelivery = await insertPurchaseOnce(tx, purchase);
    const current = await readEntitlement(tx, installationId);
    await writeEntitlement(tx, installationId, {
      packCredits: current.packCredits + (isFirstDelivery ? creditsAdded : 0),
      lifetime: current.lifetime || productId === 'lifetime',
      lastRestoreAt: isRestore ? at : current.lastRestoreAt,
    });
    if (productId === 'lifetime') {
      for (const rentalId of await unlockAllRentalRows(tx)) {
        await recordTimelineEvent(context, tx, {
          rentalId,
          type: 'unlocked',
          detail: 'Lifetime access',
        });
      }
    }
  });
}

/**
 * Commits the purchase and only then finishes it with the store. If anything stops in between, the
 * store delivers it again, and the unique `transactionId` keeps it from counting twice.
 */
export async function deliverTransaction(
  context: ServiceContext,
  transaction: StoreTransaction,
  { isRestore = false } = {},
): Promise<void> {
  await commitPurchase(context, transaction, isRestore);
  // The renter already has what they paid for, and the next launch finishes the transaction.
  await context.platform.billing.finishTransaction(transaction).catch(() => undefined);
}
