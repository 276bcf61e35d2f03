import { getCaptureStart } from '../../../src/screens/Capture/captureStart';
import { createRentalFixture } from '../../support/createRentalFixture';

test('a damage mark target adds to that mark', async () => {
  const fixture = await createRentalFixture();
  const { damageMarkId } = await fixture.takePhoto({ zone: 'roof' });

  const { shot } = getCaptureStart(await fixture.getCaptureScope(), {
    kind: 'damageMark',
    damageMarkId,
  });

  expect(shot).toEqual({ slotKey: 'damage', zone: 'roof', damageMarkId });
});

test('a paperwork target starts at the first document without a photo', async () => {
  const fixture = await createRentalFixture();
  await fixture.takePhoto({ slotKey: 'paperwork_agreement' });

  const { shot } = getCaptureStart(await fixture.getCaptureScope(), { kind: 'paperwork' });

  expect(shot.slotKey).toBe('paperwork_check_out_sheet');
});
