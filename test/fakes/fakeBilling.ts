import { nanoid } from 'nanoid/non-secure';

import type { ProductId } from '../../src/domain/types';
import type { Billing, StoreProduct, StoreTransaction } from '../../src/platform/billing';

/** `finishFails`: a purchase succeeds, but `finishTransaction` rejects, so the store redelivers it. */
export type BillingBehavior =
  'success' | 'cancelled' | 'failed' | 'pending' | 'unavailable' | 'hang' | 'finishFails';

/** What the store remembers. It outlives the app's own data. */
export interface StoreAccount {
  lifetimeTransaction: StoreTransaction | null;
  unfinishedTransactions: StoreTransaction[];
  pendingProductIds: ProductId[];
}

export interface FakeBilling extends Billing {
  getAccount(): StoreAccount;
  /** Completes a purchase outside `buy`, as another device or a promotion code does. */
  deliverPurchase(productId: ProductId): StoreTransaction;
  approvePendingPurchases(): void;
  /** Reports every unfinished transaction to subscribers again. */
  redeliverUnfinishedTransactions(): void;
}

interface FakeBillingOptions {
  getBehavior?: () => BillingBehavior;
  initialAccount?: StoreAccount;
  onAccountChange?: (account: StoreAccount) => void;
}

const FAKE_PRODUCTS: StoreProduct[] = [
  { productId: 'pack1', localizedPrice: '£2.99' },
  { productId: 'pack3', localizedPrice: '£5.99' },
  { productId: 'lifetime', localizedPrice: '£14.99' },
];

export const EMPTY_STORE_ACCOUNT: StoreAccount = {
  lifetimeTransaction: null,
  unfinishedTransactions: [],
  pendingProductIds: [],
};

export function createFakeBilling({
  getBehavior = () => 'success',
  initialAccount = EMPTY_STORE_ACCOUNT,
  onAccountChange,
}: FakeBillingOptions = {}): FakeBilling {
  const listeners = new Set<(transaction: StoreTransaction) => void>();
  let account = initialAccount;

  function updateAccount(changes: Partial<StoreAccount>) {
    account = { ...account, ...changes };
    onAccountChange?.(account);
  }

  function createTransaction(productId: ProductId): StoreTransaction {
    const transaction = { transactionId: nanoid(), productId };
    updateAccount({
      unfinishedTransactions: [...account.unfinishedTransactions, transaction],
      lifetimeTransaction: productId === 'lifetime' ? transaction : account.lifetimeTransaction,
    });
    return transaction;
  }

  function notifyListeners(transaction: StoreTransaction) {
    listeners.forEach((listener) => listener(transaction));
  }

  function deliverPurchase(productId: ProductId) {
    const transaction = createTransaction(productId);
    notifyListeners(transaction);
    return transaction;
  }

  function getUnsuccessfulResult() {
    switch (getBehavior()) {
      case 'cancelled':
        return { status: 'cancelled' } as const;
      case 'failed':
        return { status: 'failed', message: 'The payment was declined.' } as const;
      case 'unavailable':
        return { status: 'failed', message: 'The store is unavailable.' } as const;
      default:
        return null;
    }
  }

  function assertStoreAvailable() {
    if (getBehavior() === 'unavailable') {
      throw new Error('The billing behavior is "unavailable"');
    }
  }

  return {
    async getProducts() {
      assertStoreAvailable();
      return getBehavior() === 'hang' ? new Promise(() => {}) : FAKE_PRODUCTS;
    },
    async buy(productId) {
      if (getBehavior() === 'pending') {
        updateAccount({ pendingProductIds: [...account.pendingProductIds, productId] });
        return { status: 'pending' };
      }
      return (
        getUnsuccessfulResult() ?? { status: 'success', transaction: createTransaction(productId) }
      );
    },
    async restore() {
      return (
        getUnsuccessfulResult() ?? { status: 'success', transaction: account.lifetimeTransaction }
      );
    },
    async getUnfinishedTransactions() {
      assertStoreAvailable();
      return account.unfinishedTransactions;
    },
    async finishTransaction({ transactionId }) {
      assertStoreAvailable();
      if (getBehavior() === 'finishFails') {
        throw new Error(`Cannot finish ${transactionId}: the billing behavior is "finishFails"`);
      }
      updateAccount({
        unfinishedTransactions: account.unfinishedTransactions.filter(
          (transaction) => transaction.transactionId !== transactionId,
        ),
      });
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getAccount: () => account,
    deliverPurchase,
    approvePendingPurchases() {
      const { pendingProductIds } = account;
      updateAccount({ pendingProductIds: [] });
      pendingProductIds.forEach(deliverPurchase);
    },
    redeliverUnfinishedTransactions() {
      account.unfinishedTransactions.forEach(notifyListeners);
    },
  };
}
