import { screen } from '@testing-library/react-native';

import { createTestServices } from '../../support/createTestServices';
import { createRental, takePhoto } from '../../support/factories';
import { renderApp } from '../../support/renderApp';

async function renderHomeWithRentals(rentalCount) {
  const services = await createTestServices();
  await createRental(services, { vehicleLabel: 'Citroën C3' });
  for (let index = 1; index < rentalCount; index++) {
    await createRental(services, { vehicleLabel: `Van ${index}` });
  }
  const app = await renderApp(services);
  await screen.findByText('On the road');
  return app;
}

test('flags an unfinished stage', async () => {
  const services = await createTestServices();
  await takePhoto(services, { rentalId: await createRental(services) });

  await renderApp(services);

  expect(await screen.findByText('Pickup not finished')).toBeOnTheScreen();
});

test('offers no search for a few rentals', async () => {
  await renderHomeWithRentals(3);

  expect(screen.queryByLabelText('Search rentals')).toBeNull();
});

test('search finds a rental beyond the first page', async () => {
  const app = await renderHomeWithRentals(25);

  await app.user.paste(screen.getByLabelText('Search rentals'), 'citroen');

  expect(await screen.findByText('Citroën C3')).toBeOnTheScreen();
  expect(screen.queryByText('Van 24')).toBeNull();
});

test('says so when nothing matches the search', async () => {
  const app = await renderHomeWithRentals(4);

  await app.user.paste(screen.getByLabelText('Search rentals'), 'tractor');

  expect(await screen.findByText('No rentals match')).toBeOnTheScreen();
});
