import { screen } from '@testing-library/react-native';

import { updateStageDetails } from '../../../src/services/stages/updateStageDetails';
import { completeStage } from '../../support/factories';
import { openRental } from '../../support/openRental';

async function saveReturnReading(readingText) {
  const { app } = await openRental(async (services, rentalId) => {
    await completeStage(services, { rentalId, slotKeys: ['odometer'] });
    await updateStageDetails(services.context, {
      rentalId,
      stageKind: 'pickup',
      fields: {
        odometerReading: 500,
        odometerUnit: 'km',
        energyLevelPercent: null,
        handoverMethod: null,
        note: null,
      },
    });
  });
  await app.pressButton(/^Return details/);
  await app.user.paste(await screen.findByLabelText('Odometer'), readingText);
  await app.pressButton('Save details');
  return app;
}

test('a saved reading appears on the stage card', async () => {
  await saveReturnReading('640');

  expect(await screen.findByText('640 km')).toBeOnTheScreen();
});

test('a return reading below pickup asks for confirmation', async () => {
  await saveReturnReading('499');

  expect(
    await screen.findByText(/\(499\) is lower than the pickup reading \(500\)/),
  ).toBeOnTheScreen();
});

test('a lower return reading can be saved anyway', async () => {
  const app = await saveReturnReading('499');

  await app.pressButton('Save anyway');

  expect(await screen.findByText('499 km')).toBeOnTheScreen();
});
