import { randomBytes } from 'node:crypto';
import { readFileSync, rmSync } from 'node:fs';
import sharp from 'sharp';

import { ensureDerivedImage } from '../../../src/services/photos/derivedImages';
import { getPhotoUri } from '../../../src/services/photos/getPhotoUri';
import { createJpegFile } from '../../support/createJpegFile';
import { createRentalFixture } from '../../support/createRentalFixture';

async function createPhoto(path?) {
  const fixture = await createRentalFixture();
  const photo = await fixture.takePhoto({ path });
  await fixture.context.backgroundTasks.waitUntilIdle();
  return {
    ...fixture,
    photo,
    ensureImage: (size) => ensureDerivedImage(fixture.context, photo, size),
  };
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
  const { ensureImage } = await createPhoto(
    await createJpegFile({ width: 2100, height: 100, orientation: 6 }),
  );

  expect((await sharp(await ensureImage(size)).metadata()).height).toBe(height);
});

test('the rendition of an incompressible photo is stepped down to 100 KB', async () => {
  const path = await createJpegFile();
  const raw = { width: 1024, height: 1024, channels: 3 };
  await sharp(randomBytes(1024 * 1024 * 3), { raw })
    .jpeg()
    .toFile(path);
  const { ensureImage } = await createPhoto(path);

  expect(readFileSync(await ensureImage('rendition')).length).toBeLessThanOrEqual(100_000);
});

test('a missing thumbnail is rebuilt', async () => {
  const { ensureImage } = await createPhoto();
  rmSync(await ensureImage('thumbnail'));

  expect((await sharp(await ensureImage('thumbnail')).metadata()).format).toBe('jpeg');
});

test('concurrent and later callers share one resize', async () => {
  const { ensureImage, context } = await createPhoto();
  const resizeToJpeg = jest.spyOn(context.platform.imageResizer, 'resizeToJpeg');

  await Promise.all([ensureImage('large'), ensureImage('large')]);
  await ensureImage('large');

  expect(resizeToJpeg).toHaveBeenCalledTimes(1);
});

test('a full disk is an error and not an undecodable photo', async () => {
  const { ensureImage, services } = await createPhoto();
  services.conditions.update({ storage: 'full' });

  await expect(ensureImage('large')).rejects.toMatchObject({ code: 'storageFull' });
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
