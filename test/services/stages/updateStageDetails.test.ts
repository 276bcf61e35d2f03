import { updateStageDetails } from '../../../src/services/stages/updateStageDetails';
import { createRentalFixture } from '../../support/createRentalFixture';

async function updateAndReadRecord({ context, rentalId, getRecord }, stageKind, fields) {
  await updateStageDetails(context, { rentalId, stageKind, fields });
  return getRecord();
}

test('the form’s values are parsed and stored, the unit on the rental', async () => {
  const fixture = await createRentalFixture();

  const { stages, rental } = await updateAndReadRecord(fixture, 'return', {
    odometerReading: '18,204',
    odometerUnit: 'miles',
    energyLevelPercent: '75',
    handoverMethod: 'keyDrop',
    note: ' Left in bay 4 ',
  });

  expect(rental.odometerUnit).toBe('miles');
  expect(stages.return).toMatchObject({
    odometerReading: 18204,
    energyLevelPercent: 75,
    handoverMethod: 'keyDrop',
    note: 'Left in bay 4',
  });
});

test('an omitted field keeps its value', async () => {
  const fixture = await createRentalFixture();
  await updateAndReadRecord(fixture, 'return', { odometerReading: '10', handoverMethod: 'staff' });

  const { stages } = await updateAndReadRecord(fixture, 'return', { note: 'Clean' });

  expect(stages.return).toMatchObject({ odometerReading: 10, handoverMethod: 'staff' });
});

test('pickup has no handover method', async () => {
  const fixture = await createRentalFixture();

  const { stages } = await updateAndReadRecord(fixture, 'pickup', { handoverMethod: 'staff' });

  expect(stages.pickup.handoverMethod).toBeNull();
});

test('a finished stage takes a note and keeps its hash', async () => {
  const fixture = await createRentalFixture();
  await fixture.completeStage();
  const stageBefore = (await fixture.getRecord()).stages.pickup;

  const { stages } = await updateAndReadRecord(fixture, 'pickup', { note: 'Raining' });

  expect(stages.pickup).toEqual({ ...stageBefore, note: 'Raining' });
});

test('a note of 2,001 characters is refused', async () => {
  const fixture = await createRentalFixture();

  await expect(
    updateAndReadRecord(fixture, 'pickup', { note: 'a'.repeat(2001) }),
  ).rejects.toMatchObject({
    code: 'invalidInput',
  });
});
