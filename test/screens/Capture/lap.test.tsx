import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { GUIDED_SLOT_KEYS } from '../../../src/domain/slots';
import {
  createRentalAtLastShot,
  findHeading,
  openCapture,
  waitForShutter,
} from '../../support/captureDriver';
import { createRentalFixture } from '../../support/createRentalFixture';
import { openRentalDetail } from '../../support/openRental';

test('one tap saves the shot and moves to the next', async () => {
  const app = await openCapture(await createRentalFixture());

  await app.pressButton('Take photo');

  expect(await screen.findByText('Pickup · Exterior · 2 of 22')).toBeOnTheScreen();
  expect((await app.readRecord()).photos).toMatchObject([{ slotKey: 'exterior_front' }]);
});

test('the shutter gives haptic feedback', async () => {
  const app = await openCapture(await createRentalFixture());

  await app.pressButton('Take photo');

  expect(app.platform.haptics.play).toHaveBeenCalledWith('shutter');
});

test('the next shot and its position are announced', async () => {
  const app = await openCapture(await createRentalFixture());

  await app.pressButton('Skip');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^Front left corner\..*2 of 22/),
    ),
  );
});

test('two taps in one frame take one photo', async () => {
  const app = await openCapture(await createRentalFixture());
  const shutter = await waitForShutter();

  await act(async () => {
    fireEvent.press(shutter);
    fireEvent.press(shutter);
  });
  await findHeading('Front left corner');
  await waitForShutter();

  expect(app.camera.photoPaths).toHaveLength(1);
});

test('the second tap of a double tap is ignored even after a fast save', async () => {
  const app = await openCapture(await createRentalFixture());
  const shutter = await waitForShutter();
  jest.spyOn(app.clock, 'sleep').mockReturnValue(new Promise(() => {}));
  await app.user.press(shutter);
  await findHeading('Front left corner');

  await app.user.press(shutter);

  expect(app.platform.haptics.play).toHaveBeenCalledTimes(1);
});

test('capture resumes after the last shot taken or skipped, also after a relaunch', async () => {
  const app = await openCapture(await createRentalFixture());
  await app.pressButton('Take photo');
  await findHeading('Front left corner');
  await app.pressButton('Skip');
  await findHeading('Front left wheel');

  await app.relaunch();
  await app.pressButton(/Compact hatchback/);
  await app.pressButton('Continue pickup photos');

  expect(await findHeading('Front left wheel')).toBeOnTheScreen();
});

test('the checklist shows taken, skipped and remaining shots', async () => {
  const fixture = await createRentalFixture();
  await fixture.takePhoto({ slotKey: 'odometer' });
  await fixture.skipSlots(['glass_rear']);
  const app = await openCapture(fixture, { display: 'smallPhone' });

  await app.pressButton('Checklist');

  expect(await screen.findByText('1 of 22 taken · 1 skipped')).toBeOnTheScreen();
  for (const name of ['Odometer · Taken', 'Rear window · Skipped', 'Boot · Remaining']) {
    expect(screen.getByLabelText(name)).toBeOnTheScreen();
  }
});

test('a checklist row jumps to its shot', async () => {
  const app = await openCapture(await createRentalFixture(), { display: 'smallPhone' });
  await app.pressButton('Checklist');

  await app.pressButton('Dashboard · Remaining');

  expect(await screen.findByText('Pickup · Interior · 20 of 22')).toBeOnTheScreen();
});

test('Undo brings back the photo that a retake replaced', async () => {
  const fixture = await createRentalFixture();
  const firstPhoto = await fixture.takePhoto();
  const app = await openCapture(fixture);
  await app.pressButton('Retake Front');
  await app.pressButton('Take photo');

  await app.pressButton('Undo replacing Front');

  expect(await screen.findByLabelText('Redo replacing Front')).toBeOnTheScreen();
  expect((await app.readRecord()).photos).toMatchObject([{ id: firstPhoto.id }]);
});

test('skipping the last shot opens the Finish sheet', async () => {
  const app = await openCapture(await createRentalAtLastShot());

  await app.pressButton('Skip');

  expect(await findHeading('Finish pickup?')).toBeOnTheScreen();
});

describe('from the Finish sheet', () => {
  async function openFinishSheet() {
    const fixture = await createRentalAtLastShot();
    await fixture.takePhoto({ slotKey: GUIDED_SLOT_KEYS.at(-1) });
    const app = await openRentalDetail(fixture);
    await app.pressButton('Finish pickup');
    return app;
  }

  test('Review opens the checklist', async () => {
    const app = await openFinishSheet();

    await app.pressButton('Review');

    expect(await findHeading('Pickup checklist')).toBeOnTheScreen();
  });

  test('the often-missed shots follow one another', async () => {
    const app = await openFinishSheet();
    await app.pressButton(/^Often-missed shots/);
    await findHeading('Roof');

    await app.pressButton('Take photo');

    expect(await findHeading('Under the front bumper')).toBeOnTheScreen();
  });

  test('paperwork takes several pages and then returns to the sheet', async () => {
    const app = await openFinishSheet();
    await app.pressButton(/^Paperwork/);
    await app.pressButton('Take photo');
    await screen.findByText('Pickup · Paperwork · 1 photo');
    await app.pressButton('Take photo');
    await screen.findByText('Pickup · Paperwork · 2 photos');

    await app.pressButton('Next');
    await findHeading('Check-out damage sheet');
    await app.pressButton('Skip');

    expect(await findHeading('Finish pickup?')).toBeOnTheScreen();
  });
});

test('an addendum takes the chosen shot and asks for no other', async () => {
  const fixture = await createRentalFixture();
  await fixture.takePhoto();
  await fixture.finishStage();
  const app = await openRentalDetail(fixture, { display: 'smallPhone' });
  await app.pressButton(/^Add more photos/);
  await app.pressButton('Boot · Optional');

  await app.pressButton('Take photo');
  await screen.findByLabelText('View Boot');
  await app.pressButton('Finish');

  expect(await findHeading('Finish added photos?')).toBeOnTheScreen();
});

test('the Finish sheet does not open under the second tap of a double tap', async () => {
  const app = await openCapture(await createRentalAtLastShot());
  await waitForShutter();
  jest.spyOn(app.clock, 'sleep').mockReturnValue(new Promise(() => {}));

  await app.pressButton('Skip');
  await screen.findByLabelText('Finish');

  await expect(screen.findByText('Finish pickup?', {}, { timeout: 300 })).rejects.toThrow();
});
