import { screen } from '@testing-library/react-native';

import { takePhoto } from '../support/factories';
import { openRental } from '../support/openRental';

const startPickup = (services, rentalId) => takePhoto(services, { rentalId });

test('check 5: return is blocked, with an explanation, while pickup is in progress', async () => {
  const { app } = await openRental(startPickup);

  await app.pressButton(/^Return ·/);

  expect(await screen.findByText(/pickup has to be finished first/)).toBeOnTheScreen();
  expect(screen.queryByTestId('camera-frame')).toBeNull();
});

test('the explanation leads to finishing pickup', async () => {
  const { app } = await openRental(startPickup);
  await app.pressButton(/^Return ·/);

  await app.pressButton('Finish pickup now');

  expect(await screen.findByText('Finish pickup?')).toBeOnTheScreen();
});

test('without a pickup photo, the explanation leads to the camera', async () => {
  const { app } = await openRental();
  await app.pressButton(/^Return ·/);

  await app.pressButton('Take or import a pickup photo');

  expect(await screen.findByTestId('camera-frame')).toBeOnTheScreen();
});
