import { readFileSync } from 'node:fs';

import { TextDecoder as ExpoTextDecoder } from 'expo/src/winter/TextDecoder';

import { getRentalRecord } from '../../src/services/rentals/getRentalRecord';
import { createJpegFile } from '../support/createJpegFile';
import { createTestServices } from '../support/createTestServices';
import { createRental, takePhoto } from '../support/factories';
import { readPdf } from '../support/readPdf';

const VEHICLE_LABEL = 'Škoda Ελλάδα 汽车';

/** Loads the report code afresh, as fontkit creates its decoders on import. */
async function buildPdf(installPolyfills) {
  const services = await createTestServices();
  const rentalId = await createRental(services, { vehicleLabel: VEHICLE_LABEL });
  await takePhoto(services, { rentalId });
  const jpeg = new Uint8Array(readFileSync(await createJpegFile()));
  const input = {
    record: await getRentalRecord(services.context, rentalId),
    generatedAt: '2026-05-01T10:00:00.000Z',
    utcOffsetMinutes: 0,
    unreadablePhotoIds: [],
    mapJpeg: null,
  };
  const chunks = [];
  await jest.isolateModulesAsync(async () => {
    await installPolyfills();
    const { writeReport } = await import('../../src/report/writeReport');
    await writeReport(input, {
      fontLoader: services.platform.fontLoader,
      loadPhotoJpeg: async () => jpeg,
      write: async (chunk) => chunks.push(chunk),
    });
  });
  return Buffer.concat(chunks);
}

// The test setup has installed the polyfills. The phone starts with Expo's decoder.
beforeEach(() => {
  globalThis.TextDecoder = ExpoTextDecoder;
});

test.each(['pdfkit', 'fontkit'])('%s resolves to the browser build that the phone gets', (name) => {
  expect(require.resolve(name)).toContain('browser');
});

test('Expo’s TextDecoder alone cannot build a PDF', async () => {
  await expect(buildPdf(async () => {})).rejects.toThrow('Unknown encoding: ascii');
});

test('builds a PDF once the polyfills replace Expo’s TextDecoder', async () => {
  const pdf = await buildPdf(() => import('../../src/native/polyfills'));

  expect(readPdf(pdf).text).toContain(VEHICLE_LABEL);
});
