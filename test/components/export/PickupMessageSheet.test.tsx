import { fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '../../support/createTestServices';
import { waitForShare } from '../../support/exportDriver';
import { createRental, takePhoto } from '../../support/factories';
import { renderApp } from '../../support/renderApp';

async function finishPickupWithDamage() {
  const services = await createTestServices();
  await takePhoto(services, { rentalId: await createRental(services), zone: 'bonnet' });
  const app = await renderApp(services);
  await app.pressButton(/Compact hatchback/);
  await app.pressButton('Finish pickup');
  await app.pressButton('Skip');
  return app;
}

test('a pickup with damage ends with a message that can be shared', async () => {
  const app = await finishPickupWithDamage();

  await app.pressButton('Share message');

  expect(await waitForShare(app)).toMatchObject({
    files: [],
    message: expect.stringContaining('1. Bonnet'),
  });
});

test('closing an edited message asks first', async () => {
  const app = await finishPickupWithDamage();
  fireEvent.changeText(await screen.findByLabelText('Message'), 'My own words');

  await app.pressButton('Not now');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
