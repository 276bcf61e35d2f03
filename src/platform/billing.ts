import type { ProductId } from '../domain/types';
import type { Unsubscribe } from './device';

export interface StoreProduct {
  productId: ProductId;
  /** As the store formats it for the buyer's region. */
  localizedPrice: string;
}

/** A paid transaction. The store delivers it again until it is finished. */
export interface StoreTransaction {
  transactionId: string;
  productId: ProductId;
}

type UnsuccessfulResult = { status: 'cancelled' } | { status: 'failed'; message: string };

export type BuyResult =
  | { status: 'success'; transaction: StoreTransaction }
  /** Awaiting approval or payment. If it completes, subscribers receive the transaction. */
  | { status: 'pending' }
  | UnsuccessfulResult;

export type RestoreResult =
  /** `transaction` is the store account's lifetime purchase, or null if it has none. */
  { status: 'success'; transaction: StoreTransaction | null } | UnsuccessfulResult;

export interface Billing {
  /** Rejects if the store is unavailable. */
  getProducts(): Promise<StoreProduct[]>;
  buy(productId: ProductId): Promise<BuyResult>;
  restore(): Promise<RestoreResult>;
  getUnfinishedTransactions(): Promise<StoreTransaction[]>;
  /** Consumes a pack or acknowledges lifetime. Call it only after the purchase is committed. */
  finishTransaction(transaction: StoreTransaction): Promise<void>;
  /** Reports transactions that complete outside `buy`. */
  subscribe(listener: (transaction: StoreTransaction) => void): Unsubscribe;
}
