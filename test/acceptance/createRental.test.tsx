import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

async function createRentalThroughForm() {
  const app = await renderApp();
  await app.pressButton('New rental');
  await app.user.paste(await screen.findByLabelText('Vehicle'), 'Compact hatchback');
  await app.pressButton('Save rental');
  return app;
}

test('check 2: a saved rental is listed on Home', async () => {
  const app = await createRentalThroughForm();
  await screen.findByRole('button', { name: 'Start pickup photos' });

  await app.pressButton('Back');

  expect(await screen.findByRole('button', { name: /^Compact hatchback/ })).toBeOnTheScreen();
});

test('check 2: a new rental has an empty timeline', async () => {
  const app = await createRentalThroughForm();

  await app.pressButton('Timeline');

  expect(await screen.findByText('Nothing has happened yet')).toBeOnTheScreen();
});
