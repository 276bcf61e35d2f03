import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { Camera, useCameraDevice, usePhotoOutput } from 'react-native-vision-camera';

import { CameraView } from '../../src/native/CameraView';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  CommonResolutions: { UHD_4_3: { width: 3024, height: 4032 } },
  useCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
}));

const IOS_TRIPLE_CAMERA = {
  hasTorch: true,
  minZoom: 1,
  maxZoom: 123,
  physicalDevices: [{ type: 'ultra-wide-angle' }, { type: 'wide-angle' }, { type: 'telephoto' }],
  zoomLensSwitchFactors: [2, 6],
};

const photoOutput = { capturePhotoToFile: jest.fn() };
const nativeCamera = {
  controller: { setZoom: jest.fn(), setTorchMode: jest.fn() },
  focusTo: jest.fn(),
};

function renderCamera(props = {}) {
  const ref = createRef();
  const onStateChange = jest.fn();
  render(
    <CameraView
      ref={ref}
      isActive
      isTorchOn={false}
      zoom={1}
      onStateChange={onStateChange}
      {...props}
    />,
  );
  return { ref, getState: () => onStateChange.mock.lastCall[0] };
}

async function emitCameraEvent(name, payload?) {
  await act(async () => Camera.mock.lastCall[0][name](payload));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  useCameraDevice.mockReturnValue(IOS_TRIPLE_CAMERA);
  usePhotoOutput.mockReturnValue(photoOutput);
  nativeCamera.controller.setZoom.mockResolvedValue();
  nativeCamera.controller.setTorchMode.mockResolvedValue();
  nativeCamera.focusTo.mockResolvedValue();
  Camera.mockImplementation(({ ref }) => {
    ref.current = nativeCamera;
    return null;
  });
});

test('reports a device without a back camera as absent', () => {
  useCameraDevice.mockReturnValue(undefined);

  expect(renderCamera().getState()).toEqual({ status: 'absent' });
});

test('is starting until the session runs', () => {
  expect(renderCamera().getState()).toEqual({ status: 'starting' });
});

test('reports its zoom range relative to the main lens', async () => {
  const { getState } = renderCamera();

  await emitCameraEvent('onStarted');

  expect(getState()).toEqual({ status: 'ready', hasTorch: true, minZoom: 0.5, maxZoom: 8 });
});

test.each([
  ['ios', 3],
  ['android', 1.5],
])('on %s, a zoom of 1.5 sets the device’s factor to %d', async (system, expectedFactor) => {
  jest.replaceProperty(Platform, 'OS', system);
  renderCamera({ zoom: 1.5 });

  await emitCameraEvent('onStarted');

  expect(nativeCamera.controller.setZoom).toHaveBeenCalledWith(expectedFactor);
});

test('a superseded zoom request is not a failure', async () => {
  nativeCamera.controller.setZoom.mockRejectedValue(new Error('OperationCanceledException'));
  const { getState } = renderCamera();

  await emitCameraEvent('onStarted');

  expect(getState().status).toBe('ready');
});

test('switches the torch on again after an interruption', async () => {
  renderCamera({ isTorchOn: true });
  await emitCameraEvent('onStarted');

  await emitCameraEvent('onInterruptionStarted');
  await emitCameraEvent('onInterruptionEnded');

  expect(nativeCamera.controller.setTorchMode.mock.calls).toEqual([['on'], ['on']]);
});

test('keeps reporting a session error after the session stops', async () => {
  const { getState } = renderCamera();

  await emitCameraEvent('onError', new Error('Camera is disabled'));
  await emitCameraEvent('onStopped');

  expect(getState()).toEqual({ status: 'failed', message: 'Camera is disabled' });
});

test('stops the session while inactive', () => {
  renderCamera({ isActive: false });

  expect(Camera.mock.lastCall[0].isActive).toBe(false);
});

test('captures 4:3 JPEGs', () => {
  renderCamera();

  expect(usePhotoOutput).toHaveBeenCalledWith({
    containerFormat: 'jpeg',
    targetResolution: { width: 3024, height: 4032 },
  });
});

test('takes a photo without a location and returns its path', async () => {
  photoOutput.capturePhotoToFile.mockResolvedValue({ filePath: '/tmp/1.jpg' });

  expect(await renderCamera().ref.current.takePhoto()).toBe('/tmp/1.jpg');
  expect(photoOutput.capturePhotoToFile.mock.lastCall[0]).not.toHaveProperty('location');
});

test('focuses on a point of the view', async () => {
  await renderCamera().ref.current.focus({ x: 10, y: 20 });

  expect(nativeCamera.focusTo).toHaveBeenCalledWith({ x: 10, y: 20 });
});
