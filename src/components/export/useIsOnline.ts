import { useEffect, useState } from 'react';

import { usePlatform } from '../PlatformContext';

/** True until the device reports otherwise, so that no offline notice flashes on mount. */
export function useIsOnline(): boolean {
  const { network } = usePlatform();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => {
    void network.isOnline().then(setIsOnline);
    return network.subscribe(setIsOnline);
  }, [network]);
  return isOnline;
}
