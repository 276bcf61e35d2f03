import { readFile } from 'node:fs/promises';

import { getExportPaths } from '../../../src/services/exports/exportFiles';
import { createExportFixture } from '../../support/createExportFixture';
import { takePhoto } from '../../support/factories';

const PREVIEW_WITH_MAP = { kind: 'pdfPreview', options: { isMapIncluded: true } };

test('one request carries the location of every photo', async () => {
  const { services, rentalId, runExport } = await createExportFixture();
  const location = { lat: 41.23703, lon: -8.67015 };
  await takePhoto(services, { rentalId, stageKind: 'return', location });

  await runExport(PREVIEW_WITH_MAP);

  const pickupMarker = { lat: 38.76891, lon: -9.12943, stageKind: 'pickup' };
  expect(services.mapImageProvider.requests).toEqual([
    [pickupMarker, pickupMarker, { ...location, stageKind: 'return' }],
  ]);
});

test('the map is embedded in the PDF', async () => {
  const { context, runExport } = await createExportFixture();

  const result = await runExport(PREVIEW_WITH_MAP);

  const pdf = await readFile(getExportPaths(context, result.export).pdfPath);
  expect(pdf.includes('/Width 120')).toBe(true);
  expect(result.isMapMissing).toBe(false);
});

test.each([
  ['the map toggle is off', {}, { isMapIncluded: false }],
  ['location is not included', {}, { isMapIncluded: true, isLocationIncluded: false }],
  ['the device is offline', { isOnline: false }, { isMapIncluded: true }],
  ['the build has no token', { map: 'noToken' }, { isMapIncluded: true }],
])('no map is requested when %s', async (_name, conditions, options) => {
  const { services, runExport } = await createExportFixture({ conditions });

  const result = await runExport({ kind: 'pdfPreview', options });

  expect(result.status).toBe('exported');
  expect(services.mapImageProvider.requests).toEqual([]);
});

test.each(['error', 'hang'])('after a map %s the PDF prints the coordinates', async (map) => {
  const { runExport, readExportedPdf } = await createExportFixture({ conditions: { map } });

  const result = await runExport(PREVIEW_WITH_MAP);

  expect(result.isMapMissing).toBe(true);
  expect((await readExportedPdf(result)).text).toContain('38.76891, -9.12943');
});

test('a hanging request is given 8 seconds', async () => {
  const { services, runExport } = await createExportFixture({ conditions: { map: 'hang' } });

  await runExport(PREVIEW_WITH_MAP);

  expect(services.clock.sleepDurationsMs).toEqual([8_000]);
});

test('a reply that is not an image does not fail the export', async () => {
  const mapImageProvider = { fetchMapImage: async () => Buffer.from('<html>Sign in</html>') };
  const { runExport } = await createExportFixture({ mapImageProvider });

  expect(await runExport(PREVIEW_WITH_MAP)).toMatchObject({
    status: 'exported',
    isMapMissing: true,
  });
});
