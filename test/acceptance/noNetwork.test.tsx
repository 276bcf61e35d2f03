import { Socket } from 'node:net';

import { screen } from '@testing-library/react-native';

import { createMapboxImageProvider } from '../../src/evidence/mapboxImageProvider';
import { createHttpTimestampClient } from '../../src/evidence/timestamp/httpTimestampClient';
import { createTestServices } from '../support/createTestServices';
import { waitForShare } from '../support/exportDriver';
import { renderApp } from '../support/renderApp';

afterEach(() => jest.restoreAllMocks());

function refuseRequest(): never {
  throw new Error('This test allows no network request');
}

async function photographStage(app, stageKind) {
  await app.pressButton(`Start ${stageKind} photos`);
  await app.pressButton('Take photo');
  await screen.findByText(/· 2 of 22$/);
  await app.pressButton('Close camera');
  await app.pressButton(`Finish ${stageKind}`);
  await app.pressButton('Skip');
}

test('the whole job with timestamp and map off makes no network request', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(refuseRequest);
  const connectSpy = jest.spyOn(Socket.prototype, 'connect').mockImplementation(refuseRequest);
  const app = await renderApp(
    await createTestServices({
      timestampClient: createHttpTimestampClient('https://timestamp.invalid'),
      mapImageProvider: createMapboxImageProvider('pk.test'),
    }),
  );

  await app.pressButton('New rental');
  await app.user.paste(await screen.findByLabelText('Vehicle'), 'Compact hatchback');
  await app.pressButton('Save rental');
  await photographStage(app, 'pickup');
  await photographStage(app, 'return');
  await app.pressButton('Export your evidence');
  await app.pressButton('Unlock and export');
  await app.pressButton(/^Buy /);
  await app.pressButton('Unlock');
  await waitForShare(app);

  expect(fetchSpy).not.toHaveBeenCalled();
  expect(connectSpy).not.toHaveBeenCalled();
});
