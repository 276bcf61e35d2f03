import { useRef, useState } from 'react';

import { usePlatform } from '../../../components/PlatformContext';
import { DOUBLE_TAP_WINDOW_MS } from '../../../design-system';

/** Runs one action at a time and drops the others, so a double tap cannot reach the next shot. */
export function useExclusiveAction() {
  const { clock } = usePlatform();
  // Two presses can arrive before a render, so the state alone cannot exclude the second.
  const isBusyRef = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  async function runExclusive(action: () => Promise<void>) {
    if (isBusyRef.current) {
      return;
    }
    isBusyRef.current = true;
    setIsBusy(true);
    try {
      await Promise.all([action(), clock.sleep(DOUBLE_TAP_WINDOW_MS)]);
    } finally {
      isBusyRef.current = false;
      setIsBusy(false);
    }
  }

  return { isBusy, runExclusive };
}
