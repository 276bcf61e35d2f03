import { screen } from '@testing-library/react-native';

import { updateSettings } from '../../src/services/settings/updateSettings';
import { createTestServices } from '../support/createTestServices';
import { pressControl, readSharedPdf, waitForShare } from '../support/exportDriver';
import { createRental } from '../support/factories';
import { renderApp } from '../support/renderApp';

test('check 11: with location denied the PDF says so and no map is requested', async () => {
  const services = await createTestServices({ conditions: { locationPermission: 'blocked' } });
  await updateSettings(services.context, { isMapEnabled: true });
  await createRental(services);
  const app = await renderApp(services);
  await app.pressButton(/Compact hatchback/);
  await app.pressButton('Start pickup photos');
  await app.pressButton('Take photo');
  await screen.findByText(/· 2 of 22$/);
  await app.pressButton('Close camera');

  await app.pressButton('Export');
  await pressControl(app, 'radio', /PDF preview/);
  await app.pressButton('Export preview');

  expect((await readSharedPdf(await waitForShare(app))).text).toContain('Location not recorded');
  expect(app.mapImageProvider.requests).toEqual([]);
});
