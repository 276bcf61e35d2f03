import { act, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import { openRental } from '../../support/openRental';

async function openMenuSheet() {
  const { app } = await openRental();
  await app.pressButton('More options');
  await screen.findByRole('heading', { name: 'This rental' });
  return app;
}

function isBackSwipeEnabled() {
  return screen.UNSAFE_getAllByType('RNSScreen').at(-1).props.gestureEnabled !== false;
}

afterEach(() => jest.restoreAllMocks());

describe('on iOS', () => {
  test('a sheet presents no Modal', async () => {
    await openMenuSheet();

    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });

  test('a sheet hides its screen from the screen reader', async () => {
    await openMenuSheet();

    expect(screen.queryByRole('button', { name: 'More options' })).toBeNull();
  });

  test('the back swipe stays disabled when one sheet replaces another', async () => {
    const app = await openMenuSheet();

    await app.pressButton('Delete rental');

    await screen.findByRole('heading', { name: 'Delete this rental?' });
    expect(isBackSwipeEnabled()).toBe(false);
  });

  test('closing a sheet enables the back swipe', async () => {
    const app = await openMenuSheet();

    await app.pressButton('Close');

    expect(isBackSwipeEnabled()).toBe(true);
  });
});

test('on Android the back button closes a sheet', async () => {
  const { app } = await openRental();
  await screen.findByRole('button', { name: 'More options' });
  jest.replaceProperty(Platform, 'OS', 'android');
  await app.pressButton('More options');

  await act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());

  expect(screen.queryByRole('heading', { name: 'This rental' })).toBeNull();
});
