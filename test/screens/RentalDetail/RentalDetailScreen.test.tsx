import { screen } from '@testing-library/react-native';

import { exportPackage } from '../../support/exportPackage';
import { completeStage, takePhoto } from '../../support/factories';
import { openRental } from '../../support/openRental';

function completeStages(...stageKinds) {
  return async (services, rentalId) => {
    for (const stageKind of stageKinds) {
      await completeStage(services, { rentalId, stageKind, slotKeys: ['exterior_front'] });
    }
  };
}

test('the Finish sheet counts the shots that will be "Not captured"', async () => {
  const { app } = await openRental((services, rentalId) => takePhoto(services, { rentalId }));

  await app.pressButton('Finish pickup');

  expect(await screen.findByText('21 shots will be listed as “Not captured”')).toBeOnTheScreen();
});

test('finishing a pickup with damage offers a message for the company', async () => {
  const { app } = await openRental((services, rentalId) =>
    takePhoto(services, { rentalId, zone: 'bonnet' }),
  );
  await app.pressButton('Finish pickup');

  await app.pressButton('Skip');

  expect(await screen.findByDisplayValue(/bonnet/i)).toBeOnTheScreen();
});

test('a skipped timestamp can be requested later', async () => {
  const { app } = await openRental(completeStages('pickup'));

  await app.pressButton('Request');

  expect(await screen.findByText('Timestamped')).toBeOnTheScreen();
});

test('an unfinished addendum is the next step', async () => {
  await openRental(async (services, rentalId) => {
    await completeStages('pickup')(services, rentalId);
    await takePhoto(services, { rentalId, zone: 'roof' });
  });

  expect(await screen.findByRole('button', { name: 'Finish added photos' })).toBeOnTheScreen();
});

test('a return in progress comes before an unfinished pickup addendum', async () => {
  await openRental(async (services, rentalId) => {
    await completeStages('pickup')(services, rentalId);
    await takePhoto(services, { rentalId, zone: 'roof' });
    await takePhoto(services, { rentalId, stageKind: 'return' });
  });

  expect(await screen.findByRole('button', { name: 'Continue return photos' })).toBeOnTheScreen();
});

test('photos taken since the last full export are called the only copy', async () => {
  await openRental(async (services, rentalId) => {
    await completeStages('pickup')(services, rentalId);
    await exportPackage(services.context, rentalId);
    await completeStages('return')(services, rentalId);
  });

  expect(await screen.findByText(/holds the only copy of 1 photo added since/)).toBeOnTheScreen();
});

test('a finished rental that was never exported says that the phone holds the only copy', async () => {
  await openRental(completeStages('pickup', 'return'));

  expect(await screen.findByText(/holds the only copy/)).toBeOnTheScreen();
});

test('a wide display shows the stages, the map and the export options together', async () => {
  const { app } = await openRental(completeStages('pickup'));

  await app.setDisplay('tablet');

  expect(await screen.findByRole('heading', { name: 'Inspections' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Damage map' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^Full package/ })).toBeOnTheScreen();
});
