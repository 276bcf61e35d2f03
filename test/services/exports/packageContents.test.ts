import { readFile, rm } from 'node:fs/promises';
import sharp from 'sharp';

import { restorePackage } from '../../../src/services/packages/restorePackage';
import { deletePhoto } from '../../../src/services/photos/deletePhoto';
import { updatePhotoNote } from '../../../src/services/photos/updatePhotoNote';
import { computeSha256 } from '../../support/computeSha256';
import { createExportFixture } from '../../support/createExportFixture';
import { createJpegFile } from '../../support/createJpegFile';
import { createTemporaryDirectory } from '../../support/createTemporaryDirectory';
import { createTestServices } from '../../support/createTestServices';
import { exportPackage } from '../../support/exportPackage';
import { finishStage, importPhoto, takePhoto } from '../../support/factories';

test('the ZIP holds the report, manifests, originals, timestamp files and instructions', async () => {
  const { context, rentalId } = await createExportFixture({ isTimestampRequested: true });

  const { entries } = await exportPackage(context, rentalId);

  expect(Object.keys(entries).sort()).toEqual([
    'SHA256SUMS',
    'VERIFY.txt',
    'manifest.csv',
    'manifest.json',
    'originals/pickup/01-exterior_front.jpg',
    'originals/pickup/02-exterior_rear.jpg',
    'report.pdf',
    'timestamps/pickup.tsr',
    'timestamps/pickup.txt',
  ]);
});

test('SHA256SUMS lists every other file with its hash', async () => {
  const { context, rentalId } = await createExportFixture({ isTimestampRequested: true });

  const { entries, readText } = await exportPackage(context, rentalId);

  const expectedLines = Object.entries(entries)
    .filter(([path]) => path !== 'SHA256SUMS')
    .map(([path, bytes]) => `${computeSha256(bytes)}  ${path}`);
  expect(readText('SHA256SUMS').trimEnd().split('\n').sort()).toEqual(expectedLines.sort());
});

test('the PDF beside the ZIP is the one inside it', async () => {
  const { context, rentalId } = await createExportFixture();

  const { entries, pdfPath } = await exportPackage(context, rentalId);

  expect(computeSha256(await readFile(pdfPath))).toBe(computeSha256(entries['report.pdf']));
});

test('an imported PNG keeps its bytes and its extension', async () => {
  const { services, context, rentalId } = await createExportFixture();
  const path = `${await createTemporaryDirectory()}/scuff.png`;
  await sharp(await createJpegFile()).toFile(path);
  await importPhoto(services, { rentalId, stageKind: 'return', zone: 'bonnet', path });

  const { entries } = await exportPackage(context, rentalId);

  expect(Buffer.from(entries['originals/return/01-damage_1-bonnet.png'])).toEqual(
    await readFile(path),
  );
});

test('an addendum has its own file names and manifest text', async () => {
  const { services, context, rentalId } = await createExportFixture();
  const photo = await takePhoto(services, { rentalId, slotKey: 'exterior_front' });
  await finishStage(services, { rentalId });

  const { manifest, readText } = await exportPackage(context, rentalId);

  expect(manifest.photos[2]).toMatchObject({
    photoSet: 'pickup-addendum-1',
    file: 'originals/pickup/addendum-1-01-exterior_front.jpg',
  });
  expect(readText('timestamps/pickup-addendum-1.txt')).toBe(
    `exterior_front|${photo.sha256}|${photo.capturedAt}`,
  );
});

test('an unfinished set is exported without a hash or a manifest text', async () => {
  const { services, context, rentalId } = await createExportFixture();
  await takePhoto(services, { rentalId, stageKind: 'return' });

  const { entries, manifest } = await exportPackage(context, rentalId);

  expect(manifest.photoSets[1]).toMatchObject({ name: 'return', manifestHash: null });
  expect(Object.keys(entries)).toContain('originals/return/01-exterior_front.jpg');
  expect(Object.keys(entries)).not.toContain('timestamps/return.txt');
});

test('a deleted photo has no file but keeps its line in the hashed text', async () => {
  const { context, rentalId, photos } = await createExportFixture();
  await deletePhoto(context, { rentalId, photoId: photos[0].id });

  const { entries, manifest } = await exportPackage(context, rentalId);

  expect(manifest.photos[0]).toMatchObject({ file: null, omittedReason: 'deleted' });
  expect(computeSha256(entries['timestamps/pickup.txt'])).toBe(manifest.photoSets[0].manifestHash);
});

test('a photo that a restored package omitted stays omitted for the same reason', async () => {
  const { services, context, rentalId } = await createExportFixture();
  const paperwork = await takePhoto(services, { rentalId, slotKey: 'paperwork_agreement' });
  const { zipPath } = await exportPackage(context, rentalId);
  const newPhone = await createTestServices();
  await restorePackage(newPhone.context, { zipPath });

  const { manifest } = await exportPackage(newPhone.context, rentalId, {
    isPaperworkIncluded: true,
  });

  expect(manifest.photos[2]).toMatchObject({
    sha256: paperwork.sha256,
    file: null,
    omittedReason: 'excluded',
  });
});

test('a photo replaced by a retake is not exported', async () => {
  const { services, context, rentalId } = await createExportFixture();
  await takePhoto(services, { rentalId, stageKind: 'return' });
  const retake = await takePhoto(services, { rentalId, stageKind: 'return' });

  const { manifest } = await exportPackage(context, rentalId);

  const returnPhotos = manifest.photos.filter(({ stage }) => stage === 'return');
  expect(returnPhotos.map(({ sha256 }) => sha256)).toEqual([retake.sha256]);
});

test('manifest.json keeps a note exactly as it was saved', async () => {
  const { context, rentalId, photos } = await createExportFixture();
  const note = '=SUM(A1), "خدش"\n划痕 🚗';
  await updatePhotoNote(context, { rentalId, photoId: photos[0].id, note });

  const { manifest } = await exportPackage(context, rentalId);

  expect(manifest.photos[0].note).toBe(note);
});

test('manifest.json holds no local path and no unlock state', async () => {
  const { context, rentalId } = await createExportFixture({ isTimestampRequested: true });

  const { readText } = await exportPackage(context, rentalId);

  expect(readText('manifest.json')).not.toMatch(/rentals\/|"unlocked(By)?":/);
});

test('a pending timestamp is exported as pending', async () => {
  const { context, rentalId } = await createExportFixture({
    isTimestampRequested: true,
    conditions: { isOnline: false },
  });

  const { manifest } = await exportPackage(context, rentalId);

  expect(manifest.photoSets[0].timestamp).toMatchObject({ status: 'pending', genTime: null });
});

test('a timestamp whose token file is lost is exported as failed', async () => {
  const fixture = await createExportFixture({ isTimestampRequested: true });
  await rm(fixture.resolvePath((await fixture.getRecord()).timestamps[0].tokenPath));

  const { manifest } = await exportPackage(fixture.context, fixture.rentalId);

  expect(manifest.photoSets[0].timestamp).toMatchObject({ status: 'failed', genTime: null });
});
