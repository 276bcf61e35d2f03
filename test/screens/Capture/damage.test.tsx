import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { findHeading, openCapture } from '../../support/captureDriver';
import { createRentalFixture } from '../../support/createRentalFixture';
import { openRentalDetail } from '../../support/openRental';

async function photographBonnetDamage(app) {
  await app.pressButton('Add damage shot');
  await app.pressButton('Bonnet');
  await app.pressButton('Take photo');
  await findHeading('Damage 1 · Bonnet');
}

async function createRentalWithPickupDamage() {
  const fixture = await createRentalFixture();
  await fixture.takePhoto({ zone: 'bonnet' });
  await fixture.finishStage();
  return fixture;
}

test('several photos of one damage shot share one mark', async () => {
  const app = await openCapture(await createRentalFixture());
  await photographBonnetDamage(app);

  await app.pressButton('Take photo');
  await screen.findByText('Pickup · Damage · 2 photos');

  expect((await app.readRecord()).damageMarks).toMatchObject([{ number: 1, zone: 'bonnet' }]);
});

test('Done returns to the shot that the damage interrupted', async () => {
  const fixture = await createRentalFixture();
  await fixture.takePhoto();
  const app = await openCapture(fixture);
  await photographBonnetDamage(app);

  await app.pressButton('Done');

  expect(await findHeading('Front left corner')).toBeOnTheScreen();
});

test('a damage note is saved with the photo', async () => {
  const app = await openCapture(await createRentalFixture());
  await photographBonnetDamage(app);
  await app.pressButton('Add note');

  fireEvent.changeText(await screen.findByLabelText('Note'), 'Stone chip');
  await app.pressButton('Save note');

  await screen.findByLabelText('Edit note');
  expect((await app.readRecord()).photos).toMatchObject([{ note: 'Stone chip' }]);
});

test('pickup damage can be flagged as listed on the check-out sheet', async () => {
  const app = await openCapture(await createRentalFixture());
  await photographBonnetDamage(app);
  await app.pressButton('Add note');

  await app.user.press(await screen.findByLabelText('Listed on the check-out sheet'));

  await waitFor(() => expect(screen.getByRole('switch')).toBeChecked());
  expect((await app.readRecord()).damageMarks[0].isListedOnCheckOutSheet).toBe(true);
});

test('damage marked at return has no check-out sheet switch', async () => {
  const fixture = await createRentalFixture();
  await fixture.takePhoto();
  await fixture.finishStage();
  const app = await openCapture(fixture);
  await photographBonnetDamage(app);

  await app.pressButton('Add note');

  await screen.findByLabelText('Note');
  expect(screen.queryByRole('switch')).toBeNull();
});

test('return asks for a pickup mark beside its pickup photo', async () => {
  const app = await openCapture(await createRentalWithPickupDamage());

  await app.pressButton('Skip');

  expect(await findHeading('Damage 1 · Bonnet')).toBeOnTheScreen();
  expect(screen.getByLabelText('Overlay pickup photo')).toBeOnTheScreen();
});

test('a pickup mark photographed again keeps its number, and the lap goes on', async () => {
  const app = await openCapture(await createRentalWithPickupDamage());
  await app.pressButton('Skip');
  await findHeading('Damage 1 · Bonnet');

  await app.pressButton('Take photo');

  await findHeading('Front left corner');
  const { photos, damageMarks } = await app.readRecord();
  expect(photos.map(({ damageMarkId }) => damageMarkId)).toEqual([
    damageMarks[0].id,
    damageMarks[0].id,
  ]);
});

test('damage started on the rental’s diagram returns there when done', async () => {
  const app = await openRentalDetail(await createRentalFixture());
  await app.pressButton('Bonnet');
  await app.pressButton('Add damage shot');
  await app.pressButton('Take photo');
  await findHeading('Damage 1 · Bonnet');

  await app.pressButton('Done');

  expect(await screen.findByRole('button', { name: 'Bonnet, 1 mark' })).toBeOnTheScreen();
});
