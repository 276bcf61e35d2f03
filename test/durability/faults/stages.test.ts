import { getRentalRecord } from '../../../src/services/rentals/getRentalRecord';
import { finishPhotoSet } from '../../../src/services/stages/finishPhotoSet';
import { requestTimestamp } from '../../../src/services/timestamps/requestTimestamp';
import { waitForTimestamps } from '../../../src/services/timestamps/waitForTimestamps';
import { completeStage, createRental, takePhoto } from '../../support/factories';
import { testEveryFault } from './testEveryFault';

testEveryFault('finishing a stage that has a replaced photo', {
  async arrange(services) {
    const rentalId = await createRental(services);
    await takePhoto(services, { rentalId, slotKey: 'odometer' });
    await takePhoto(services, { rentalId, slotKey: 'odometer' });
    return { rentalId, stageKind: 'pickup', isTimestampRequested: false };
  },
  act: ({ context }, input) => finishPhotoSet(context, input),
  expectedState: {
    rentals: [
      {
        stageStatuses: ['finished', 'notStarted'],
        photos: [{ slotKey: 'odometer' }],
        replacedPhotos: [],
        eventTypes: ['pickupStarted', 'pickupFinished'],
      },
    ],
  },
});

testEveryFault('timestamping a stage', {
  async arrange(services) {
    const rentalId = await createRental(services);
    const { photoSetId } = await completeStage(services, { rentalId, slotKeys: ['odometer'] });
    return { rentalId, photoSetId };
  },
  act: ({ context }, target) => requestTimestamp(context, target),
  // A token that could not be stored is shown as failed, with a Retry button.
  async resume({ context }, target) {
    const { timestamps } = await getRentalRecord(context, target.rentalId);
    if (timestamps[0].status === 'failed') {
      await requestTimestamp(context, target);
      await waitForTimestamps(context);
    }
  },
  expectedState: {
    rentals: [
      {
        timestampStatuses: ['granted'],
        eventTypes: ['pickupStarted', 'pickupFinished', 'timestamped'],
      },
    ],
  },
});
