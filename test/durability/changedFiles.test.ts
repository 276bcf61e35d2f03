import { appendFileSync, existsSync, readFileSync, rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { getDevicePaths } from '../../dev/shared/deviceLayout';
import { shareExport } from '../../src/services/exports/shareExport';
import { getPhotoUri } from '../../src/services/photos/getPhotoUri';
import { createRentalFixture } from '../support/createRentalFixture';
import { exportPackage } from '../support/exportPackage';
import { copyDevice, withServices } from './device';
import { computeExpectedManifestHash } from './storageInvariants';

describe('after the app’s directory has moved', () => {
  async function createMovedDevice() {
    const fixture = await createRentalFixture();
    const { photos } = await fixture.completeStage({ isTimestampRequested: true });
    const exported = await exportPackage(fixture.context, fixture.rentalId);
    await fixture.services.close();
    const oldDirectory = fixture.services.directory;
    const device = await copyDevice(oldDirectory);
    rmSync(oldDirectory, { recursive: true });
    return { ...device, oldDirectory, photoId: photos[0].id, exportId: exported.export.id };
  }

  test('the database holds no path of the old directory', async () => {
    const { directory, oldDirectory } = await createMovedDevice();

    const databaseBytes = readFileSync(getDevicePaths(directory).databasePath);

    expect(databaseBytes.includes(oldDirectory)).toBe(false);
  });

  test.each(['original', 'thumbnail'])('a photo’s %s loads', async (size) => {
    const { platform, photoId } = await createMovedDevice();

    const { uri } = await withServices(platform, (context) =>
      getPhotoUri(context, { photoId, size }),
    );

    expect(existsSync(fileURLToPath(uri))).toBe(true);
  });

  test('an earlier export can be shared', async () => {
    const { platform, shareSheet, exportId } = await createMovedDevice();

    await withServices(platform, (context) =>
      shareExport(context, { exportId, fileTypes: ['pdf', 'zip'] }),
    );

    expect(shareSheet.shares[0].files).toHaveLength(2);
  });
});

test('an original altered before Finish is locked with the hash that it was saved with', async () => {
  const fixture = await createRentalFixture();
  const photo = await fixture.takePhoto();
  appendFileSync(fixture.resolvePath(photo.filePath), 'x');
  await fixture.services.relaunch();

  await fixture.finishStage();

  const { stages } = await fixture.getRecord();
  expect(stages.pickup.manifestHash).toBe(computeExpectedManifestHash([photo]));
});

test('a package is exported after the cache and every derived image are removed', async () => {
  const fixture = await createRentalFixture();
  await fixture.completeStage();
  await fixture.services.close();
  rmSync(fixture.files.cacheDirectory, { recursive: true });
  rmSync(fixture.resolvePath(`rentals/${fixture.rentalId}/derived`), { recursive: true });
  await fixture.services.relaunch();

  const { entries } = await exportPackage(fixture.context, fixture.rentalId);

  expect(Buffer.from(entries['report.pdf']).includes('/DCTDecode')).toBe(true);
});
