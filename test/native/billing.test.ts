import { AppState } from 'react-native';

import { createBilling } from '../../src/native/billing';

const createNativeTransaction = (name, state = 'purchased') => ({
  transactionId: `${name}-id`,
  storeProductId: `com.scuffproof.app.${name}`,
  state,
});
const PACK = { transactionId: 'pack3-id', productId: 'pack3' };
const LIFETIME = { transactionId: 'lifetime-id', productId: 'lifetime' };

function createFixture() {
  const subscription = { remove: jest.fn() };
  const store = {
    getLocalizedPrices: jest.fn(),
    purchase: jest.fn(),
    synchronize: jest.fn().mockResolvedValue('completed'),
    getOwnedTransactions: jest.fn().mockResolvedValue([]),
    getUnfinishedTransactions: jest.fn().mockResolvedValue([createNativeTransaction('pack3')]),
    finishTransaction: jest.fn(),
    addListener: jest.fn(() => subscription),
  };
  jest.spyOn(AppState, 'addEventListener').mockReturnValue(subscription);
  return { store, subscription, billing: createBilling(store) };
}

async function activateApp() {
  AppState.addEventListener.mock.lastCall[1]('active');
  await new Promise((resolve) => setImmediate(resolve));
}

describe('getProducts', () => {
  test('lists the offered products in the app’s order', async () => {
    const { store, billing } = createFixture();
    store.getLocalizedPrices.mockResolvedValue({
      'com.scuffproof.app.lifetime': '19,99 €',
      'com.scuffproof.app.pack1': '2,99 €',
    });

    expect(await billing.getProducts()).toEqual([
      { productId: 'pack1', localizedPrice: '2,99 €' },
      { productId: 'lifetime', localizedPrice: '19,99 €' },
    ]);
  });

  test('rejects when the store offers nothing', async () => {
    const { store, billing } = createFixture();
    store.getLocalizedPrices.mockResolvedValue({});

    await expect(billing.getProducts()).rejects.toThrow('offers none');
  });
});

describe('buy', () => {
  test.each([
    ['pack3', 'purchased', { status: 'success', transaction: PACK }],
    ['pack3', 'pending', { status: 'pending' }],
    ['pack3', 'unverified', { status: 'failed' }],
    ['pack3', 'revoked', { status: 'failed' }],
    ['pack1', 'purchased', { status: 'failed' }],
  ])('buying pack3 and receiving %s as %s gives %j', async (name, state, expectedResult) => {
    const { store, billing } = createFixture();
    const transactions = [createNativeTransaction(name, state)];
    store.purchase.mockResolvedValue({ status: 'completed', transactions });

    expect(await billing.buy('pack3')).toMatchObject(expectedResult);
  });

  test.each(['pending', 'cancelled'])('passes on the status %s', async (status) => {
    const { store, billing } = createFixture();
    store.purchase.mockResolvedValue({ status });

    expect(await billing.buy('pack1')).toEqual({ status });
  });

  test('reports a store error as failed', async () => {
    const { store, billing } = createFixture();
    store.purchase.mockRejectedValue(new Error('responseCode=3'));

    expect(await billing.buy('pack1')).toEqual({ status: 'failed', message: 'responseCode=3' });
  });

  test('delivers the earlier purchase of a product that is already owned', async () => {
    const { store, billing } = createFixture();
    store.purchase.mockResolvedValue({ status: 'alreadyOwned' });
    store.getOwnedTransactions.mockResolvedValue([createNativeTransaction('lifetime')]);

    expect(await billing.buy('lifetime')).toEqual({ status: 'success', transaction: LIFETIME });
  });

  test('leaves the transaction unfinished', async () => {
    const { store, billing } = createFixture();
    const transactions = [createNativeTransaction('pack3')];
    store.purchase.mockResolvedValue({ status: 'completed', transactions });

    await billing.buy('pack3');

    expect(store.finishTransaction).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  test.each([
    ['lifetime', 'purchased', LIFETIME],
    ['lifetime', 'revoked', null],
    ['lifetime', 'pending', null],
    ['pack3', 'purchased', null],
  ])('an account with %s as %s restores %j', async (name, state, transaction) => {
    const { store, billing } = createFixture();
    store.getOwnedTransactions.mockResolvedValue([createNativeTransaction(name, state)]);

    expect(await billing.restore()).toEqual({ status: 'success', transaction });
  });

  test('is cancelled when the renter dismisses the sign-in', async () => {
    const { store, billing } = createFixture();
    store.synchronize.mockResolvedValue('cancelled');

    expect(await billing.restore()).toEqual({ status: 'cancelled' });
  });

  test('reports a store error as failed', async () => {
    const { store, billing } = createFixture();
    store.synchronize.mockRejectedValue(new Error('Offline'));

    expect(await billing.restore()).toEqual({ status: 'failed', message: 'Offline' });
  });
});

test('lists only paid transactions of known products as unfinished', async () => {
  const { store, billing } = createFixture();
  store.getUnfinishedTransactions.mockResolvedValue([
    createNativeTransaction('pack1', 'pending'),
    createNativeTransaction('unknown'),
    createNativeTransaction('pack3'),
  ]);

  expect(await billing.getUnfinishedTransactions()).toEqual([PACK]);
});

test.each([
  [PACK, true],
  [LIFETIME, false],
])('finishes %j with isConsumable=%s', async (transaction, isConsumable) => {
  const { store, billing } = createFixture();

  await billing.finishTransaction(transaction);

  expect(store.finishTransaction).toHaveBeenCalledWith(transaction.transactionId, isConsumable);
});

describe('subscribe', () => {
  test('reports the paid transactions of a store event', () => {
    const { store, billing } = createFixture();
    const listener = jest.fn();
    billing.subscribe(listener);

    store.addListener.mock.lastCall[1]({
      transactions: [createNativeTransaction('pack3'), createNativeTransaction('pack1', 'revoked')],
    });

    expect(listener.mock.calls).toEqual([[PACK]]);
  });

  test('reports a payment that cleared in the background', async () => {
    const { billing } = createFixture();
    const listener = jest.fn();
    billing.subscribe(listener);

    await activateApp();

    expect(listener.mock.calls).toEqual([[PACK]]);
  });

  test('does not report the transaction of a purchase in progress', async () => {
    const { store, billing } = createFixture();
    const listener = jest.fn();
    billing.subscribe(listener);
    store.purchase.mockReturnValue(new Promise(() => {}));
    void billing.buy('pack3');

    await activateApp();

    expect(listener).not.toHaveBeenCalled();
  });

  test('unsubscribing removes the store and app state listeners', () => {
    const { subscription, billing } = createFixture();

    billing.subscribe(jest.fn())();

    expect(subscription.remove).toHaveBeenCalledTimes(2);
  });
});
