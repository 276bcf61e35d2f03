import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import sharp from 'sharp';

import { importPhoto } from '../../../src/services/photos/importPhoto';
import { createJpegFile } from '../../support/createJpegFile';
import { createRentalFixture } from '../../support/createRentalFixture';

const DATED_EXIF = {
  IFD2: { DateTimeOriginal: '2020:05:04 18:39:11', OffsetTimeOriginal: '-04:00' },
};

test('a PNG that the picker names .jpg keeps its bytes and gets its true extension', async () => {
  const fixture = await createRentalFixture();
  const path = await createJpegFile();
  const pngBytes = await sharp(path).png().toBuffer();
  writeFileSync(path, pngBytes);

  const photo = await fixture.importPhoto({ path });

  expect(photo.filePath).toMatch(/\.png$/);
  expect(readFileSync(fixture.resolvePath(photo.filePath))).toEqual(pngBytes);
});

test('the time and offset come from EXIF', async () => {
  const fixture = await createRentalFixture();

  const photo = await fixture.importPhoto({ path: await createJpegFile({ exif: DATED_EXIF }) });

  expect(photo).toMatchObject({
    source: 'imported',
    capturedAt: '2020-05-04T22:39:11.000Z',
    utcOffsetMinutes: -240,
    timeSource: 'exif',
  });
});

test('the stage and the event are dated by the import, not by EXIF', async () => {
  const fixture = await createRentalFixture();
  const path = await createJpegFile({ exif: DATED_EXIF });

  await fixture.importPhoto({ path, zone: 'bonnet' });

  const at = fixture.services.clock.now().toISOString();
  expect((await fixture.getRecord()).events).toMatchObject([
    { type: 'pickupStarted', at },
    { type: 'imported', at, detail: 'Pickup · Damage 1 · Bonnet' },
  ]);
});

test('the position comes from EXIF, without an accuracy', async () => {
  const fixture = await createRentalFixture();
  const IFD3 = {
    GPSLatitudeRef: 'S',
    GPSLatitude: '33/1 30/1 0/1',
    GPSLongitudeRef: 'W',
    GPSLongitude: '70/1 45/1 0/1',
  };

  const photo = await fixture.importPhoto({ path: await createJpegFile({ exif: { IFD3 } }) });

  expect(photo).toMatchObject({ lat: -33.5, lon: -70.75, accuracyM: null });
});

test('a cancelled picker returns null', async () => {
  const { context, rentalId } = await createRentalFixture();
  const input = { rentalId, stageKind: 'pickup', target: { slotKey: 'odometer' } };

  expect(await importPhoto(context, input)).toBeNull();
});

test('a blocked return is refused before the picker opens', async () => {
  const fixture = await createRentalFixture();
  const pickPhoto = jest.spyOn(fixture.services.filePicker, 'pickPhoto');

  await expect(fixture.importPhoto({ stageKind: 'return' })).rejects.toMatchObject({
    code: 'returnBlocked',
  });

  expect(pickPhoto).not.toHaveBeenCalled();
});

test('a photo that the device cannot decode is kept', async () => {
  const imageResizer = { resizeToJpeg: () => Promise.reject(new Error('No decoder')) };
  const fixture = await createRentalFixture({ imageResizer });

  const photo = await fixture.importPhoto();

  expect(await fixture.listEvidenceFiles()).toEqual([photo.filePath]);
});

test.each([
  ['photoFileEmpty', (path) => truncateSync(path, 0)],
  ['photoFileTruncated', (path) => truncateSync(path, readFileSync(path).length - 50)],
  ['photoFileUnsupported', (path) => writeFileSync(path, '%PDF-1.7')],
])('a refusal with %s stores nothing and removes the picker’s copy', async (code, damageFile) => {
  const fixture = await createRentalFixture();
  const recordBefore = await fixture.getRecord();
  const path = await createJpegFile();
  damageFile(path);

  await expect(fixture.importPhoto({ path })).rejects.toMatchObject({ code });

  expect(await fixture.getRecord()).toEqual(recordBefore);
  expect(await fixture.listCacheFiles()).toEqual([]);
});

test('a failed import leaves no file and does not return at the next launch', async () => {
  const fixture = await createRentalFixture();
  jest.spyOn(fixture.files, 'moveFile').mockRejectedValueOnce(new Error('EIO'));
  await expect(fixture.importPhoto()).rejects.toThrow('EIO');

  await fixture.services.relaunch();

  expect(await fixture.listEvidenceFiles()).toEqual([]);
});
