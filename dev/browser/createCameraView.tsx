import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CameraViewProps } from '../../src/platform/views';
import { getCameraState } from '../shared/deviceStandIns';
import { writeTemporaryFile } from './browserFileStorage';
import { encodePhoto, getFrameFilter, getFrameUrl } from './cameraFrames';
import { conditions, useObservableState } from './previewState';

/** `photoCount` is the number of sample photos; with none, the camera shows drawn scenes. */
export function createCameraView(photoCount: number) {
  return function CameraView(props: CameraViewProps) {
    const { ref, isActive, isTorchOn, zoom, subject, onStateChange } = props;
    const { slotKey, stageKind, zone } = subject;
    const { camera } = useObservableState(conditions);
    const [size, setSize] = useState({ width: 0, height: 0 });
    const orientation = size.height > size.width ? 'portrait' : 'landscape';
    const frameUrl = useMemo(
      () => getFrameUrl({ slotKey, stageKind, zone }, orientation, photoCount),
      [slotKey, stageKind, zone, orientation],
    );
    const exposure = { camera, isTorchOn, zoom };
    const isRunning = isActive && getCameraState(camera).status === 'ready';

    const reportState = useEffectEvent(onStateChange);
    useEffect(() => {
      reportState(getCameraState(camera));
    }, [camera]);

    useImperativeHandle(ref, () => ({
      async takePhoto() {
        if (!isRunning) {
          throw new Error(`The camera is not running: isActive=${isActive}, camera=${camera}`);
        }
        return writeTemporaryFile(await encodePhoto(frameUrl, orientation, exposure), 'jpg');
      },
      async focus() {},
    }));

    return (
      <View style={styles.frame} onLayout={(event) => setSize(event.nativeEvent.layout)}>
        {isRunning && size.width > 0 && (
          <img
            className="camera-frame"
            alt=""
            draggable={false}
            src={frameUrl}
            style={{ filter: getFrameFilter(exposure, size.width), scale: zoom }}
          />
        )}
      </View>
    );
  };
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, overflow: 'hidden', backgroundColor: 'black' },
});
