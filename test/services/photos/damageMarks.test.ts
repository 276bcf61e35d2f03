import { deletePhoto } from '../../../src/services/photos/deletePhoto';
import { setDamageMarkListed } from '../../../src/services/photos/setDamageMarkListed';
import { createRentalFixture } from '../../support/createRentalFixture';
import { createRental } from '../../support/factories';

function deleteRentalPhoto({ context, rentalId }, photo) {
  return deletePhoto(context, { rentalId, photoId: photo.id });
}

function setMarkListed({ context, rentalId }, { damageMarkId }) {
  return setDamageMarkListed(context, { rentalId, damageMarkId, isListed: true });
}

async function getMarks(fixture) {
  return (await fixture.getRecord()).damageMarks;
}

test('marks are numbered across both stages, also within one zone', async () => {
  const fixture = await createRentalFixture();
  await fixture.takePhoto({ zone: 'bonnet' });
  await fixture.takePhoto({ zone: 'bonnet' });
  await fixture.finishStage();

  await fixture.takePhoto({ stageKind: 'return', zone: 'roof' });

  expect(await getMarks(fixture)).toMatchObject([
    { number: 1, zone: 'bonnet' },
    { number: 2, zone: 'bonnet' },
    { number: 3, zone: 'roof' },
  ]);
});

test('a pickup mark photographed again at return keeps its number, zone and set', async () => {
  const fixture = await createRentalFixture();
  const { damageMarkId, photoSetId } = await fixture.takePhoto({ zone: 'bonnet' });
  await fixture.finishStage();

  const returnPhoto = await fixture.takePhoto({ stageKind: 'return', damageMarkId });

  expect(returnPhoto).toMatchObject({ damageMarkId, zone: 'bonnet' });
  expect(await getMarks(fixture)).toMatchObject([{ number: 1, photoSetId }]);
});

test('a mark of another rental is refused', async () => {
  const fixture = await createRentalFixture();
  const { damageMarkId } = await fixture.takePhoto({ zone: 'bonnet' });
  const rentalId = await createRental(fixture.services);

  await expect(fixture.takePhoto({ rentalId, damageMarkId })).rejects.toMatchObject({
    code: 'damageMarkNotFound',
  });
});

test('an emptied mark of an open set disappears, and the others keep their numbers', async () => {
  const fixture = await createRentalFixture();
  const photo = await fixture.takePhoto({ zone: 'bonnet' });
  await fixture.takePhoto({ zone: 'roof' });

  await deleteRentalPhoto(fixture, photo);

  expect(await getMarks(fixture)).toMatchObject([{ number: 2, zone: 'roof' }]);
});

test('an emptied mark of a finished set remains', async () => {
  const fixture = await createRentalFixture();
  const photo = await fixture.takePhoto({ zone: 'bonnet' });
  await fixture.finishStage();

  await deleteRentalPhoto(fixture, photo);

  expect(await getMarks(fixture)).toMatchObject([{ number: 1 }]);
});

test('a mark whose addendum disappears moves to the set that still shows it', async () => {
  const fixture = await createRentalFixture();
  await fixture.completeStage();
  const addedPhoto = await fixture.takePhoto({ zone: 'bonnet' });
  const { damageMarkId } = addedPhoto;
  const { photoSetId } = await fixture.takePhoto({ stageKind: 'return', damageMarkId });

  await deleteRentalPhoto(fixture, addedPhoto);

  expect(await getMarks(fixture)).toMatchObject([{ id: damageMarkId, photoSetId }]);
});

test('a pickup mark can be listed on the check-out sheet', async () => {
  const fixture = await createRentalFixture();

  await setMarkListed(fixture, await fixture.takePhoto({ zone: 'bonnet' }));

  expect(await getMarks(fixture)).toMatchObject([{ isListedOnCheckOutSheet: true }]);
});

test('a return mark cannot be listed on the check-out sheet', async () => {
  const fixture = await createRentalFixture();
  await fixture.completeStage();
  const photo = await fixture.takePhoto({ stageKind: 'return', zone: 'bonnet' });

  await expect(setMarkListed(fixture, photo)).rejects.toMatchObject({
    code: 'damageMarkNotFromPickup',
  });
});
