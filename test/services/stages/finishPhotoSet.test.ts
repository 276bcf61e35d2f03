import { savePhoto } from '../../../src/services/photos/savePhoto';
import { finishPhotoSet } from '../../../src/services/stages/finishPhotoSet';
import { computeSha256 } from '../../support/computeSha256';
import { createRentalFixture } from '../../support/createRentalFixture';

function computeExpectedHash(...sortedPhotos) {
  const lines = sortedPhotos.map((photo) => `${photo.slotKey}|${photo.sha256}|${photo.capturedAt}`);
  return computeSha256(lines.join('\n'));
}

function finishPickup({ context, rentalId }, isTimestampRequested = false) {
  return finishPhotoSet(context, { rentalId, stageKind: 'pickup', isTimestampRequested });
}

test('the stage is finished with the hash of its sorted manifest lines', async () => {
  const fixture = await createRentalFixture();
  const odometer = await fixture.takePhoto({ slotKey: 'odometer' });
  const damage = await fixture.takePhoto({ zone: 'bonnet' });

  await finishPickup(fixture);

  expect((await fixture.getRecord()).stages.pickup).toMatchObject({
    status: 'finished',
    finishedAt: fixture.services.clock.now().toISOString(),
    manifestHash: computeExpectedHash(damage, odometer),
  });
});

test('the timeline lists both stages in order, also if the clock was set back', async () => {
  const fixture = await createRentalFixture();
  await fixture.completeStage();
  fixture.services.clock.setTime('2020-01-01T00:00:00.000Z');

  await fixture.completeStage({ stageKind: 'return' });

  expect(await fixture.getEventTypes()).toEqual([
    'pickupStarted',
    'pickupFinished',
    'returnStarted',
    'returnFinished',
  ]);
});

test.each([
  [true, 'pending'],
  [false, 'skipped'],
])('isTimestampRequested %s stores a %s timestamp', async (isTimestampRequested, status) => {
  const fixture = await createRentalFixture();
  await fixture.takePhoto();

  const { photoSetId } = await finishPickup(fixture, isTimestampRequested);

  expect((await fixture.getRecord()).timestamps).toMatchObject([{ photoSetId, status }]);
});

test('a replaced photo is not in the hash', async () => {
  const fixture = await createRentalFixture();
  await fixture.takePhoto();
  const retake = await fixture.takePhoto();

  await finishPickup(fixture);

  expect((await fixture.getRecord()).stages.pickup.manifestHash).toBe(computeExpectedHash(retake));
});

test('a replaced photo loses its row and its files', async () => {
  const fixture = await createRentalFixture();
  const replacedPhoto = await fixture.takePhoto();
  await fixture.takePhoto();

  await finishPickup(fixture);

  expect((await fixture.getRecord()).replacedPhotos).toEqual([]);
  expect((await fixture.listEvidenceFiles()).join()).not.toContain(replacedPhoto.id);
});

test('a save that is still running is included', async () => {
  const fixture = await createRentalFixture();
  const shot = await fixture.createShot();

  const [photo] = await Promise.all([savePhoto(fixture.context, shot), finishPickup(fixture)]);

  expect((await fixture.getRecord()).stages.pickup.manifestHash).toBe(computeExpectedHash(photo));
});

test('a doubled call finishes once', async () => {
  const fixture = await createRentalFixture();
  await fixture.takePhoto();

  const [first, second] = await Promise.all([finishPickup(fixture), finishPickup(fixture)]);

  expect(second).toEqual(first);
  expect(await fixture.getEventTypes()).toEqual(['pickupStarted', 'pickupFinished']);
});

test('a stage without photos cannot be finished', async () => {
  const fixture = await createRentalFixture();

  await expect(finishPickup(fixture)).rejects.toMatchObject({ code: 'photoSetEmpty' });
});

test('an addendum gets its own hash and leaves its stage unchanged', async () => {
  const fixture = await createRentalFixture();
  await fixture.completeStage();
  const stageBefore = (await fixture.getRecord()).stages.pickup;
  const addedPhoto = await fixture.takePhoto();

  await fixture.finishStage();

  const { stages, photoSets } = await fixture.getRecord();
  expect(photoSets[1].manifestHash).toBe(computeExpectedHash(addedPhoto));
  expect(stages.pickup).toEqual(stageBefore);
});
