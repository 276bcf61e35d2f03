import { screen } from '@testing-library/react-native';

import { listRentals } from '../../src/services/rentals/listRentals';
import { createTestServices } from '../support/createTestServices';
import { createRental } from '../support/factories';
import { renderApp } from '../support/renderApp';

test('Home lists the rentals that were stored before the launch', async () => {
  const services = await createTestServices();
  await createRental(services, { vehicleLabel: 'Compact hatchback' });
  await createRental(services, { vehicleLabel: 'Estate' });

  await renderApp(services);

  expect(await screen.findByText('Compact hatchback')).toBeOnTheScreen();
  expect(await screen.findByText('Estate')).toBeOnTheScreen();
});

test('a saved rental survives the end of the process', async () => {
  const app = await renderApp();
  await app.pressButton('New rental');
  await app.user.paste(await screen.findByLabelText(/^Vehicle/), 'Estate');
  await app.pressButton('Save rental');
  await screen.findByRole('button', { name: 'Start pickup photos' });

  await app.relaunch();

  expect(await screen.findByRole('button', { name: /Estate/ })).toBeOnTheScreen();
  expect(await app.read(listRentals)).toHaveLength(1);
});
