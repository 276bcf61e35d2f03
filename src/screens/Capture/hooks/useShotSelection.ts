import { useState } from 'react';

import { isAddedDamage } from '../../../domain/captureLap';
import { type CaptureScope, findShotMark, type Shot } from '../../../domain/captureShots';

/** The current shot, and the one that added damage interrupted. */
export function useShotSelection(scope: CaptureScope, initialShot: Shot) {
  const [selectedShot, setSelectedShot] = useState(initialShot);
  const [interruptedShot, setInterruptedShot] = useState<Shot | null>(null);

  // Deleting a mark's last photo in the viewer deletes the mark; the next photo makes a new one.
  const shot = { ...selectedShot, damageMarkId: findShotMark(scope, selectedShot)?.id ?? null };

  function selectShot(nextShot: Shot) {
    if (!isAddedDamage(scope, shot)) {
      setInterruptedShot(shot);
    }
    setSelectedShot(nextShot);
  }

  return { shot, interruptedShot, selectShot };
}
