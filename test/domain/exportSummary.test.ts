import { DEFAULT_EXPORT_OPTIONS } from '../../src/domain/exportOptions';
import { getExportSummary, listBackupOmissions } from '../../src/domain/exportSummary';
import { deletePhoto } from '../../src/services/photos/deletePhoto';
import { createExportFixture, GPS_EXIF } from '../support/createExportFixture';
import { createJpegFile } from '../support/createJpegFile';
import { importPhoto, takePhoto } from '../support/factories';

const getSummaryTexts = (record) =>
  getExportSummary(record, DEFAULT_EXPORT_OPTIONS).map(({ text }) => text);

test('the summary gives the photos, each stage and the location', async () => {
  const { services, rentalId, getRecord } = await createExportFixture({
    isTimestampRequested: true,
  });
  await importPhoto(services, { rentalId, stageKind: 'return', zone: 'roof' });

  expect(getSummaryTexts(await getRecord())).toEqual([
    '3 photos, 1 labelled Imported',
    '1 damage mark',
    expect.stringMatching(/^Pickup timestamped .*2026/),
    'Return is not finished yet',
    'Location for 2 photos',
  ]);
});

test('the summary says when a timestamp is pending', async () => {
  const conditions = { isOnline: false };
  const { getRecord } = await createExportFixture({ isTimestampRequested: true, conditions });

  expect(getSummaryTexts(await getRecord())).toContain('Pickup finished, timestamp still pending');
});

test('a deleted photo is not an omission of the backup', async () => {
  const { context, rentalId, photos, getRecord } = await createExportFixture();
  await deletePhoto(context, { rentalId, photoId: photos[0].id });

  expect(listBackupOmissions(await getRecord(), DEFAULT_EXPORT_OPTIONS)).toEqual([]);
});

test('paperwork that is left out is an omission of the backup', async () => {
  const { services, rentalId, getRecord } = await createExportFixture();
  await takePhoto(services, { rentalId, slotKey: 'paperwork_agreement' });

  expect(listBackupOmissions(await getRecord(), DEFAULT_EXPORT_OPTIONS)).toEqual([
    '1 paperwork photo',
  ]);
});

test('location off leaves out the locations and the imports that hold one', async () => {
  const { services, rentalId, getRecord } = await createExportFixture();
  await importPhoto(services, { rentalId, path: await createJpegFile({ exif: GPS_EXIF }) });
  const options = { ...DEFAULT_EXPORT_OPTIONS, isLocationIncluded: false };

  expect(listBackupOmissions(await getRecord(), options)).toEqual([
    '1 imported original',
    'every location',
  ]);
});
