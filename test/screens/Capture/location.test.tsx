import { screen } from '@testing-library/react-native';

import { updateSettings } from '../../../src/services/settings/updateSettings';
import { findHeading, openCapture } from '../../support/captureDriver';
import { createRentalFixture } from '../../support/createRentalFixture';

async function takeAndReadPhoto(app) {
  await app.pressButton('Take photo');
  await findHeading('Front left corner');
  return (await app.readRecord()).photos[0];
}

test('a photo records the position and its accuracy', async () => {
  const app = await openCapture(await createRentalFixture());
  await screen.findByText('Within 8 m');

  expect(await takeAndReadPhoto(app)).toMatchObject({ lat: 38.76891, lon: -9.12943, accuracyM: 8 });
});

test('the shutter does not wait for a position', async () => {
  const fixture = await createRentalFixture();
  fixture.services.conditions.update({ hasLocationFix: false });
  const app = await openCapture(fixture);
  await screen.findByText('Finding location');

  expect(await takeAndReadPhoto(app)).toMatchObject({ lat: null, lon: null });
});

test('a stale position is neither shown nor stored', async () => {
  const watch = (listener) => {
    listener({ lat: 51.5, lon: -0.1, accuracyM: 5, measuredAtMs: 0 });
    return () => {};
  };
  const app = await openCapture(await createRentalFixture(), {
    overrides: { location: { watch } },
  });

  expect(await takeAndReadPhoto(app)).toMatchObject({ lat: null, lon: null });
  expect(screen.getByText('Finding location')).toBeOnTheScreen();
});

test('with location denied, a photo saves without coordinates', async () => {
  const fixture = await createRentalFixture();
  fixture.services.conditions.update({ locationPermission: 'blocked' });
  const app = await openCapture(fixture);
  await screen.findByText('Location off');

  expect(await takeAndReadPhoto(app)).toMatchObject({ lat: null, lon: null });
});

test('with location switched off, its permission is never asked for', async () => {
  const fixture = await createRentalFixture();
  fixture.services.conditions.update({ locationPermission: 'requestable' });
  await updateSettings(fixture.services.context, { isLocationEnabled: false });
  const app = await openCapture(fixture);

  await takeAndReadPhoto(app);

  expect(app.platform.permissions.request).not.toHaveBeenCalled();
});
