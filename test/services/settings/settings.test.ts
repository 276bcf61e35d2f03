import { getSettings } from '../../../src/services/settings/getSettings';
import { updateSettings } from '../../../src/services/settings/updateSettings';
import { createTestServices } from '../../support/createTestServices';

test('location and timestamps start on, and the map starts off', async () => {
  const { context } = await createTestServices();

  expect(await getSettings(context)).toEqual({
    isLocationEnabled: true,
    isTimestampDefault: true,
    isMapEnabled: false,
  });
});

test('concurrent changes to different settings both survive a relaunch', async () => {
  const services = await createTestServices();

  await Promise.all([
    updateSettings(services.context, { isMapEnabled: true }),
    updateSettings(services.context, { isLocationEnabled: false }),
  ]);

  expect(await getSettings(await services.relaunch())).toEqual({
    isLocationEnabled: false,
    isTimestampDefault: true,
    isMapEnabled: true,
  });
});
