import type { NativeTransaction } from '../../modules/store-billing';
import { PRODUCT_IDS, type ProductId } from '../domain/types';
import type { BuyResult, StoreTransaction } from '../platform/billing';

/** The same identifiers are registered in App Store Connect and the Play Console. */
export const STORE_PRODUCT_IDS: Record<ProductId, string> = {
  pack1: 'com.scuffproof.app.pack1',
  pack3: 'com.scuffproof.app.pack3',
  lifetime: 'com.scuffproof.app.lifetime',
};

export function isConsumable(productId: ProductId): boolean {
  return productId !== 'lifetime';
}

/** Null unless the transaction is paid, verified, not refunded and for one of our products. */
function toPaidTransaction(transaction: NativeTransaction): StoreTransaction | null {
  const productId = PRODUCT_IDS.find((id) => STORE_PRODUCT_IDS[id] === transaction.storeProductId);
  return productId && transaction.state === 'purchased'
    ? { transactionId: transaction.transactionId, productId }
    : null;
}

export function toPaidTransactions(transactions: NativeTransaction[]): StoreTransaction[] {
  return transactions.flatMap((transaction) => toPaidTransaction(transaction) ?? []);
}

/** Finds the outcome of buying `productId` among the transactions that the store reported. */
export function toBuyResult(productId: ProductId, transactions: NativeTransaction[]): BuyResult {
  const storeProductId = STORE_PRODUCT_IDS[productId];
  const match = transactions.find((candidate) => candidate.storeProductId === storeProductId);
  if (match?.state === 'pending') {
    return { status: 'pending' };
  }
  const transaction = match && toPaidTransaction(match);
  return transaction
    ? { status: 'success', transaction }
    : {
        status: 'failed',
        message: `The transaction for ${storeProductId} is ${match?.state ?? 'missing'}`,
      };
}
