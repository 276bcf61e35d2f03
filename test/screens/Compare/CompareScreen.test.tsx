import { fireEvent, screen } from '@testing-library/react-native';

import { completeStage, takePhoto } from '../../support/factories';
import { openRental } from '../../support/openRental';

/** The front and one damage mark are photographed at both stages; the next slot only at pickup. */
async function openCompare() {
  const { app } = await openRental(async (services, rentalId) => {
    const { damageMarkId } = await takePhoto(services, { rentalId, zone: 'bonnet' });
    await completeStage(services, {
      rentalId,
      slotKeys: ['exterior_front', 'exterior_front_left'],
    });
    await takePhoto(services, { rentalId, stageKind: 'return' });
    await takePhoto(services, { rentalId, stageKind: 'return', damageMarkId });
  });
  await app.pressButton('Compare');
  await screen.findByText('Front · 1 of 23');
  return app;
}

test('a missing photo reads "Not captured"', async () => {
  const app = await openCompare();

  await app.pressButton('Next pair');

  expect(screen.getAllByText('Not captured')).toHaveLength(1);
});

test('the overview jumps to a damage pair', async () => {
  const app = await openCompare();
  await app.pressButton('All pairs');

  await app.pressButton('Damage 1 · Bonnet');

  expect(screen.getByText('Damage 1 · Bonnet · 23 of 23')).toBeOnTheScreen();
  expect(screen.queryByText('Not captured')).toBeNull();
});

test('a screen reader can move the slider', async () => {
  const app = await openCompare();
  await app.user.press(screen.getByRole('radio', { name: 'Slider' }));

  fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ now: 60 });
});

test('a rental without photos says what to do first', async () => {
  const { app } = await openRental();

  await app.pressButton('Compare');

  expect(await screen.findByText('Nothing to compare yet')).toBeOnTheScreen();
});

test('a rental without photos offers to start the pickup photos', async () => {
  const { app } = await openRental();
  await app.pressButton('Compare');

  await app.pressButton('Start pickup photos');

  expect(await screen.findByText('Pickup · Exterior · 1 of 22')).toBeOnTheScreen();
});
