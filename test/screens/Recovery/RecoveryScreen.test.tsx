import { screen } from '@testing-library/react-native';

import { createTestServices } from '../../support/createTestServices';
import { renderApp } from '../../support/renderApp';

test('a database that fails to open gives a clear screen, and can be tried again', async () => {
  const services = await createTestServices();
  const openDatabase = jest
    .fn(services.platform.openDatabase)
    .mockRejectedValueOnce(new Error('disk I/O error'));
  const app = await renderApp(services, { overrides: { openDatabase } });
  await screen.findByText(/Your photos have not been touched/);

  await app.pressButton('Try again');

  expect(await screen.findByText('Add your first rental')).toBeOnTheScreen();
});

test('a database from a newer version asks for an update', async () => {
  const services = await createTestServices();
  await services.close();
  const connection = await services.platform.openDatabase();
  await connection.execute('PRAGMA user_version = 999');
  await connection.close();

  await renderApp(services);

  expect(await screen.findByText(/saved by a newer version/)).toBeOnTheScreen();
});

test('a render error shows the recovery screen', async () => {
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const DatePickerView = () => {
    throw new Error('DatePickerView failed to render');
  };
  const app = await renderApp(undefined, { overrides: { DatePickerView } });
  await app.pressButton('New rental');

  await app.pressButton(/^Planned return/);

  expect(await screen.findByText('That screen stopped working')).toBeOnTheScreen();
});
