import { screen } from '@testing-library/react-native';

import {
  createRentalAtLastShot,
  expectCameraProps,
  findHeading,
  openCapture,
  waitForShutter,
} from '../../support/captureDriver';
import { createJpegFile } from '../../support/createJpegFile';
import { createRentalFixture } from '../../support/createRentalFixture';
import { darken, defocus, degradePhoto } from '../../support/degradePhoto';

async function takeDegradedPhoto(app, degradation) {
  app.camera.queueFile(await degradePhoto(await createJpegFile(), degradation));
  await app.pressButton('Take photo');
}

test('a dark photo offers the torch', async () => {
  const app = await openCapture(await createRentalFixture());
  await takeDegradedPhoto(app, darken(0.1));
  await screen.findByText('Front: the photo looks dark.');

  await app.pressButton('Use torch');

  await expectCameraProps(app, { isTorchOn: true });
});

test('a blurred photo offers a retake of its own shot', async () => {
  const app = await openCapture(await createRentalFixture());
  await takeDegradedPhoto(app, defocus(4));
  await findHeading('Front left corner');

  await app.pressButton('Retake');

  expect(await screen.findByText('Pickup · Exterior · 1 of 22')).toBeOnTheScreen();
});

test('the next shot does not wait for the check', async () => {
  const fixture = await createRentalFixture();
  let releaseResize;
  const blockedResize = new Promise((resolve) => (releaseResize = resolve));
  const imageResizer = { resizeToJpeg: () => blockedResize };
  const app = await openCapture(fixture, { overrides: { imageResizer } });

  await app.pressButton('Take photo');

  await findHeading('Front left corner');
  expect(await waitForShutter()).toBeOnTheScreen();
  releaseResize();
});

test('the checklist still points the photo out after the hint is dismissed', async () => {
  const app = await openCapture(await createRentalFixture());
  await takeDegradedPhoto(app, darken(0.1));
  await app.pressButton('Dismiss');

  await app.pressButton('Checklist');

  expect(await screen.findByText('Taken · Looks dark')).toBeOnTheScreen();
});

test('a hint about the last shot holds the Finish sheet back until it is dismissed', async () => {
  const app = await openCapture(await createRentalAtLastShot());
  await takeDegradedPhoto(app, defocus(4));
  await screen.findByText('Fuel level: the photo looks blurred.');
  await waitForShutter();
  expect(screen.queryByText('Finish pickup?')).toBeNull();

  await app.pressButton('Dismiss');

  expect(await findHeading('Finish pickup?')).toBeOnTheScreen();
});
