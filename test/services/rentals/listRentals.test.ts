import { deletePhoto } from '../../../src/services/photos/deletePhoto';
import { listRentals } from '../../../src/services/rentals/listRentals';
import { createRentalFixture } from '../../support/createRentalFixture';
import { createRental } from '../../support/factories';

async function getFirstSummary({ context }) {
  return (await listRentals(context))[0];
}

test('a new rental has no shots, no cover and no unfinished addendum', async () => {
  const fixture = await createRentalFixture();
  const emptyStage = {
    status: 'notStarted',
    startedAt: null,
    finishedAt: null,
    utcOffsetMinutes: null,
    guidedShotCount: 0,
  };

  expect(await getFirstSummary(fixture)).toEqual({
    rental: (await fixture.getRecord()).rental,
    stages: { pickup: emptyStage, return: emptyStage },
    hasUnfinishedAddendum: false,
    coverPhoto: null,
  });
});

test('limit returns the newest rentals, newest first', async () => {
  const { services, context } = await createRentalFixture();
  await createRental(services, { vehicleLabel: 'Second' });
  await createRental(services, { vehicleLabel: 'Third' });

  const summaries = await listRentals(context, { limit: 2 });

  expect(summaries.map(({ rental }) => rental.vehicleLabel)).toEqual(['Third', 'Second']);
});

test('each rental shows only its own photos', async () => {
  const fixture = await createRentalFixture();
  await fixture.takePhoto();
  await createRental(fixture.services);

  const summaries = await listRentals(fixture.context);

  expect(summaries).toMatchObject([
    { stages: { pickup: { guidedShotCount: 0 } }, coverPhoto: null },
    { stages: { pickup: { guidedShotCount: 1 }, return: { guidedShotCount: 0 } } },
  ]);
});

test('the shot count omits replaced, deleted, optional, damage and addendum photos', async () => {
  const fixture = await createRentalFixture();
  const { photos } = await fixture.completeStage({ slotKeys: ['odometer', 'glass_rear'] });
  await deletePhoto(fixture.context, { rentalId: fixture.rentalId, photoId: photos[0].id });
  await fixture.takePhoto({ slotKey: 'exterior_left' });
  for (const shot of [{}, {}, { slotKey: 'extra_roof' }, { zone: 'roof' }]) {
    await fixture.takePhoto({ stageKind: 'return', ...shot });
  }

  const { stages } = await getFirstSummary(fixture);

  expect([stages.pickup.guidedShotCount, stages.return.guidedShotCount]).toEqual([1, 1]);
});

test('an open addendum is flagged', async () => {
  const fixture = await createRentalFixture();
  await fixture.completeStage();
  await fixture.takePhoto();

  expect((await getFirstSummary(fixture)).hasUnfinishedAddendum).toBe(true);
});

test('the cover is the front left view, with its source', async () => {
  const fixture = await createRentalFixture();
  await fixture.takePhoto({ slotKey: 'exterior_front' });
  const { id } = await fixture.importPhoto({ slotKey: 'exterior_front_left' });

  expect((await getFirstSummary(fixture)).coverPhoto).toEqual({ id, source: 'imported' });
});

test('without that view, the cover is the first photo that is not paperwork', async () => {
  const fixture = await createRentalFixture();
  await fixture.takePhoto({ slotKey: 'paperwork_agreement' });
  const { id } = await fixture.takePhoto({ slotKey: 'odometer' });
  await fixture.takePhoto({ slotKey: 'glass_rear' });

  expect((await getFirstSummary(fixture)).coverPhoto.id).toBe(id);
});
