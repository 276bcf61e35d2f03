import { getRentalRecord } from '../../src/services/rentals/getRentalRecord';
import { skipSlot } from '../../src/services/stages/skipSlot';
import { createTestServices } from '../support/createTestServices';
import { createRental, finishStage, takePhoto } from '../support/factories';

/** A new rental, with functions that change it through the real services. */
export async function createCaptureRental(fields?) {
  const services = await createTestServices();
  const rentalId = await createRental(services, fields);
  return {
    services,
    rentalId,
    takePhoto: (options = {}) => takePhoto(services, { rentalId, ...options }),
    finishPickup: () => finishStage(services, { rentalId }),
    async skipSlots(slotKeys, stageKind = 'pickup') {
      for (const slotKey of slotKeys) {
        await skipSlot(services.context, { rentalId, stageKind, slotKey });
      }
    },
    getScope: async (stageKind = 'pickup', skippedMarkIds = []) => ({
      record: await getRentalRecord(services.context, rentalId),
      stageKind,
      skippedMarkIds,
    }),
  };
}
