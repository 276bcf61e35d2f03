import { truncateSync } from 'node:fs';

import { toFailure } from '../../src/domain/errors/AppError';
import { createJpegFile } from '../support/createJpegFile';
import { createRentalFixture } from '../support/createRentalFixture';

/** A JPEG may have bytes after its end marker. */
async function createPaddedJpeg(byteLength: number) {
  const path = await createJpegFile();
  truncateSync(path, byteLength);
  return path;
}

test('an import of exactly 100 MB is stored whole', async () => {
  const { importPhoto } = await createRentalFixture();

  const photo = await importPhoto({ path: await createPaddedJpeg(100_000_000) });

  expect(photo.byteLength).toBe(100_000_000);
});

test('an import of one byte more is refused with the limit', async () => {
  const { importPhoto } = await createRentalFixture();

  const failure = await importPhoto({ path: await createPaddedJpeg(100_000_001) }).catch(toFailure);

  expect(failure.userMessage).toContain('larger than 100 MB');
});

test('an import into a rental with 500 photos is refused with the limit', async () => {
  const { importPhoto, fillToPhotoCount } = await createRentalFixture();
  await fillToPhotoCount(500);

  const failure = await importPhoto().catch(toFailure);

  expect(failure.userMessage).toContain('can hold 500 photos');
});
