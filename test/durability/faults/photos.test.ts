import { importPhoto as importPhotoService } from '../../../src/services/photos/importPhoto';
import { undoReplacement } from '../../../src/services/photos/undoReplacement';
import { completeStage, createRental, importPhoto, takePhoto } from '../../support/factories';
import { arrangeShot, prepareCameraFile, saveShot } from './shots';
import { testEveryFault } from './testEveryFault';

/** The first commit of a save writes its pending record. */
const PENDING_RECORD = { commitStepId: 'COMMIT #1', handoverStepId: 'COMMIT #1' };

testEveryFault('saving the first photo', {
  ...PENDING_RECORD,
  arrange: async (services) => arrangeShot(await createRental(services)),
  prepare: prepareCameraFile,
  act: saveShot,
  expectedState: {
    rentals: [{ photos: [{ source: 'camera' }], eventTypes: ['pickupStarted'] }],
  },
});

testEveryFault('saving a damage shot after Finish, with one retry', {
  ...PENDING_RECORD,
  async arrange(services) {
    const rentalId = await createRental(services);
    await completeStage(services, { rentalId, slotKeys: ['odometer'] });
    return arrangeShot(rentalId, { slotKey: 'damage', zone: 'bonnet' });
  },
  prepare: prepareCameraFile,
  isRetried: true,
  act: (services, shot) => saveShot(services, shot).catch(() => saveShot(services, shot)),
  expectedState: {
    rentals: [
      {
        photos: [{ photoSet: 'pickup' }, { photoSet: 'pickup-addendum-1' }],
        markedZones: ['bonnet'],
      },
    ],
  },
});

testEveryFault('retaking a photo', {
  ...PENDING_RECORD,
  async arrange(services) {
    const rentalId = await createRental(services);
    await takePhoto(services, { rentalId, slotKey: 'odometer' });
    return arrangeShot(rentalId, { slotKey: 'odometer' });
  },
  prepare: prepareCameraFile,
  act: saveShot,
  expectedState: {
    rentals: [{ photos: [{ slotKey: 'odometer' }], replacedPhotos: [{ slotKey: 'odometer' }] }],
  },
});

testEveryFault('importing a photo', {
  ...PENDING_RECORD,
  arrange: async (services) => arrangeShot(await createRental(services)),
  act({ context, filePicker }, { sourcePath, destination }) {
    filePicker.queueFile(sourcePath);
    return importPhotoService(context, destination);
  },
  expectedState: {
    rentals: [{ photos: [{ source: 'imported' }], eventTypes: ['pickupStarted', 'imported'] }],
  },
});

testEveryFault('undoing a retake', {
  async arrange(services) {
    const rentalId = await createRental(services);
    const photo = await takePhoto(services, { rentalId });
    await importPhoto(services, { rentalId });
    return { rentalId, photoId: photo.id };
  },
  act: ({ context }, reference) => undoReplacement(context, reference),
  expectedState: {
    rentals: [{ photos: [{ source: 'camera' }], replacedPhotos: [{ source: 'imported' }] }],
  },
});
