import { getDamageMarkDetails } from '../../src/domain/damageMarks';
import { createRentalFixture } from '../support/createRentalFixture';

test('a mark is labelled by the set that first recorded it', async () => {
  const fixture = await createRentalFixture();
  await fixture.takePhoto({ zone: 'bonnet' });
  await fixture.finishStage();
  await fixture.takePhoto({ zone: 'roof' });
  await fixture.takePhoto({ stageKind: 'return', zone: 'boot_lid' });

  expect(getDamageMarkDetails(await fixture.getRecord(), 'en-GB')).toMatchObject([
    { origin: 'pickup', originLabel: 'Marked at pickup' },
    { origin: 'addendum', originLabel: 'Added 12 Oct 2026' },
    { origin: 'return', originLabel: 'Marked at return' },
  ]);
});

test('a pickup mark keeps its label, and its photos are grouped by set', async () => {
  const fixture = await createRentalFixture();
  const pickupPhoto = await fixture.takePhoto({ zone: 'bonnet' });
  const { damageMarkId } = pickupPhoto;
  await fixture.finishStage();
  const addedPhoto = await fixture.takePhoto({ damageMarkId });
  const returnPhoto = await fixture.takePhoto({ stageKind: 'return', damageMarkId });

  expect(getDamageMarkDetails(await fixture.getRecord())).toMatchObject([
    {
      originLabel: 'Marked at pickup',
      photos: { pickup: [pickupPhoto], addendum: [addedPhoto], return: [returnPhoto] },
    },
  ]);
});
