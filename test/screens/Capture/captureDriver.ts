import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { GUIDED_SLOT_KEYS } from '../../../src/domain/slots';
import { getRentalRecord } from '../../../src/services/rentals/getRentalRecord';
import { createCaptureRental } from '../../domain/createCaptureRental';
import { renderApp } from '../../support/renderApp';

export { createCaptureRental };

/** Launches the app and opens the rental's detail screen. */
export async function openRental(rental, options?) {
  const app = await renderApp(rental.services, options);
  await app.pressButton(/Compact hatchback/);
  return { ...app, readRecord: () => app.read(getRentalRecord, rental.rentalId) };
}

/** Launches the app and opens the camera on the rental's next stage. */
export async function openCapture(rental, options?) {
  const app = await openRental(rental, options);
  await app.pressButton(/^(Start|Continue) (pickup|return) photos$/);
  await screen.findByRole('button', { name: 'Close camera' });
  return app;
}

/** A rental whose only remaining pickup shot is the last one. */
export async function createRentalAtLastShot() {
  const rental = await createCaptureRental();
  await rental.takePhoto();
  await rental.skipSlots(GUIDED_SLOT_KEYS.slice(1, -1));
  return rental;
}

export function findHeading(name) {
  return screen.findByRole('heading', { name });
}

export function waitForShutter() {
  return screen.findByRole('button', { name: 'Take photo', disabled: false });
}

export function waitForCameraProps(app, expectedProps) {
  return waitFor(() => expect(app.camera.props).toMatchObject(expectedProps));
}

/** React Native's mock of `AppState` only records its listeners. */
export function setAppState(state) {
  return act(async () => {
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
  });
}
