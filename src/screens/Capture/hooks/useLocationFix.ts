import { useEffect, useRef, useState } from 'react';

import { usePlatform } from '../../../components/PlatformContext';
import { toPhotoLocation } from '../../../domain/photoLocation';
import type { LocationFix } from '../../../platform/device';
import { useGetSettingsQuery } from '../../../redux/endpoints/settings';
import { usePermission } from './usePermission';

const EXPIRY_CHECK_INTERVAL_MS = 5_000;

export type LocationStatus =
  { kind: 'off' } | { kind: 'searching' } | { kind: 'located'; accuracyM: number };

/** Watches the position while `isNeeded`, so that the shutter never waits for one. */
export function useLocationFix(isNeeded: boolean) {
  const { location, clock } = usePlatform();
  const { data: settings } = useGetSettingsQuery();
  const isEnabled = settings?.isLocationEnabled === true;
  const permission = usePermission('location', isNeeded && isEnabled);
  const isRecording = isEnabled && permission.status === 'granted';

  // Fixes arrive every second; only a change of the displayed accuracy needs a render.
  const fixRef = useRef<LocationFix | null>(null);
  const [accuracyM, setAccuracyM] = useState<number | null>(null);

  useEffect(() => {
    if (!isNeeded || !isRecording) {
      return;
    }
    function updateAccuracy() {
      const photoLocation = toPhotoLocation(fixRef.current, clock.now().toISOString());
      setAccuracyM(photoLocation.accuracyM === null ? null : Math.ceil(photoLocation.accuracyM));
    }
    const unsubscribe = location.watch((fix) => {
      fixRef.current = fix;
      updateAccuracy();
    });
    const intervalId = setInterval(updateAccuracy, EXPIRY_CHECK_INTERVAL_MS);
    return () => {
      unsubscribe();
      clearInterval(intervalId);
    };
  }, [isNeeded, isRecording, location, clock]);

  function getStatus(): LocationStatus | null {
    if (!settings || (isEnabled && permission.status === null)) {
      return null;
    }
    if (!isRecording) {
      return { kind: 'off' };
    }
    return accuracyM === null ? { kind: 'searching' } : { kind: 'located', accuracyM };
  }

  return { status: getStatus(), getLatestFix: () => (isRecording ? fixRef.current : null) };
}
