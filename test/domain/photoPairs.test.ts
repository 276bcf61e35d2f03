import { getSlotPairs } from '../../src/domain/photoPairs';
import { createRentalFixture } from '../support/createRentalFixture';

async function findPair(fixture, slotKey) {
  return getSlotPairs(await fixture.getRecord()).find((pair) => pair.slotKey === slotKey);
}

test('a rental without photos has 22 empty pairs', async () => {
  const fixture = await createRentalFixture();

  const pairs = getSlotPairs(await fixture.getRecord());

  expect(pairs.map((pair) => pair.pickup ?? pair.return)).toEqual(Array(22).fill(undefined));
});

test('the pickup and return photos of a slot are paired', async () => {
  const fixture = await createRentalFixture();
  const { photos } = await fixture.completeStage({ slotKeys: ['odometer'] });
  const returnPhoto = await fixture.takePhoto({ stageKind: 'return', slotKey: 'odometer' });

  expect(await findPair(fixture, 'odometer')).toMatchObject({
    pickup: photos[0],
    return: returnPhoto,
  });
});

test('an addendum’s photo never stands in for a missing pickup photo', async () => {
  const fixture = await createRentalFixture();
  await fixture.completeStage();
  await fixture.takePhoto({ slotKey: 'odometer' });

  expect((await findPair(fixture, 'odometer')).pickup).toBeUndefined();
});

test('only optional slots with a photo follow the guided ones', async () => {
  const fixture = await createRentalFixture();
  await fixture.completeStage({ slotKeys: ['extra_keys', 'paperwork_agreement'] });

  expect(getSlotPairs(await fixture.getRecord()).slice(22)).toMatchObject([
    { slotKey: 'extra_keys' },
  ]);
});
