import { rm } from 'node:fs/promises';

import { exportClaim } from '../../../src/services/exports/exportClaim';
import { createExportFixture } from '../../support/createExportFixture';

const WATERMARK = 'Preview – not a complete evidence package';

test('the PDF holds the hashes of only the photos that show the zone', async () => {
  const { context, rentalId, photos, readExportedPdf } = await createExportFixture();

  const { text } = await readExportedPdf(await exportClaim(context, { rentalId, zone: 'bonnet' }));

  expect(text.replaceAll(' ', '')).toContain(photos[0].sha256);
  expect(text.replaceAll(' ', '')).not.toContain(photos[1].sha256);
});

test.each([
  [false, true],
  [true, false],
])('when unlocked is %s, the watermark is %s', async (isUnlocked, hasWatermark) => {
  const { context, rentalId, readExportedPdf } = await createExportFixture({ isUnlocked });

  const { text } = await readExportedPdf(await exportClaim(context, { rentalId, zone: 'bonnet' }));

  expect(text.includes(WATERMARK)).toBe(hasWatermark);
});

test('the timeline names the zone', async () => {
  const { context, rentalId, getRecord } = await createExportFixture();

  await exportClaim(context, { rentalId, zone: 'bonnet' });

  expect((await getRecord()).events.at(-1).detail).toBe('Claim answer · Bonnet');
});

test('a zone that no photo shows is refused', async () => {
  const { context, rentalId } = await createExportFixture();

  await expect(exportClaim(context, { rentalId, zone: 'roof' })).rejects.toMatchObject({
    code: 'exportHasNoPhotos',
  });
});

test('only a missing original that shows the zone is named', async () => {
  const { context, rentalId, photos, resolvePath } = await createExportFixture();
  await Promise.all(photos.map(({ filePath }) => rm(resolvePath(filePath))));

  const result = await exportClaim(context, { rentalId, zone: 'bonnet' });

  expect(result).toEqual({ status: 'unreadable', photoIds: [photos[0].id] });
});
