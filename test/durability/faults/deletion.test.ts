import { deletePhoto } from '../../../src/services/photos/deletePhoto';
import { deleteRental } from '../../../src/services/rentals/deleteRental';
import { completeStage, createRental } from '../../support/factories';
import { arrangeExportedRental } from './exportedRental';
import { testEveryFault } from './testEveryFault';

testEveryFault('deleting a photo of an open set', {
  arrange: arrangeExportedRental,
  act: ({ context }, { rentalId, openPhoto }) =>
    deletePhoto(context, { rentalId, photoId: openPhoto.id }),
  expectedState: {
    rentals: [
      { photos: [{ slotKey: 'odometer' }], markedZones: [], exports: [{ isCached: false }] },
    ],
  },
});

testEveryFault('deleting a photo of a finished set', {
  arrange: arrangeExportedRental,
  act: ({ context }, { rentalId, finishedPhoto }) =>
    deletePhoto(context, { rentalId, photoId: finishedPhoto.id }),
  expectedState: {
    rentals: [{ photos: [{ omittedReason: 'deleted' }, { omittedReason: null }] }],
  },
});

testEveryFault('deleting a rental', {
  async arrange(services) {
    const rentalId = await createRental(services, { vehicleLabel: 'Van' });
    await completeStage(services, { rentalId, slotKeys: ['odometer'] });
    return arrangeExportedRental(services);
  },
  act: ({ context }, { rentalId }) => deleteRental(context, { rentalId }),
  expectedState: {
    packCredits: 0,
    rentals: [{ vehicleLabel: 'Van', photos: [{ omittedReason: null }] }],
  },
});
