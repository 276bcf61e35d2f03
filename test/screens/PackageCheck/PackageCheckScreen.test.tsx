import { readdirSync } from 'node:fs';

import { screen, waitFor } from '@testing-library/react-native';

import { restorePackage } from '../../../src/services/packages/restorePackage';
import { listRentals } from '../../../src/services/rentals/listRentals';
import { createTestServices } from '../../support/createTestServices';
import {
  alterLastByte,
  exportSampleRental,
  toBytes,
  writeZip,
} from '../../support/packageFixtures';
import { renderApp } from '../../support/renderApp';

let sample;

beforeAll(async () => {
  sample = await exportSampleRental();
});

async function openScreen(services?) {
  const app = await renderApp(services);
  await app.pressButton('Settings');
  await app.pressButton(/Check or restore a package/);
  return app;
}

async function chooseZip(app, entries) {
  app.filePicker.queueFile(await writeZip(entries));
  await app.pressButton(/^Choose (a|another) ZIP$/);
}

const queryRestoreButton = () => screen.queryByRole('button', { name: 'Restore this rental' });

test('stays on the introduction when the picker is cancelled', async () => {
  const app = await openScreen();

  await app.pressButton('Choose a ZIP');

  expect(await screen.findByRole('button', { name: 'Choose a ZIP', busy: false })).toBeEnabled();
});

test('says that it is checking until the check ends', async () => {
  const app = await openScreen();
  let resolveListing;
  const listing = new Promise((resolve) => (resolveListing = resolve));
  jest.spyOn(app.platform.archiver, 'listEntries').mockReturnValueOnce(listing);

  await chooseZip(app, sample.entries);

  expect(await screen.findByText('Checking the package…')).toBeOnTheScreen();
  resolveListing([]);
  await screen.findByText('This file can’t be opened');
});

test('names the signer of a passing package without claiming trust', async () => {
  const app = await openScreen();

  await chooseZip(app, sample.entries);

  expect(await screen.findByText('This package passed')).toBeOnTheScreen();
  expect(screen.getByText(/Signed by “Development Timestamp Authority/)).toBeOnTheScreen();
  expect(screen.getByText(/does not check whether it can be trusted/)).toBeOnTheScreen();
});

test('restores a passing package and opens it, marked as restored', async () => {
  const app = await openScreen();
  await chooseZip(app, sample.entries);

  await app.pressButton('Restore this rental');
  await app.pressButton('Open rental');

  expect(await screen.findByText(/^Restored from a package/)).toBeOnTheScreen();
});

test('names a failing file and offers no restore', async () => {
  const app = await openScreen();
  const photoPath = sample.manifest.photos[0].file;

  await chooseZip(app, alterLastByte(sample.entries, photoPath));

  expect(await screen.findByText(photoPath)).toBeOnTheScreen();
  expect(queryRestoreButton()).toBeNull();
});

test('gives the cause for a refused file', async () => {
  const app = await openScreen();

  await chooseZip(app, { 'holiday.jpg': toBytes('photo') });

  expect(await screen.findByText(/not a Scuffproof package/)).toBeOnTheScreen();
});

test('offers no restore for a rental that is already on the phone', async () => {
  const services = await createTestServices();
  await restorePackage(services.context, { zipPath: await writeZip(sample.entries) });
  const app = await openScreen(services);

  await chooseZip(app, sample.entries);

  expect(await screen.findByText(/already on this phone/)).toBeOnTheScreen();
  expect(queryRestoreButton()).toBeNull();
});

test('checks the same file again once space is freed', async () => {
  const app = await openScreen();
  jest.spyOn(app.platform.files, 'getFreeByteCount').mockResolvedValueOnce(0);
  await chooseZip(app, sample.entries);
  await screen.findByText(/isn’t enough free space/);

  await app.pressButton('Try again');

  expect(await screen.findByText('This package passed')).toBeOnTheScreen();
});

test('shows a failed restore and adds no rental', async () => {
  const app = await openScreen();
  await chooseZip(app, sample.entries);
  await screen.findByText('This package passed');
  jest.spyOn(app.platform.files, 'moveFile').mockRejectedValueOnce(new Error('EIO'));

  await app.pressButton('Restore this rental');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(await app.read(listRentals)).toEqual([]);
});

test('removes its copy of the ZIP when it closes', async () => {
  const app = await openScreen();
  await chooseZip(app, sample.entries);
  await screen.findByText('This package passed');

  await app.pressButton('Back');

  const temporaryRoot = `${app.platform.files.cacheDirectory}/temporary`;
  await waitFor(() => expect(readdirSync(temporaryRoot)).toEqual([]));
});
