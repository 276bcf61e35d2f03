import { rm } from 'node:fs/promises';

import { exportClaim } from '../../../src/services/exports/exportClaim';
import { setUpRental } from './exportSetup';

const WATERMARK = 'Preview – not a complete evidence package';

test('the PDF holds the hashes of only the photos that show the zone', async () => {
  const { context, rentalId, photos, readPdfOf } = await setUpRental();

  const { text } = await readPdfOf(await exportClaim(context, { rentalId, zone: 'bonnet' }));

  expect(text.replaceAll(' ', '')).toContain(photos[0].sha256);
  expect(text.replaceAll(' ', '')).not.toContain(photos[1].sha256);
});

test.each([
  [false, true],
  [true, false],
])('when unlocked is %s, the watermark is %s', async (isUnlocked, hasWatermark) => {
  const { context, rentalId, readPdfOf } = await setUpRental({ isUnlocked });

  const { text } = await readPdfOf(await exportClaim(context, { rentalId, zone: 'bonnet' }));

  expect(text.includes(WATERMARK)).toBe(hasWatermark);
});

test('the timeline names the zone', async () => {
  const { context, rentalId, getRecord } = await setUpRental();

  await exportClaim(context, { rentalId, zone: 'bonnet' });

  expect((await getRecord()).events.at(-1).detail).toBe('Claim answer · Bonnet');
});

test('a zone that no photo shows is refused', async () => {
  const { context, rentalId } = await setUpRental();

  await expect(exportClaim(context, { rentalId, zone: 'roof' })).rejects.toMatchObject({
    code: 'exportHasNoPhotos',
  });
});

test('only a missing original that shows the zone is named', async () => {
  const { context, rentalId, photos, getEvidencePath } = await setUpRental();
  await Promise.all(photos.map(({ filePath }) => rm(getEvidencePath(filePath))));

  const result = await exportClaim(context, { rentalId, zone: 'bonnet' });

  expect(result).toEqual({ status: 'unreadable', photoIds: [photos[0].id] });
});
