import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { createJpegFile } from '../../support/createJpegFile';
import { completeStage, importPhoto } from '../../support/factories';
import { openRental } from '../../support/openRental';

async function openViewer() {
  const { app, arranged } = await openRental((services, rentalId) =>
    completeStage(services, {
      rentalId,
      slotKeys: ['exterior_front', 'odometer'],
      location: { lat: 38.77422, lon: -9.13421 },
    }),
  );
  await app.pressButton('View 2 pickup photos');
  await app.pressButton('Front');
  await screen.findByText('Pickup · 1 of 2');
  return { app, photos: arranged.photos };
}

test('shows the time with its offset, the coordinates and the full hash', async () => {
  const { photos } = await openViewer();

  expect(screen.getByText(/9:00:20.*\(UTC\+1\)/)).toBeOnTheScreen();
  expect(screen.getByText('38.77422, -9.13421 · within 8 m')).toBeOnTheScreen();
  expect(screen.getByText(photos[0].sha256)).toBeOnTheScreen();
});

test('moves to the next photo', async () => {
  const { app } = await openViewer();

  await app.pressButton('Next photo');

  expect(screen.getByRole('heading', { name: 'Odometer' })).toBeOnTheScreen();
});

test('saves a note', async () => {
  const { app } = await openViewer();
  await app.pressButton('Add a note');

  await app.user.paste(await screen.findByLabelText('Note'), 'Chip by the badge');
  await app.pressButton('Save note');

  expect(await screen.findByText('Chip by the badge')).toBeOnTheScreen();
});

test('refuses a note of 2,001 characters', async () => {
  const { app } = await openViewer();
  await app.pressButton('Add a note');

  await app.user.paste(await screen.findByLabelText('Note'), 'x'.repeat(2001));

  expect(screen.getByRole('button', { name: 'Save note' })).toBeDisabled();
});

test('closing an edited note asks first', async () => {
  const { app } = await openViewer();
  await app.pressButton('Add a note');
  await app.user.paste(await screen.findByLabelText('Note'), 'Chip');

  await app.pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('keeping an edited note returns to its text', async () => {
  const { app } = await openViewer();
  await app.pressButton('Add a note');
  await app.user.paste(await screen.findByLabelText('Note'), 'Chip');
  await app.pressButton('Close');

  await app.pressButton('Keep editing');

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Chip');
});

test('shows a downscaled copy of a photo that is too large for Android to draw', async () => {
  const path = await createJpegFile({ width: 6000, height: 4500 });
  const { app } = await openRental((services, rentalId) =>
    importPhoto(services, { rentalId, path }),
  );
  await app.pressButton('View 1 pickup photo');

  await app.pressButton('Front · Imported');

  await waitFor(() =>
    expect(screen.UNSAFE_getAllByType(Image).at(-1).props.source.uri).toMatch(/-large\.jpg/),
  );
});

test('deleting a photo shows the next one', async () => {
  const { app } = await openViewer();

  await app.pressButton('Delete photo');
  await app.pressButton('Delete for good');

  expect(await screen.findByText('Pickup · 1 of 1')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Odometer' })).toBeOnTheScreen();
});
