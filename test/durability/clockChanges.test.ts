import { formatInstant } from '../../src/domain/format';
import { checkPackage } from '../../src/services/packages/checkPackage';
import { restorePackage } from '../../src/services/packages/restorePackage';
import { getRentalRecord } from '../../src/services/rentals/getRentalRecord';
import { updateRental } from '../../src/services/rentals/updateRental';
import { createRentalFixture } from '../support/createRentalFixture';
import { createTestServices } from '../support/createTestServices';
import { exportPackage } from '../support/exportPackage';

const NEW_YORK_OFFSET_MINUTES = -240;

describe('after the time zone changes', () => {
  test('each photo shows the local time of its own capture', async () => {
    const { services, completeStage, getRecord } = await createRentalFixture();
    await completeStage();
    services.clock.setUtcOffsetMinutes(NEW_YORK_OFFSET_MINUTES);

    await completeStage({ stageKind: 'return' });

    const captions = (await getRecord()).photos.map(({ capturedAt, utcOffsetMinutes }) =>
      formatInstant(capturedAt, utcOffsetMinutes, 'dateTime'),
    );
    expect(captions).toEqual([expect.stringMatching(/9:00/), expect.stringMatching(/4:00/)]);
  });

  test('a set takes the offset of its first photo, not that of the rental’s creation', async () => {
    const { services, completeStage, getRecord } = await createRentalFixture();
    services.clock.setUtcOffsetMinutes(NEW_YORK_OFFSET_MINUTES);

    await completeStage();

    expect((await getRecord()).photoSets[0].utcOffsetMinutes).toBe(NEW_YORK_OFFSET_MINUTES);
  });

  test('a relaunch changes no stored date or time', async () => {
    const { services, context, rentalId, completeStage, getRecord } = await createRentalFixture();
    const fields = { vehicleLabel: 'Estate', plannedReturn: '2026-10-19' };
    await updateRental(context, { rentalId, fields });
    await completeStage();
    const expectedRecord = await getRecord();
    services.clock.setUtcOffsetMinutes(NEW_YORK_OFFSET_MINUTES);

    await services.relaunch();

    expect(await getRecord()).toEqual(expectedRecord);
  });
});

describe('when the clock is set back between pickup and return', () => {
  async function exportRentalWithEarlierReturn() {
    const { services, context, rentalId, completeStage } = await createRentalFixture();
    await completeStage({ isTimestampRequested: true });
    services.clock.setTime('2026-10-10T08:00:00.000Z');
    await completeStage({ stageKind: 'return', isTimestampRequested: true });
    const { zipPath } = await exportPackage(context, rentalId);
    return { rentalId, zipPath, otherPhone: await createTestServices() };
  }

  test('the package passes its check with both timestamps', async () => {
    const { zipPath, otherPhone } = await exportRentalWithEarlierReturn();

    const check = await checkPackage(otherPhone.context, { zipPath });

    const verifiedSet = { timestamp: { status: 'verified' } };
    expect(check).toMatchObject({ failures: [], photoSets: [verifiedSet, verifiedSet] });
  });

  test('a restored timeline keeps the order in which things happened', async () => {
    const { rentalId, zipPath, otherPhone } = await exportRentalWithEarlierReturn();

    await restorePackage(otherPhone.context, { zipPath });

    const { events } = await getRentalRecord(otherPhone.context, rentalId);
    expect(events.map(({ type }) => type).filter((type) => /^(pickup|return)/.test(type))).toEqual([
      'pickupStarted',
      'pickupFinished',
      'returnStarted',
      'returnFinished',
    ]);
  });
});
