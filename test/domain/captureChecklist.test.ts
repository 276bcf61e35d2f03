import { getChecklist } from '../../src/domain/captureChecklist';
import { createCaptureRental } from './createCaptureRental';

const getGroupShots = (scope, name) =>
  getChecklist(scope).find(({ group }) => group === name).shots;

test('groups the shots as the specification does, with the optional groups last', async () => {
  const rental = await createCaptureRental();

  const checklist = getChecklist(await rental.getScope());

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
  const rental = await createCaptureRental();

  expect(getGroupShots(await rental.getScope('return'), 'paperwork')).toMatchObject([
    { slotKey: 'paperwork_return_receipt' },
  ]);
});

test('pickup does not offer damage that was marked at return', async () => {
  const rental = await createCaptureRental();
  await rental.takePhoto({ zone: 'bonnet' });
  await rental.finishPickup();
  await rental.takePhoto({ stageKind: 'return', zone: 'roof' });

  expect(getGroupShots(await rental.getScope(), 'damage')).toMatchObject([{ zone: 'bonnet' }]);
});
