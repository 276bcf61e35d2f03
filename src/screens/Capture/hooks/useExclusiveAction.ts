import { useRef, useState } from 'react';

import { usePlatform } from '../../../components/PlatformContext';

/** Longer than the gap within a double tap, and far shorter than the walk to the next shot. */
const MIN_ACTION_INTERVAL_MS = 350;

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
      await Promise.all([action(), clock.sleep(MIN_ACTION_INTERVAL_MS)]);
    } finally {
      isBusyRef.current = false;
      setIsBusy(false);
    }
  }

  return { isBusy, runExclusive };
}
