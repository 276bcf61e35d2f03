import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { usePlatform } from '../../../components/PlatformContext';
import type { Size } from '../../../domain/photoGeometry';
import type { CameraZoom } from '../hooks/useCameraZoom';
import type { Capture } from '../useCaptureScreen';
import { FocusRing, ShutterFlash } from './CameraFeedback';

interface CameraFrameProps {
  capture: Capture;
  frame: Size;
  zoom: CameraZoom;
  /** Guides drawn over the live picture. */
  children: ReactNode;
}

/** The live picture, with tap to focus and pinch to zoom. */
export function CameraFrame({ capture, frame, zoom, children }: CameraFrameProps) {
  const { CameraView } = usePlatform();
  const { camera, shot, scope } = capture;
  const [focusPoint, setFocusPoint] = useState<{ x: number; y: number } | null>(null);

  const tapGesture = Gesture.Tap()
    .withTestId('focus')
    .enabled(camera.isReady)
    .runOnJS(true)
    .onStart(({ x, y }) => {
      setFocusPoint({ x, y });
      // A later tap cancels this request, and a fixed-focus lens refuses it. Neither matters.
      camera.handleRef.current?.focus({ x, y }).catch(() => undefined);
    });
  const pinchGesture = Gesture.Pinch()
    .withTestId('zoom')
    .runOnJS(true)
    .onChange(({ scaleChange }) => zoom.multiplyFactor(scaleChange));

  return (
    <GestureDetector gesture={Gesture.Race(pinchGesture, tapGesture)}>
      <View
        testID="camera-frame"
        collapsable={false}
        style={[styles.frame, frame, camera.problem && styles.hidden]}
      >
        {camera.isPermitted && (
          <CameraView
            key={camera.restartCount}
            ref={camera.handleRef}
            isActive={camera.isActive}
            isTorchOn={camera.isTorchOn && camera.hasTorch && camera.isActive}
            zoom={zoom.factor}
            subject={{ slotKey: shot.slotKey, zone: shot.zone, stageKind: scope.stageKind }}
            onStateChange={camera.setState}
          />
        )}
        <View style={styles.guides}>
          {children}
          {focusPoint && <FocusRing point={focusPoint} />}
          <ShutterFlash shutterCount={capture.shutterCount} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  hidden: { opacity: 0 },
  guides: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
