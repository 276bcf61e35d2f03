import { randomUUID } from 'node:crypto';
import { copyFile } from 'node:fs/promises';
import { useEffect, useEffectEvent, useImperativeHandle, useSyncExternalStore } from 'react';
import { View } from 'react-native';

import { getCameraState } from '../../dev/shared/deviceStandIns';
import { createObservableState } from '../../dev/shared/observableState';
import type { CameraState, CameraViewProps } from '../../src/platform/views';
import { createJpegFile } from './createJpegFile';
import type { TestPlatform } from './createTestPlatform';

export function createTestCamera({ platform, conditions }: TestPlatform) {
  const queuedResults: (string | Error)[] = [];
  const override = createObservableState({ state: null as CameraState | null });

  const camera = {
    /** The props of the most recent render. */
    props: null as CameraViewProps | null,
    focusPoints: [] as { x: number; y: number }[],
    /** The temporary file of each photo taken, in order. */
    photoPaths: [] as string[],
    /** The next photo is a copy of `path`. With nothing queued, it is a new JPEG. */
    queueFile: (path: string) => {
      queuedResults.push(path);
    },
    /** The next `takePhoto` rejects. */
    queueFailure: () => {
      queuedResults.push(new Error('Simulated capture failure'));
    },
    /** Reports `state` in place of the one that the `camera` condition implies. */
    setState: (state: CameraState) => override.update({ state }),
  };

  async function takePhoto() {
    const queuedResult = queuedResults.shift();
    if (queuedResult instanceof Error) {
      throw queuedResult;
    }
    const path = `${platform.files.cacheDirectory}/camera-${randomUUID()}.jpg`;
    await (queuedResult ? copyFile(queuedResult, path) : createJpegFile({ path }));
    camera.photoPaths.push(path);
    return path;
  }

  function CameraView(props: CameraViewProps) {
    const { camera: condition } = useSyncExternalStore(conditions.subscribe, conditions.get);
    const { state } = useSyncExternalStore(override.subscribe, override.get);
    const reportState = useEffectEvent(props.onStateChange);
    useEffect(() => {
      reportState(state ?? getCameraState(condition));
    }, [state, condition]);
    useEffect(() => {
      camera.props = props;
    });
    useImperativeHandle(props.ref, () => ({
      takePhoto,
      focus: async (point) => {
        camera.focusPoints.push(point);
      },
    }));
    return <View testID="camera" />;
  }

  return { camera, CameraView };
}
