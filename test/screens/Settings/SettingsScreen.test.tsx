import { screen } from '@testing-library/react-native';

import { dependencies } from '../../../package.json';
import licences from '../../../src/screens/Licences/licences.json';
import { renderApp } from '../../support/renderApp';

test('a changed setting persists across a relaunch', async () => {
  const app = await renderApp();
  await app.pressButton('Settings');
  await app.user.press(await screen.findByRole('switch', { name: 'Record location' }));
  await screen.findByRole('switch', { name: 'Record location', checked: false });

  await app.relaunch();
  await app.pressButton('Settings');

  expect(await screen.findByRole('switch', { name: 'Record location' })).not.toBeChecked();
});

test('map loading is off by default', async () => {
  const app = await renderApp();

  await app.pressButton('Settings');

  expect(await screen.findByRole('switch', { name: /map/ })).not.toBeChecked();
});

test('a build without a Mapbox token has no map setting', async () => {
  const app = await renderApp(undefined, { overrides: { mapImageProvider: null } });

  await app.pressButton('Settings');

  await screen.findByRole('switch', { name: 'Record location' });
  expect(screen.queryByRole('switch', { name: /map/ })).toBeNull();
});

test('the privacy explanation names the timestamp authority', async () => {
  const app = await renderApp();
  await app.pressButton('Settings');

  await app.pressButton(/^Privacy/);

  const { authority } = app.platform.timestampClient;
  expect(await screen.findByText(authority, { exact: false })).toBeOnTheScreen();
});

test('the licence list covers every dependency', () => {
  expect(licences.map(({ name }) => name)).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});
