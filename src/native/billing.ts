import { AppState } from 'react-native';

import type { StoreBillingModule } from '../../modules/store-billing';
import { toFailure } from '../domain/errors/AppError';
import { PRODUCT_IDS, type ProductId } from '../domain/types';
import type {
  Billing,
  BuyResult,
  RestoreResult,
  StoreProduct,
  StoreTransaction,
} from '../platform/billing';
import {
  isConsumable,
  STORE_PRODUCT_IDS,
  toBuyResult,
  toPaidTransactions,
} from './storeTransactions';

async function getProducts(store: StoreBillingModule): Promise<StoreProduct[]> {
  const storeProductIds = Object.values(STORE_PRODUCT_IDS);
  const prices = await store.getLocalizedPrices(storeProductIds);
  const products = PRODUCT_IDS.flatMap((productId) => {
    const localizedPrice = prices[STORE_PRODUCT_IDS[productId]];
    return localizedPrice ? [{ productId, localizedPrice }] : [];
  });
  if (products.length === 0) {
    throw new Error(`The store offers none of ${storeProductIds.join(', ')}`);
  }
  return products;
}

async function buyProduct(store: StoreBillingModule, productId: ProductId): Promise<BuyResult> {
  const result = await store.purchase(STORE_PRODUCT_IDS[productId]);
  switch (result.status) {
    case 'completed':
      return toBuyResult(productId, result.transactions);
    case 'alreadyOwned':
      // Google Play sells nothing that is still owned. Deliver the earlier purchase instead.
      return toBuyResult(productId, await store.getOwnedTransactions());
    case 'pending':
    case 'cancelled':
      return { status: result.status };
  }
}

async function restoreLifetime(store: StoreBillingModule): Promise<RestoreResult> {
  if ((await store.synchronize()) === 'cancelled') {
    return { status: 'cancelled' };
  }
  const transactions = toPaidTransactions(await store.getOwnedTransactions());
  const transaction = transactions.find(({ productId }) => productId === 'lifetime') ?? null;
  return { status: 'success', transaction };
}

async function getUnfinishedTransactions(store: StoreBillingModule): Promise<StoreTransaction[]> {
  return toPaidTransactions(await store.getUnfinishedTransactions());
}

function toFailedResult(error: unknown) {
  return { status: 'failed', message: toFailure(error).technicalMessage } as const;
}

/** The store keeps an unfinished transaction, so the next launch or foreground finds it. */
function ignoreQueryError(): void {}

export function createBilling(store: StoreBillingModule): Billing {
  let activePurchaseCount = 0;

  return {
    getProducts: () => getProducts(store),

    async buy(productId) {
      activePurchaseCount += 1;
      const result = await buyProduct(store, productId).catch(toFailedResult);
      activePurchaseCount -= 1;
      return result;
    },

    restore: () => restoreLifetime(store).catch(toFailedResult),

    getUnfinishedTransactions: () => getUnfinishedTransactions(store),

    finishTransaction: ({ transactionId, productId }) =>
      store.finishTransaction(transactionId, isConsumable(productId)),

    subscribe(listener) {
      const deliver = (transactions: StoreTransaction[]) =>
        transactions.forEach((transaction) => listener(transaction));
      const storeSubscription = store.addListener('onTransactions', ({ transactions }) =>
        deliver(toPaidTransactions(transactions)),
      );
      // Google Play sends no event for a payment that clears while the app is in the background.
      // Closing the store's own sheet also activates the app; `buy` returns that transaction.
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active' && activePurchaseCount === 0) {
          getUnfinishedTransactions(store).then(deliver, ignoreQueryError);
        }
      });
      return () => {
        storeSubscription.remove();
        appStateSubscription.remove();
      };
    },
  };
}
