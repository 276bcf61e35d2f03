import { getRentalRecord } from '../../../src/services/rentals/getRentalRecord';
import { requestTimestamp } from '../../../src/services/timestamps/requestTimestamp';
import { waitForTimestamps } from '../../../src/services/timestamps/waitForTimestamps';
import { createTestServices } from '../../support/createTestServices';
import { createRental, finishStage, takePhoto } from '../../support/factories';

/** A rental whose pickup is finished and whose timestamp was skipped. */
export async function createFinishedPickup(services) {
  const rentalId = await createRental(services);
  await takePhoto(services, { rentalId });
  return { rentalId, photoSetId: await finishStage(services, { rentalId }) };
}

/** One finished pickup, with a spy on the requests that reach the authority. */
export async function createTimestampFixture(conditions = {}) {
  const services = await createTestServices({ conditions });
  const target = await createFinishedPickup(services);
  const { timestampClient } = services.platform;
  const sendRequest = timestampClient.requestTimestamp;
  const requestSpy = jest.spyOn(timestampClient, 'requestTimestamp');
  const getRecord = () => getRentalRecord(services.context, target.rentalId);

  return {
    services,
    target,
    requestSpy,
    getRecord,
    getTimestamp: async () => (await getRecord()).timestamps[0],

    async requestAndWait(input = target) {
      await requestTimestamp(services.context, input);
      await waitForTimestamps(services.context);
    },

    /** Runs `action` while the next request is in flight, before the authority answers it. */
    runDuringNextRequest(action) {
      requestSpy.mockImplementationOnce(async (manifestHash) => {
        await action();
        return sendRequest(manifestHash);
      });
    },
  };
}
