import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  type CameraDevice,
  type CameraRef,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';

import type { CameraState, CameraViewProps } from '../platform/views';
import { getMainLensZoom, getZoomRange } from './cameraZoom';

type SessionState = { status: 'stopped' | 'running' } | { status: 'failed'; message: string };

/** Android rejects a zoom, torch or focus request whenever a newer one supersedes it. */
function ignoreControlError(): void {}

function toCameraState(device: CameraDevice | undefined, session: SessionState): CameraState {
  if (!device) {
    return { status: 'absent' };
  }
  if (session.status === 'failed') {
    return session;
  }
  return session.status === 'running'
    ? { status: 'ready', hasTorch: device.hasTorch, ...getZoomRange(device) }
    : { status: 'starting' };
}

export function CameraView({ ref, isActive, isTorchOn, zoom, onStateChange }: CameraViewProps) {
  const device = useCameraDevice('back');
  // The default container on iOS is HEIC.
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.UHD_4_3,
  });
  const cameraRef = useRef<CameraRef>(null);
  const [session, setSession] = useState<SessionState>({ status: 'stopped' });
  const isRunning = session.status === 'running';
  const mainLensZoom = device ? getMainLensZoom(device) : 1;

  useImperativeHandle(ref, () => ({
    // No `location` is passed, so the file has no GPS tags.
    takePhoto: async () =>
      (await photoOutput.capturePhotoToFile({ flashMode: 'off' }, {})).filePath,
    focus: async (point) => cameraRef.current?.focusTo(point).catch(ignoreControlError),
  }));

  const reportState = useEffectEvent(onStateChange);
  useEffect(() => {
    reportState(toCameraState(device, session));
  }, [device, session]);

  // The `zoom` and `torchMode` props would send superseded requests to `onError`, and are not
  // applied again when the session restarts.
  useEffect(() => {
    if (isRunning) {
      cameraRef.current?.controller?.setZoom(zoom * mainLensZoom).catch(ignoreControlError);
    }
  }, [isRunning, zoom, mainLensZoom]);

  useEffect(() => {
    if (isRunning) {
      const torchMode = isTorchOn ? 'on' : 'off';
      cameraRef.current?.controller?.setTorchMode(torchMode).catch(ignoreControlError);
    }
  }, [isRunning, isTorchOn]);

  if (!device) {
    return null;
  }

  const markRunning = () => setSession({ status: 'running' });
  const markStopped = () =>
    setSession((current) => (current.status === 'running' ? { status: 'stopped' } : current));

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={isActive}
      outputs={[photoOutput]}
      // The photo's 4:3 format decides the preview's, so that overlays line up with the result.
      constraints={[{ resolutionBias: photoOutput }]}
      resizeMode="contain"
      // Android's default SurfaceView ignores clipping and transitions.
      implementationMode="compatible"
      // Without an initial zoom, iOS would show the ultra-wide lens first.
      zoom={mainLensZoom === 1 ? undefined : mainLensZoom}
      onStarted={markRunning}
      onStopped={markStopped}
      onInterruptionStarted={markStopped}
      onInterruptionEnded={isActive ? markRunning : undefined}
      onError={({ message }) => setSession({ status: 'failed', message })}
    />
  );
}
