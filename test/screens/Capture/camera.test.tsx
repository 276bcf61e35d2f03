import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  expectCameraProps,
  findHeading,
  openCapture,
  setAppState,
  waitForShutter,
} from '../../support/captureDriver';
import { createJpegFile } from '../../support/createJpegFile';
import { createRentalFixture } from '../../support/createRentalFixture';

async function openCaptureWith(conditions, options?) {
  const fixture = await createRentalFixture();
  fixture.services.conditions.update(conditions);
  return openCapture(fixture, options);
}

describe('controls', () => {
  test('the torch stays on from shot to shot', async () => {
    const app = await openCaptureWith({});

    await app.pressButton('Turn torch on');
    await app.pressButton('Take photo');

    await expectCameraProps(app, { isTorchOn: true, subject: { slotKey: 'exterior_front_left' } });
  });

  test('a tap focuses on that point', async () => {
    const app = await openCaptureWith({});
    await waitForShutter();

    await act(async () =>
      fireGestureHandler(getByGestureTestId('focus'), [{ state: State.ACTIVE, x: 40, y: 90 }]),
    );

    expect(app.camera.focusPoints).toEqual([{ x: 40, y: 90 }]);
  });

  test('a pinch zooms no further than the camera can', async () => {
    const app = await openCaptureWith({});
    await waitForShutter();

    await act(async () =>
      fireGestureHandler(getByGestureTestId('zoom'), [
        { state: State.BEGAN },
        { state: State.ACTIVE, scale: 1 },
        { scale: 20 },
      ]),
    );

    await expectCameraProps(app, { zoom: 6 });
  });

  test('the next shot starts without zoom', async () => {
    const app = await openCaptureWith({});
    await app.pressButton('Zoom 1×');
    await expectCameraProps(app, { zoom: 2 });

    await app.pressButton('Take photo');

    await expectCameraProps(app, { zoom: 1 });
  });

  test('rotating and folding keep the shot and the running camera', async () => {
    const app = await openCaptureWith({});
    await app.pressButton(/^Odometer/);
    const cameraView = screen.getByTestId('camera');

    for (const display of ['landscape', 'fold', 'tabletop', 'tablet']) {
      await app.setDisplay(display);
    }

    expect(screen.getByText('Pickup · Odometer · 21 of 22')).toBeOnTheScreen();
    expect(screen.getByTestId('camera') === cameraView).toBe(true);
  });

  test('the frame is the largest 3:4 rectangle in a portrait viewfinder', async () => {
    await openCaptureWith({});

    fireEvent(screen.getByTestId('viewfinder'), 'layout', {
      nativeEvent: { layout: { width: 390, height: 400 } },
    });

    expect(screen.getByTestId('camera-frame')).toHaveStyle({ width: 300, height: 400 });
  });

  test('a pickup photo taken the other way up asks to turn the phone', async () => {
    const fixture = await createRentalFixture();
    await fixture.takePhoto({ path: await createJpegFile({ orientation: 6 }) });
    await fixture.finishStage();
    const app = await openCapture(fixture);
    expect(screen.queryByText(/Turn the phone/)).toBeNull();

    await app.setDisplay('landscape');

    expect(screen.getByText(/Turn the phone/)).toBeOnTheScreen();
  });
});

describe('lifecycle', () => {
  test('the camera stops in the background and runs again in front', async () => {
    const app = await openCaptureWith({});
    await waitForShutter();

    await setAppState('background');
    await expectCameraProps(app, { isActive: false });
    await setAppState('active');

    await expectCameraProps(app, { isActive: true });
  });

  test('the camera stops while the viewer covers it', async () => {
    const fixture = await createRentalFixture();
    await fixture.takePhoto();
    const app = await openCapture(fixture);
    await app.pressButton('Retake Front');

    await app.pressButton('View Front');

    await expectCameraProps(app, { isActive: false });
  });

  test('a failed camera is restarted when the app returns to the front', async () => {
    await openCaptureWith({ camera: 'failing' });
    await findHeading('The camera stopped');
    const failedView = screen.getByTestId('camera');

    await setAppState('background');
    await setAppState('active');

    expect(screen.getByTestId('camera') === failedView).toBe(false);
  });

  test('a capture error is shown and the shot stays current', async () => {
    const app = await openCaptureWith({});
    app.camera.queueFailure();

    await app.pressButton('Take photo');

    expect(await screen.findByText(/didn’t take the photo/)).toBeOnTheScreen();
    expect(screen.getByText('Pickup · Exterior · 1 of 22')).toBeOnTheScreen();
  });
});

describe('access', () => {
  test('the camera is asked for first, then location', async () => {
    const app = await openCaptureWith({
      cameraPermission: 'requestable',
      locationPermission: 'requestable',
    });

    await screen.findByText('Within 8 m');

    expect(app.platform.permissions.request.mock.calls).toEqual([['camera'], ['location']]);
  });

  test.each([
    ['Camera access is off', { cameraPermission: 'blocked' }],
    ['No camera found', { camera: 'absent' }],
    ['The camera stopped', { camera: 'failing' }],
  ])('"%s" links to the settings and leaves import available', async (title, conditions) => {
    const app = await openCaptureWith(conditions);
    await findHeading(title);

    await app.pressButton('Open Settings');

    expect(app.platform.permissions.openSettings).toHaveBeenCalled();
    expect(screen.getByLabelText('Import')).toBeEnabled();
    expect(screen.getByLabelText('Take photo')).toBeDisabled();
  });

  test('access granted in the settings is noticed on return', async () => {
    const app = await openCaptureWith({ cameraPermission: 'blocked' });
    await findHeading('Camera access is off');

    await setAppState('background');
    app.conditions.update({ cameraPermission: 'granted' });
    await setAppState('active');

    expect(await waitForShutter()).toBeOnTheScreen();
  });

  test('a refusal is kept when the check calls it requestable, as on Android', async () => {
    const permissions = {
      check: async () => 'requestable',
      request: jest.fn(async () => 'blocked'),
    };
    await openCaptureWith({}, { overrides: { permissions } });
    await findHeading('Camera access is off');

    await setAppState('background');
    await setAppState('active');

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
    expect(permissions.request).toHaveBeenCalledTimes(1);
  });
});
