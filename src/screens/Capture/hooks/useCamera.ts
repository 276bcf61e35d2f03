import { useEffect, useRef, useState } from 'react';

import type { PermissionStatus } from '../../../platform/device';
import type { CameraHandle, CameraState } from '../../../platform/views';
import { usePermission } from './usePermission';

export type CameraProblem = 'requestable' | 'blocked' | 'absent' | 'failed';

function findCameraProblem(
  permissionStatus: PermissionStatus | null,
  { status }: CameraState,
): CameraProblem | null {
  if (permissionStatus === 'granted') {
    return status === 'absent' || status === 'failed' ? status : null;
  }
  return permissionStatus === 'unavailable' ? 'absent' : permissionStatus;
}

/** The camera's permission, state and torch. */
export function useCamera(isInForeground: boolean) {
  const handleRef = useRef<CameraHandle>(null);
  const permission = usePermission('camera', isInForeground);
  const [state, setState] = useState<CameraState>({ status: 'starting' });
  const [restartCount, setRestartCount] = useState(0);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isPermitted = permission.status === 'granted';
  const isReady = isPermitted && state.status === 'ready';

  function restartCamera() {
    setState({ status: 'starting' });
    setRestartCount((count) => count + 1);
  }

  // Another app can take the camera, so a failed view is replaced on returning to the front.
  const isFailedInBackground = state.status === 'failed' && !isInForeground;
  const isRestartDueRef = useRef(false);
  useEffect(() => {
    if (isFailedInBackground) {
      isRestartDueRef.current = true;
    } else if (isInForeground && isRestartDueRef.current) {
      isRestartDueRef.current = false;
      restartCamera();
    }
  }, [isFailedInBackground, isInForeground]);

  return {
    handleRef,
    state,
    setState,
    /** The camera view's `key`: a restart mounts a new view. */
    restartCount,
    restartCamera,
    requestPermission: permission.requestPermission,
    problem: findCameraProblem(permission.status, state),
    isPermitted,
    isReady,
    isActive: isInForeground,
    hasTorch: isReady && state.hasTorch,
    isTorchOn,
    setIsTorchOn,
  };
}

export type Camera = ReturnType<typeof useCamera>;
