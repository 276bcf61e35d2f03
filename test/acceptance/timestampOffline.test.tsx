import { existsSync } from 'node:fs';

import { act, screen } from '@testing-library/react-native';

import { getRentalRecord } from '../../src/services/rentals/getRentalRecord';
import { createTestServices } from '../support/createTestServices';
import { createRental, takePhoto } from '../support/factories';
import { renderApp } from '../support/renderApp';

/** Finishes a pickup in the app and requests its timestamp. */
async function requestTimestamp(services) {
  const rentalId = await createRental(services);
  await takePhoto(services, { rentalId });
  const app = await renderApp(services);
  await app.pressButton(/Compact hatchback/);
  await app.pressButton('Finish pickup');
  await app.pressButton('Request independent timestamp');
  const getTimestamp = async () => (await app.read(getRentalRecord, rentalId)).timestamps[0];
  return { app, getTimestamp };
}

/** A phone in airplane mode that reports no reconnection, so only a button or a launch retries. */
async function createOfflinePhoneWithoutEvents() {
  const services = await createTestServices({ conditions: { isOnline: false } });
  jest.spyOn(services.platform.network, 'subscribe').mockReturnValue(() => {});
  return services;
}

test('check 7: a timestamp requested offline is pending, and Retry online grants it', async () => {
  const { app, getTimestamp } = await requestTimestamp(await createOfflinePhoneWithoutEvents());
  expect(await screen.findByText('Timestamp pending')).toBeOnTheScreen();
  expect((await getTimestamp()).status).toBe('pending');

  act(() => app.conditions.update({ isOnline: true }));
  await app.pressButton('Retry');

  expect(await screen.findByText('Timestamped')).toBeOnTheScreen();
  const { status, tokenPath } = await getTimestamp();
  expect(status).toBe('granted');
  expect(existsSync(`${app.platform.files.evidenceDirectory}/${tokenPath}`)).toBe(true);
});

test('grants a pending timestamp by itself when the connection returns', async () => {
  const { app } = await requestTimestamp(
    await createTestServices({ conditions: { isOnline: false } }),
  );
  await screen.findByText('Timestamp pending');

  act(() => app.conditions.update({ isOnline: true }));

  expect(await screen.findByText('Timestamped')).toBeOnTheScreen();
});

test('grants a pending timestamp at the next launch', async () => {
  const { app } = await requestTimestamp(await createOfflinePhoneWithoutEvents());
  await screen.findByText('Timestamp pending');
  act(() => app.conditions.update({ isOnline: true }));

  await app.relaunch();
  await app.pressButton(/Compact hatchback/);

  expect(await screen.findByText('Timestamped')).toBeOnTheScreen();
});

test('shows the authority’s refusal and offers a retry', async () => {
  await requestTimestamp(await createTestServices({ conditions: { authority: 'refuse' } }));

  expect(
    await screen.findByText(/^The timestamp service refused the request\. /),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});
