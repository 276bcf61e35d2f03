import { rm } from 'node:fs/promises';

import { act, screen, waitFor } from '@testing-library/react-native';

import { getRentalRecord } from '../../../src/services/rentals/getRentalRecord';
import { updateSettings } from '../../../src/services/settings/updateSettings';
import { createExportFixture, GPS_EXIF } from '../../support/createExportFixture';
import { createJpegFile } from '../../support/createJpegFile';
import { createTestServices } from '../../support/createTestServices';
import { openExport, pressControl, waitForShare } from '../../support/exportDriver';
import { readPackage } from '../../support/exportPackage';
import { createRental, importPhoto, takePhoto } from '../../support/factories';
import { renderApp } from '../../support/renderApp';

const getMimeTypes = ({ files }) => files.map(({ mimeType }) => mimeType);

test('a rental without photos offers to start pickup', async () => {
  const services = await createTestServices();
  await createRental(services);
  const app = await renderApp(services);
  await app.pressButton(/Compact hatchback/);

  await app.pressButton('Export');

  expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
});

describe('the toggles', () => {
  test('the map toggle starts from its setting', async () => {
    const { services, context } = await createExportFixture();
    await updateSettings(context, { isMapEnabled: true });

    await openExport(services);

    expect(await screen.findByRole('switch', { name: 'Include map', checked: true })).toBeEnabled();
  });

  test('the map toggle is hidden in a build without a token', async () => {
    await openExport((await createExportFixture({ conditions: { map: 'noToken' } })).services);

    expect(screen.queryByRole('switch', { name: 'Include map' })).toBeNull();
  });

  test('switching the map on offline says that there will be none', async () => {
    const app = await openExport(
      (await createExportFixture({ conditions: { isOnline: false } })).services,
    );

    await pressControl(app, 'switch', 'Include map');

    expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
  });

  test('paperwork starts off, with a notice that the backup is incomplete', async () => {
    const { services, rentalId } = await createExportFixture();
    await takePhoto(services, { rentalId, slotKey: 'paperwork_agreement' });

    await openExport(services);

    expect(screen.getByRole('switch', { name: 'Include paperwork' })).not.toBeChecked();
    expect(screen.getByText(/not a complete backup.*1 paperwork photo/)).toBeOnTheScreen();
  });

  test('with location off the renter can still include an import that holds one', async () => {
    const { services, rentalId } = await createExportFixture();
    await importPhoto(services, { rentalId, path: await createJpegFile({ exif: GPS_EXIF }) });
    const app = await openExport(services);

    await pressControl(app, 'switch', 'Include location');
    await pressControl(app, 'switch', 'Include imports that hold a location');
    await app.pressButton('Export and share');

    const { manifest } = await readPackage((await waitForShare(app)).files[1].path);
    expect(manifest.isLocationIncluded).toBe(false);
    expect(manifest.photos[2].omittedReason).toBeNull();
  });
});

describe('sharing', () => {
  test('the PDF can be shared alone after both were offered', async () => {
    const app = await openExport((await createExportFixture()).services);
    await app.pressButton('Export and share');
    await waitForShare(app);

    await app.pressButton(/^Share PDF report, \d+ KB/);

    await waitForShare(app, 2);
    expect(app.shareSheet.shares.map(getMimeTypes)).toEqual([
      ['application/pdf', 'application/zip'],
      ['application/pdf'],
    ]);
  });

  test('an earlier export can be shared again', async () => {
    const { services, runExport } = await createExportFixture();
    await runExport();
    const app = await openExport(services);

    await app.pressButton(/^Full package · .*ZIP/s);
    await app.pressButton(/^Share ZIP package/);

    expect(getMimeTypes(await waitForShare(app))).toEqual(['application/zip']);
  });

  test('an earlier export says when the system has removed its files', async () => {
    const { services, runExport } = await createExportFixture();
    await runExport();
    await rm(`${services.platform.files.cacheDirectory}/exports`, { recursive: true });

    await openExport(services);

    expect(await screen.findByText(/Files no longer on this phone/)).toBeOnTheScreen();
  });
});

describe('an export that does not finish', () => {
  test('Cancel closes the sheet and records nothing', async () => {
    const { services, rentalId } = await createExportFixture();
    const createZip = jest
      .spyOn(services.platform.archiver, 'createZip')
      .mockImplementation(
        (_directory, _zipPath, signal) =>
          new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
      );
    const app = await openExport(services);
    await app.pressButton('Export and share');
    await waitFor(() => expect(createZip).toHaveBeenCalled());

    await app.pressButton('Cancel');

    await waitFor(() => expect(screen.queryByText('Packing the ZIP')).not.toBeOnTheScreen());
    expect((await app.read(getRentalRecord, rentalId)).exports).toEqual([]);
    expect(app.shareSheet.shares).toEqual([]);
  });

  test('a lack of space is explained, and Try again works once there is room', async () => {
    const app = await openExport((await createExportFixture()).services);
    act(() => app.conditions.update({ storage: 'full' }));
    await app.pressButton('Export and share');
    await screen.findByText(/doesn’t have enough free space/);

    act(() => app.conditions.update({ storage: 'normal' }));
    await app.pressButton('Try again');

    expect((await waitForShare(app)).files).toHaveLength(2);
  });

  test('a missing original is named, and the rest can be exported', async () => {
    const { services, photos, resolvePath } = await createExportFixture();
    await rm(resolvePath(photos[1].filePath));
    const app = await openExport(services);
    await app.pressButton('Export and share');
    await screen.findByText('1 photo can’t be exported');
    expect(screen.getByText('Rear')).toBeOnTheScreen();

    await app.pressButton('Export the rest');

    const { manifest } = await readPackage((await waitForShare(app)).files[1].path);
    expect(manifest.photos.map(({ omittedReason }) => omittedReason)).toEqual([null, 'unreadable']);
  });

  test('leaving Purchase without unlocking starts no export', async () => {
    const app = await openExport((await createExportFixture({ isUnlocked: false })).services);
    await app.pressButton('Unlock and export');
    await screen.findByRole('button', { name: /^Buy / });

    await app.pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Unlock and export' })).toBeEnabled();
    expect(screen.queryByText(/^Exporting$|didn’t finish/)).toBeNull();
  });
});
