import { deletePhoto } from '../../../src/services/photos/deletePhoto';
import { undoReplacement } from '../../../src/services/photos/undoReplacement';
import { createRentalFixture } from '../../support/createRentalFixture';

function restorePhoto({ context, rentalId }, photo) {
  return undoReplacement(context, { rentalId, photoId: photo.id });
}

test('undo swaps a photo with the import that replaced it', async () => {
  const fixture = await createRentalFixture();
  const original = await fixture.takePhoto();
  const replacement = await fixture.importPhoto();

  await restorePhoto(fixture, original);

  expect(await fixture.getRecord()).toMatchObject({
    photos: [original],
    replacedPhotos: [{ id: replacement.id }],
  });
});

test('a doubled undo swaps once', async () => {
  const fixture = await createRentalFixture();
  const original = await fixture.takePhoto();
  await fixture.takePhoto();

  await Promise.all([restorePhoto(fixture, original), restorePhoto(fixture, original)]);

  expect((await fixture.getRecord()).photos).toEqual([original]);
});

test('replaced photos stay in order of replacement when the clock is set back', async () => {
  const fixture = await createRentalFixture();
  const first = await fixture.takePhoto();
  const second = await fixture.takePhoto();
  fixture.services.clock.setTime('2020-01-01T00:00:00.000Z');

  await fixture.takePhoto();

  const { replacedPhotos } = await fixture.getRecord();
  expect(replacedPhotos.map(({ id }) => id)).toEqual([first.id, second.id]);
});

test('a photo can be brought back after its retake was deleted', async () => {
  const fixture = await createRentalFixture();
  const original = await fixture.takePhoto();
  const retake = await fixture.takePhoto();
  await deletePhoto(fixture.context, { rentalId: fixture.rentalId, photoId: retake.id });

  await restorePhoto(fixture, original);

  expect((await fixture.getRecord()).photos).toEqual([original]);
});

test('undo is refused after Finish', async () => {
  const fixture = await createRentalFixture();
  const original = await fixture.takePhoto();
  await fixture.completeStage();

  await expect(restorePhoto(fixture, original)).rejects.toMatchObject({ code: 'photoNotFound' });
});
