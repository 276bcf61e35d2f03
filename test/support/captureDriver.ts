import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { GUIDED_SLOT_KEYS } from '../../src/domain/slots';
import { createRentalFixture } from './createRentalFixture';
import { openRentalDetail } from './openRental';

/** Launches the app and opens the camera on the rental's next stage. */
export async function openCapture(fixture, options?) {
  const app = await openRentalDetail(fixture, options);
  await app.pressButton(/^(Start|Continue) (pickup|return) photos$/);
  await screen.findByRole('button', { name: 'Close camera' });
  return app;
}

/** A rental whose only remaining pickup shot is the last one. */
export async function createRentalAtLastShot() {
  const fixture = await createRentalFixture();
  await fixture.takePhoto();
  await fixture.skipSlots(GUIDED_SLOT_KEYS.slice(1, -1));
  return fixture;
}

export function findHeading(name) {
  return screen.findByRole('heading', { name });
}

export function waitForShutter() {
  return screen.findByRole('button', { name: 'Take photo', disabled: false });
}

export function expectCameraProps(app, expectedProps) {
  return waitFor(() => expect(app.camera.props).toMatchObject(expectedProps));
}

/** React Native's mock of `AppState` only records its listeners. */
export function setAppState(state) {
  return act(async () => {
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
  });
}
