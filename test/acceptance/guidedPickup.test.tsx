import { screen } from '@testing-library/react-native';

import { findHeading, openCapture } from '../support/captureDriver';
import { createRentalFixture } from '../support/createRentalFixture';

test('check 3: 22 guided shots, Finish and Skip give a finished pickup with hashes and a timeline', async () => {
  const app = await openCapture(await createRentalFixture());

  for (let position = 1; position <= 22; position++) {
    await screen.findByText(new RegExp(`· ${position} of 22$`));
    await app.pressButton('Take photo');
  }
  await findHeading('Finish pickup?');
  await app.pressButton('Skip');
  await screen.findByLabelText('Start return photos');
  await app.pressButton('Timeline');

  expect(await screen.findByText('Pickup started')).toBeOnTheScreen();
  expect(screen.getByText('Pickup finished')).toBeOnTheScreen();
  const { stages, photos } = await app.readRecord();
  expect(stages.pickup.status).toBe('finished');
  expect(photos.map(({ sha256 }) => sha256)).toEqual(
    new Array(22).fill(expect.stringMatching(/^[0-9a-f]{64}$/)),
  );
});
