import { skipSlot } from '../../../src/services/stages/skipSlot';
import { createRentalFixture } from '../../support/createRentalFixture';

function skipRentalSlot({ context, rentalId }, slotKey, stageKind = 'pickup') {
  return skipSlot(context, { rentalId, stageKind, slotKey });
}

async function getPickupSet(fixture) {
  return (await fixture.getRecord()).photoSets[0];
}

test('a slot skipped twice is recorded once, and capture resumes after it', async () => {
  const fixture = await createRentalFixture();

  await Promise.all([skipRentalSlot(fixture, 'odometer'), skipRentalSlot(fixture, 'odometer')]);

  expect(await getPickupSet(fixture)).toMatchObject({
    skippedSlotKeys: ['odometer'],
    lastSlotKey: 'odometer',
  });
});

test('a skip does not start the stage', async () => {
  const fixture = await createRentalFixture();

  await skipRentalSlot(fixture, 'odometer');

  expect((await fixture.getRecord()).stages.pickup.status).toBe('notStarted');
});

test('a skipped slot that is then photographed is no longer skipped', async () => {
  const fixture = await createRentalFixture();
  await skipRentalSlot(fixture, 'odometer');

  await fixture.takePhoto({ slotKey: 'odometer' });

  expect((await getPickupSet(fixture)).skippedSlotKeys).toEqual([]);
});

test('a slot that has a photo does not become skipped', async () => {
  const fixture = await createRentalFixture();
  await fixture.takePhoto({ slotKey: 'odometer' });

  await skipRentalSlot(fixture, 'odometer');

  expect((await getPickupSet(fixture)).skippedSlotKeys).toEqual([]);
});

test('a skip on a finished stage changes nothing', async () => {
  const fixture = await createRentalFixture();
  await fixture.completeStage();
  const recordBefore = await fixture.getRecord();

  await skipRentalSlot(fixture, 'odometer');

  expect(await fixture.getRecord()).toEqual(recordBefore);
});

test('a return slot cannot be skipped before pickup is finished', async () => {
  const fixture = await createRentalFixture();

  await expect(skipRentalSlot(fixture, 'odometer', 'return')).rejects.toMatchObject({
    code: 'returnBlocked',
  });
});
