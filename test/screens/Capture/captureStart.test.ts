import { getCaptureStart } from '../../../src/screens/Capture/captureStart';
import { createCaptureRental } from '../../domain/createCaptureRental';

test('a damage mark target adds to that mark', async () => {
  const rental = await createCaptureRental();
  const { damageMarkId } = await rental.takePhoto({ zone: 'roof' });

  const { shot } = getCaptureStart(await rental.getScope(), { kind: 'damageMark', damageMarkId });

  expect(shot).toEqual({ slotKey: 'damage', zone: 'roof', damageMarkId });
});

test('a paperwork target starts at the first document without a photo', async () => {
  const rental = await createCaptureRental();
  await rental.takePhoto({ slotKey: 'paperwork_agreement' });

  const { shot } = getCaptureStart(await rental.getScope(), { kind: 'paperwork' });

  expect(shot.slotKey).toBe('paperwork_check_out_sheet');
});
