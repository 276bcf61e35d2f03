import {
  describeAddendumDates,
  describeOmission,
  describePhotoOrigin,
  describePhotoSet,
  describePhotoSubject,
} from '../../src/domain/labels';
import { createRentalFixture } from '../support/createRentalFixture';

test.each([
  ['return', 0, 'Return'],
  ['pickup', 2, 'Pickup addendum 2'],
])('%s set %d is called %s', (stageKind, addendumNumber, expected) => {
  expect(describePhotoSet({ stageKind, addendumNumber })).toBe(expected);
});

test('a photo of the main set is labelled with its stage', async () => {
  const fixture = await createRentalFixture();
  const photo = await fixture.takePhoto();

  expect(describePhotoOrigin(await fixture.getRecord(), photo)).toBe('Pickup');
});

test('an addendum’s photo reads "Added" with its local date', async () => {
  const fixture = await createRentalFixture();
  await fixture.completeStage();
  fixture.services.clock.setTime('2026-10-14T23:30:00.000Z');
  fixture.services.clock.setUtcOffsetMinutes(120);
  const photo = await fixture.takePhoto();

  expect(describePhotoOrigin(await fixture.getRecord(), photo, 'en-GB')).toBe('Added 15 Oct 2026');
});

test('a damage photo is named by its mark and zone', async () => {
  const fixture = await createRentalFixture();
  const photo = await fixture.takePhoto({ zone: 'door_rear_left' });

  expect(describePhotoSubject(await fixture.getRecord(), photo)).toBe('Damage 1 · Rear left door');
});

test.each([
  ['fuel', 'Fuel level'],
  ['electric', 'Battery level'],
])('the energy photo of a %s car is named %s', (powerType, expected) => {
  const record = { rental: { powerType }, damageMarks: [] };

  expect(describePhotoSubject(record, { slotKey: 'energy_level' })).toBe(expected);
});

test.each([
  [{ omittedReason: null }, null],
  [{ omittedReason: 'excluded' }, 'Left out of the package: paperwork'],
  [
    { omittedReason: 'deleted', deletedAt: '2026-10-20T10:00:00.000Z' },
    'Deleted by the renter, 20 Oct 2026',
  ],
])('the omission %j reads %j', (fields, expected) => {
  const photo = { deletedAt: null, utcOffsetMinutes: 0, ...fields };

  expect(describeOmission(photo, 'en-GB')).toBe(expected);
});

test('an addendum is labelled with every date on which it gained a photo', async () => {
  const fixture = await createRentalFixture();
  await fixture.completeStage();
  await fixture.takePhoto({ zone: 'roof' });
  fixture.services.clock.setTime('2026-10-15T08:00:00.000Z');
  await fixture.takePhoto({ zone: 'bonnet' });

  const record = await fixture.getRecord();

  expect(describeAddendumDates(record, record.photoSets[1], 'en-GB')).toBe(
    'Added 12 Oct 2026 and 15 Oct 2026',
  );
});
