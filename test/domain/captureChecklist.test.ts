import { getChecklist } from '../../src/domain/captureChecklist';
import { createRentalFixture } from '../support/createRentalFixture';

const getGroupShots = (scope, name) =>
  getChecklist(scope).find(({ group }) => group === name).shots;

test('groups the shots as the specification does, with the optional groups last', async () => {
  const fixture = await createRentalFixture();

  const checklist = getChecklist(await fixture.getCaptureScope());

  expect(checklist.map(({ group, shots }) => [group, shots.length])).toEqual([
    ['exterior', 8],
    ['wheels', 4],
    ['glass', 4],
    ['interior', 4],
    ['odometer', 1],
    ['energy', 1],
    ['oftenMissed', 8],
    ['paperwork', 2],
  ]);
});

test('return offers the receipt as its paperwork', async () => {
  const fixture = await createRentalFixture();

  expect(getGroupShots(await fixture.getCaptureScope('return'), 'paperwork')).toMatchObject([
    { slotKey: 'paperwork_return_receipt' },
  ]);
});

test('pickup does not offer damage that was marked at return', async () => {
  const fixture = await createRentalFixture();
  await fixture.takePhoto({ zone: 'bonnet' });
  await fixture.finishStage();
  await fixture.takePhoto({ stageKind: 'return', zone: 'roof' });

  expect(getGroupShots(await fixture.getCaptureScope(), 'damage')).toMatchObject([
    { zone: 'bonnet' },
  ]);
});
