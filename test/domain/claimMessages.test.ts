import { createClaimMessage, createPickupMessage } from '../../src/domain/claimMessages';
import { deletePhoto } from '../../src/services/photos/deletePhoto';
import { setDamageMarkListed } from '../../src/services/photos/setDamageMarkListed';
import { updatePhotoNote } from '../../src/services/photos/updatePhotoNote';
import { createRentalFixture } from '../support/createRentalFixture';
import { importPhoto, takePhoto } from '../support/factories';

const FIELDS = { plate: 'KX26 TRN', agreementNumber: 'RA-1', company: 'Harbour Cars' };

/** A timestamped pickup with a front view and damage on the bonnet. */
async function createPickupFixture(fields = FIELDS) {
  const fixture = await createRentalFixture({ fields });
  const damagePhoto = await fixture.takePhoto({ zone: 'bonnet' });
  await fixture.completeStage({ isTimestampRequested: true });
  return { ...fixture, damagePhoto };
}

describe('the claim message', () => {
  test('names the company, the zone and the rental', async () => {
    const { getRecord } = await createPickupFixture();

    expect(createClaimMessage(await getRecord(), 'bonnet')).toMatch(
      /^Hello Harbour Cars,\n\n.* the bonnet of Compact hatchback \(KX26 TRN, agreement RA-1\)\./,
    );
  });

  test('leaves no gap where an optional field is empty', async () => {
    const { getRecord } = await createPickupFixture({});

    expect(createClaimMessage(await getRecord(), 'windscreen')).not.toMatch(/null|\(\)|\n{3}/);
  });

  test('claims a timestamp only for the stage that has one', async () => {
    const { services, rentalId, getRecord } = await createPickupFixture();
    await takePhoto(services, { rentalId, stageKind: 'return' });

    const message = createClaimMessage(await getRecord(), 'bonnet');

    expect(message).toMatch(/- 2 photos from pickup on .*, independently timestamped/);
    expect(message).toMatch(/- 1 photo from return on (?!.*timestamped)/);
  });

  test('dates the photos by their own time, not by the start of their stage', async () => {
    const { services, rentalId, getRecord } = await createPickupFixture();
    await takePhoto(services, { rentalId, stageKind: 'return', slotKey: 'odometer' });
    services.clock.setTime('2026-10-19T08:00:00.000Z');
    await takePhoto(services, { rentalId, stageKind: 'return' });

    expect(createClaimMessage(await getRecord(), 'bonnet')).toMatch(/from return on .*19/);
  });

  test('does not count a deleted photo', async () => {
    const { context, rentalId, damagePhoto, getRecord } = await createPickupFixture();
    await deletePhoto(context, { rentalId, photoId: damagePhoto.id });

    expect(createClaimMessage(await getRecord(), 'bonnet')).toContain('- 1 photo from pickup');
  });

  test('states a pickup mark and its listing', async () => {
    const { context, rentalId, damagePhoto, getRecord } = await createPickupFixture();
    const { damageMarkId } = damagePhoto;
    await setDamageMarkListed(context, { rentalId, damageMarkId, isListed: true });

    expect(createClaimMessage(await getRecord(), 'bonnet')).toContain(
      'I marked damage there at pickup (damage 1 in the PDF). It is listed on the check-out sheet.',
    );
  });

  test('never dates an addendum to pickup', async () => {
    const { services, rentalId, getRecord } = await createPickupFixture();
    await takePhoto(services, { rentalId, zone: 'roof' });

    const message = createClaimMessage(await getRecord(), 'roof');

    expect(message).toContain('- 1 photo added later');
    expect(message).not.toContain('pickup');
  });

  test('says when a photo was imported', async () => {
    const { services, rentalId, getRecord } = await createPickupFixture();
    await importPhoto(services, { rentalId, stageKind: 'return' });

    expect(createClaimMessage(await getRecord(), 'bonnet')).toContain('1 photo labelled Imported');
  });

  test('does not judge whether damage is new', async () => {
    const { getRecord } = await createPickupFixture();

    expect(createClaimMessage(await getRecord(), 'bonnet')).not.toMatch(
      /\b(new|already|existing|caused|fault|proves?)\b/i,
    );
  });
});

test('the pickup message lists only the marks of pickup, with their notes', async () => {
  const { services, context, rentalId, damagePhoto, getRecord } = await createPickupFixture();
  await updatePhotoNote(context, { rentalId, photoId: damagePhoto.id, note: 'Stone chip' });
  await takePhoto(services, { rentalId, stageKind: 'return', zone: 'roof' });

  expect(createPickupMessage(await getRecord())).toContain(
    'I photographed this damage:\n\n1. Bonnet: Stone chip\n\nPlease',
  );
});
