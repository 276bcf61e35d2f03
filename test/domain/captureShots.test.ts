import { createSlotShot, findPickupPhoto, findReplacedPhoto } from '../../src/domain/captureShots';
import { createRentalFixture } from '../support/createRentalFixture';

const frontShot = createSlotShot('exterior_front');

test('return lines up with the main pickup photo, not with one added later', async () => {
  const fixture = await createRentalFixture();
  const mainPhoto = await fixture.takePhoto();
  await fixture.finishStage();
  await fixture.takePhoto();

  expect(findPickupPhoto(await fixture.getCaptureScope('return'), frontShot).id).toBe(mainPhoto.id);
});

test('return lines up with an added photo where pickup has no other', async () => {
  const fixture = await createRentalFixture();
  await fixture.takePhoto({ slotKey: 'odometer' });
  await fixture.finishStage();
  const addedPhoto = await fixture.takePhoto();

  expect(findPickupPhoto(await fixture.getCaptureScope('return'), frontShot).id).toBe(
    addedPhoto.id,
  );
});

test('after two retakes, Undo offers the second photo', async () => {
  const fixture = await createRentalFixture();
  await fixture.takePhoto();
  const secondPhoto = await fixture.takePhoto();
  await fixture.takePhoto();

  expect(findReplacedPhoto(await fixture.getCaptureScope(), frontShot).id).toBe(secondPhoto.id);
});
