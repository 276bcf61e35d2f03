import { fireEvent, screen } from '@testing-library/react-native';

import { getRentalRecord } from '../../../src/services/rentals/getRentalRecord';
import { openRental } from '../../support/openRental';
import { renderApp } from '../../support/renderApp';

async function openFilledForm(vehicleLabel) {
  const app = await renderApp();
  await app.pressButton('New rental');
  await app.user.paste(await screen.findByLabelText('Vehicle'), vehicleLabel);
  return app;
}

test('a blank vehicle label is refused beside its field', async () => {
  const app = await openFilledForm('   ');

  await app.pressButton('Save rental');

  expect(await screen.findByText('Enter a name for the car.')).toBeOnTheScreen();
});

test('a label of 61 characters is refused while typing', async () => {
  await openFilledForm('x'.repeat(61));

  expect(await screen.findByText('Use at most 60 characters.')).toBeOnTheScreen();
});

test('leaving with typed text asks first', async () => {
  const app = await openFilledForm('Van');

  await app.pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a failed save shows the cause and keeps the text', async () => {
  const app = await openFilledForm('Van');
  app.conditions.update({ database: 'failing' });

  await app.pressButton('Save rental');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByLabelText('Vehicle')).toHaveDisplayValue('Van');
});

test('typed text survives unfolding the display', async () => {
  const app = await openFilledForm('Van');
  await app.user.paste(screen.getByLabelText('Rental company'), 'Atlantic');

  await app.setDisplay('fold');

  expect(screen.getByLabelText('Rental company')).toHaveDisplayValue('Atlantic');
});

test('editing stores the planned return as a calendar date', async () => {
  const { app, rentalId } = await openRental();
  await app.pressButton('More options');
  await app.pressButton('Edit rental');

  await app.pressButton(/^Planned return/);
  fireEvent.changeText(await screen.findByLabelText('Date picker'), '2026-10-20');
  await app.pressButton('Set date');
  await app.pressButton('Save rental');

  await screen.findByRole('button', { name: 'Start pickup photos' });
  expect((await app.read(getRentalRecord, rentalId)).rental.plannedReturn).toBe('2026-10-20');
});

test('a failed edit keeps the form and its text, although the rental cannot be reloaded', async () => {
  const { app } = await openRental();
  await app.pressButton('More options');
  await app.pressButton('Edit rental');
  await app.user.paste(await screen.findByLabelText('Rental company'), 'Atlantic');
  app.conditions.update({ database: 'failing' });

  await app.pressButton('Save rental');
  await screen.findByRole('alert');
  await app.setDisplay('landscape');

  expect(screen.getByLabelText('Rental company')).toHaveDisplayValue('Atlantic');
});
