import { useState } from 'react';

import type { CameraState } from '../../../platform/views';

/** Beyond this, digital zoom adds no detail. */
const MAX_USEFUL_ZOOM = 8;

/** The zoom factor. It is 1 on each new shot, so that pickup and return photos are framed alike. */
export function useCameraZoom(cameraState: CameraState, shotId: string) {
  const [zoom, setZoom] = useState({ shotId, factor: 1 });
  if (zoom.shotId !== shotId) {
    setZoom({ shotId, factor: 1 });
  }
  const { minZoom, maxZoom } =
    cameraState.status === 'ready' ? cameraState : { minZoom: 1, maxZoom: 1 };
  const clampFactor = (factor: number) =>
    Math.min(Math.max(factor, minZoom), maxZoom, MAX_USEFUL_ZOOM);

  return {
    factor: zoom.factor,
    isAvailable: maxZoom > minZoom,
    setFactor: (factor: number) => setZoom({ shotId, factor: clampFactor(factor) }),
    multiplyFactor: (scale: number) =>
      setZoom(({ factor }) => ({ shotId, factor: clampFactor(factor * scale) })),
  };
}

export type CameraZoom = ReturnType<typeof useCameraZoom>;
