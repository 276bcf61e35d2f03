import { createSlotShot, findPickupPhoto, findReplacedPhoto } from '../../src/domain/captureShots';
import { createCaptureRental } from './createCaptureRental';

const frontShot = createSlotShot('exterior_front');

test('return lines up with the main pickup photo, not with one added later', async () => {
  const rental = await createCaptureRental();
  const mainPhoto = await rental.takePhoto();
  await rental.finishPickup();
  await rental.takePhoto();

  expect(findPickupPhoto(await rental.getScope('return'), frontShot).id).toBe(mainPhoto.id);
});

test('return lines up with an added photo where pickup has no other', async () => {
  const rental = await createCaptureRental();
  await rental.takePhoto({ slotKey: 'odometer' });
  await rental.finishPickup();
  const addedPhoto = await rental.takePhoto();

  expect(findPickupPhoto(await rental.getScope('return'), frontShot).id).toBe(addedPhoto.id);
});

test('after two retakes, Undo offers the second photo', async () => {
  const rental = await createCaptureRental();
  await rental.takePhoto();
  const secondPhoto = await rental.takePhoto();
  await rental.takePhoto();

  expect(findReplacedPhoto(await rental.getScope(), frontShot).id).toBe(secondPhoto.id);
});
