import { readFile } from 'node:fs/promises';

import { listFiles } from '../../../dev/node/nodeFileStorage';
import { DEFAULT_EXPORT_OPTIONS } from '../../../src/domain/exportOptions';
import { getExportPaths } from '../../../src/services/exports/exportFiles';
import { exportRental } from '../../../src/services/exports/exportRental';
import { getRentalRecord } from '../../../src/services/rentals/getRentalRecord';
import { createTestServices } from '../../support/createTestServices';
import { buyAndUnlock } from '../../support/exportPackage';
import { completeStage, createRental } from '../../support/factories';
import { readPdf } from '../../support/readPdf';

export const GPS_EXIF = {
  IFD3: {
    GPSLatitudeRef: 'N',
    GPSLatitude: '51/1 30/1 0/1',
    GPSLongitudeRef: 'W',
    GPSLongitude: '3/1 15/1 0/1',
  },
};

/** An unlocked rental whose finished pickup holds two photos of the front and the rear. */
export async function setUpRental({
  isUnlocked = true,
  isTimestampRequested = false,
  ...platformOptions
} = {}) {
  const services = await createTestServices(platformOptions);
  const { context } = services;
  const rentalId = await createRental(services);
  const slotKeys = ['exterior_front', 'exterior_rear'];
  const { photos } = await completeStage(services, { rentalId, slotKeys, isTimestampRequested });
  if (isUnlocked) {
    await buyAndUnlock(context, rentalId);
  }
  await context.backgroundTasks.waitUntilIdle();

  return {
    services,
    context,
    rentalId,
    photos,
    getRecord: () => getRentalRecord(context, rentalId),
    listCacheFiles: () => listFiles(services.platform.files.cacheDirectory),
    getEvidencePath: (relativePath) =>
      `${services.platform.files.evidenceDirectory}/${relativePath}`,
    readPdfOf: async (result) =>
      readPdf(await readFile(getExportPaths(context, result.export).pdfPath)),
    runExport: ({ options, ...input } = {}) =>
      exportRental(context, {
        rentalId,
        kind: 'fullPackage',
        options: { ...DEFAULT_EXPORT_OPTIONS, ...options },
        ...input,
      }),
  };
}
