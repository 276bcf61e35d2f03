import { useEffect, useRef, useState } from 'react';

import { usePlatform } from '../../../components/PlatformContext';
import type { PermissionName, PermissionStatus } from '../../../platform/device';

/**
 * Checks the permission each time `isNeeded` becomes true, so a grant made in the system settings
 * is noticed. It prompts by itself only once, because Android's prompt puts the app in the
 * background and a refusal would otherwise prompt again. `status` is null until it is known.
 */
export function usePermission(name: PermissionName, isNeeded: boolean) {
  const { permissions } = usePlatform();
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  const hasPromptedRef = useRef(false);

  useEffect(() => {
    async function getStatus() {
      const currentStatus = await permissions.check(name);
      if (currentStatus !== 'requestable' || hasPromptedRef.current) {
        return currentStatus;
      }
      hasPromptedRef.current = true;
      return permissions.request(name);
    }
    // Android's check cannot tell a blocked permission from a requestable one; only a request can.
    function updateStatus(nextStatus: PermissionStatus) {
      setStatus((known) =>
        known === 'blocked' && nextStatus === 'requestable' ? known : nextStatus,
      );
    }
    if (isNeeded) {
      getStatus().then(updateStatus, () => setStatus('unavailable'));
    }
  }, [isNeeded, name, permissions]);

  function requestPermission() {
    permissions.request(name).then(setStatus, () => setStatus('unavailable'));
  }

  return { status, requestPermission };
}
