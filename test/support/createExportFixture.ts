import { readFile } from 'node:fs/promises';

import { DEFAULT_EXPORT_OPTIONS } from '../../src/domain/exportOptions';
import { getExportPaths } from '../../src/services/exports/exportFiles';
import { exportRental } from '../../src/services/exports/exportRental';
import { createRentalFixture } from './createRentalFixture';
import { buyAndUnlock } from './exportPackage';
import { readPdf } from './readPdf';

export const GPS_EXIF = {
  IFD3: {
    GPSLatitudeRef: 'N',
    GPSLatitude: '51/1 30/1 0/1',
    GPSLongitudeRef: 'W',
    GPSLongitude: '3/1 15/1 0/1',
  },
};

/** An unlocked rental whose finished pickup holds two photos of the front and the rear. */
export async function createExportFixture({
  isUnlocked = true,
  isTimestampRequested = false,
  ...platformOptions
} = {}) {
  const fixture = await createRentalFixture(platformOptions);
  const { context, rentalId } = fixture;
  const slotKeys = ['exterior_front', 'exterior_rear'];
  const { photos } = await fixture.completeStage({ slotKeys, isTimestampRequested });
  if (isUnlocked) {
    await buyAndUnlock(context, rentalId);
  }
  await context.backgroundTasks.waitUntilIdle();

  return {
    ...fixture,
    photos,
    readExportedPdf: async (result) =>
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
