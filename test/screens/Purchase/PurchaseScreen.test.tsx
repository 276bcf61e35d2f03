import { act, screen } from '@testing-library/react-native';

import { listRentals } from '../../../src/services/rentals/listRentals';
import { createTestServices } from '../../support/createTestServices';
import { createRental } from '../../support/factories';
import { renderApp } from '../../support/renderApp';

async function openPurchase(billing = 'success') {
  const services = await createTestServices({ conditions: { billing } });
  await createRental(services, { vehicleLabel: 'Older van' });
  await createRental(services, { vehicleLabel: 'Newer van' });
  const app = await renderApp(services);
  await app.pressButton(/^Purchase options/);
  return app;
}

test('says before purchase that credits stay on this phone', async () => {
  await openPurchase();

  expect(await screen.findByText(/^Credits stay on this phone/)).toBeOnTheScreen();
});

test('after buying a pack, the renter chooses which rental to unlock', async () => {
  const app = await openPurchase();
  await app.pressButton('Buy three rentals · £5.99');

  await app.user.press(await screen.findByRole('radio', { name: 'Older van' }));
  await app.pressButton('Unlock');

  await screen.findByText('You have 2 credits');
  const unlockedRentals = (await app.read(listRentals, {})).filter(({ rental }) => rental.unlocked);
  expect(unlockedRentals.map(({ rental }) => rental.vehicleLabel)).toEqual(['Older van']);
});

test('after buying a pack, the renter can keep the credit', async () => {
  const app = await openPurchase();
  await app.pressButton(/^Buy three rentals ·/);

  await app.pressButton('Keep the credit');

  expect(await screen.findByText('You have 3 credits')).toBeOnTheScreen();
});

test.each([
  ['cancelled', /^Purchase cancelled/],
  ['failed', /couldn’t complete the purchase/],
  ['pending', /awaiting approval/],
])('explains a %s purchase', async (billing, expectedMessage) => {
  const app = await openPurchase(billing);

  await app.pressButton(/^Buy three rentals ·/);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('an approved purchase appears without leaving the screen', async () => {
  const app = await openPurchase('pending');
  await app.pressButton(/^Buy three rentals ·/);
  await screen.findByText(/awaiting approval/);

  act(() => app.billing.approvePendingPurchases());

  expect(await screen.findByText('You have 3 credits')).toBeOnTheScreen();
});

test('an unavailable store can be tried again', async () => {
  const app = await openPurchase('unavailable');
  await screen.findByText(/store can’t be reached/);
  app.conditions.update({ billing: 'success' });

  await app.pressButton('Try the store again');

  expect(await screen.findByText('£14.99')).toBeOnTheScreen();
});

test('says when there is nothing to restore', async () => {
  const app = await openPurchase();

  await app.pressButton('Restore lifetime access');

  expect(await screen.findByText(/no lifetime access to restore/)).toBeOnTheScreen();
});

test('a lifetime owner is offered nothing more', async () => {
  const app = await openPurchase();
  await app.user.press(await screen.findByRole('radio', { name: /^Lifetime/ }));

  await app.pressButton(/^Buy lifetime ·/);

  expect(await screen.findByText('You have lifetime access')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});
