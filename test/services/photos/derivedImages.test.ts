import { randomBytes } from 'node:crypto';
import { readFileSync, rmSync } from 'node:fs';
import sharp from 'sharp';

import { ensureDerivedImage } from '../../../src/services/photos/derivedImages';
import { getPhotoUri } from '../../../src/services/photos/getPhotoUri';
import { createJpegFile } from '../../support/factories';
import { createRentalFixture } from '../rentalFixture';

async function createPhoto(path?) {
  const fixture = await createRentalFixture();
  const photo = await fixture.takePhoto({ path });
  await fixture.context.backgroundTasks.waitUntilIdle();
  return { ...fixture, photo, ensure: (size) => ensureDerivedImage(fixture.context, photo, size) };
}

test('a save builds the thumbnail and the rendition in the background', async () => {
  const { listEvidenceFiles, photo } = await createPhoto();

  expect(await listEvidenceFiles()).toEqual([
    expect.stringContaining(`${photo.id}-rendition.jpg`),
    expect.stringContaining(`${photo.id}-thumbnail.jpg`),
    photo.filePath,
  ]);
});

test.each([
  ['thumbnail', 400],
  ['rendition', 1024],
  ['large', 2000],
])('a %s is upright and %d px long', async (size, height) => {
  const { ensure } = await createPhoto(
    await createJpegFile({ width: 2100, height: 100, orientation: 6 }),
  );

  expect((await sharp(await ensure(size)).metadata()).height).toBe(height);
});

test('the rendition of an incompressible photo is stepped down to 100 KB', async () => {
  const path = await createJpegFile();
  const raw = { width: 1024, height: 1024, channels: 3 };
  await sharp(randomBytes(1024 * 1024 * 3), { raw })
    .jpeg()
    .toFile(path);
  const { ensure } = await createPhoto(path);

  expect(readFileSync(await ensure('rendition')).length).toBeLessThanOrEqual(100_000);
});

test('a missing thumbnail is rebuilt', async () => {
  const { ensure } = await createPhoto();
  rmSync(await ensure('thumbnail'));

  expect((await sharp(await ensure('thumbnail')).metadata()).format).toBe('jpeg');
});

test('concurrent and later callers share one resize', async () => {
  const { ensure, context } = await createPhoto();
  const resizeToJpeg = jest.spyOn(context.platform.imageResizer, 'resizeToJpeg');

  await Promise.all([ensure('large'), ensure('large')]);
  await ensure('large');

  expect(resizeToJpeg).toHaveBeenCalledTimes(1);
});

test('a full disk is an error and not an undecodable photo', async () => {
  const { ensure, services } = await createPhoto();
  services.conditions.update({ storage: 'full' });

  await expect(ensure('large')).rejects.toMatchObject({ code: 'storageFull' });
});

test('the URI of the original loads the original', async () => {
  const { context, photo, files, resolvePath } = await createPhoto();

  const { uri } = await getPhotoUri(context, { photoId: photo.id, size: 'original' });

  expect(uri).toBe(await files.getDisplayUri(resolvePath(photo.filePath)));
});

test.each(['original', 'large'])('a missing original has no %s URI', async (size) => {
  const { context, photo, resolvePath } = await createPhoto();
  rmSync(resolvePath(photo.filePath));

  expect(await getPhotoUri(context, { photoId: photo.id, size })).toEqual({ uri: null });
});
