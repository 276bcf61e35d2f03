import { checkPhotoQuality } from '../../../src/services/quality/checkPhotoQuality';
import { createJpegFile } from '../../support/createJpegFile';
import { createTestServices } from '../../support/createTestServices';
import { darken, defocus, degradePhoto, shake } from '../../support/degradePhoto';
import { createRental, takePhoto } from '../../support/factories';

async function checkDegradedPhoto(degradation, slotKey = 'exterior_front') {
  const services = await createTestServices();
  const rentalId = await createRental(services);
  const path = await degradePhoto(await createJpegFile(), degradation);
  const photo = await takePhoto(services, { rentalId, slotKey, path });
  return checkPhotoQuality(services.context, photo);
}

test('a bright, sharp photo has no issue', async () => {
  expect(await checkDegradedPhoto((image) => image)).toBeNull();
});

test('an underexposed photo is dark', async () => {
  expect(await checkDegradedPhoto(darken(0.15))).toBe('dark');
});

test('a sharp gauge on a dark dashboard has no issue', async () => {
  expect(await checkDegradedPhoto(darken(0.15), 'odometer')).toBeNull();
});

test('a photo out of focus is blurred', async () => {
  expect(await checkDegradedPhoto(defocus(3))).toBe('blurred');
});

test.each([0, 90])('a photo shaken at %i degrees is blurred', async (angleDegrees) => {
  expect(await checkDegradedPhoto(shake(9, angleDegrees))).toBe('blurred');
});

test('a photo without any detail is blurred', async () => {
  expect(await checkDegradedPhoto((image) => image.linear(0, 128))).toBe('blurred');
});

test('a photo whose original is missing has no issue', async () => {
  const { context } = await createTestServices();

  expect(await checkPhotoQuality(context, { filePath: null, slotKey: 'damage' })).toBeNull();
});
