import { useState } from 'react';

import type { CaptureScope } from '../../domain/captureShots';
import type { RentalRecord, StageKind } from '../../domain/types';
import type { CaptureTarget } from '../../navigation/routes';
import { getCaptureStart } from './captureStart';
import { useCamera } from './hooks/useCamera';
import { useCaptureActions } from './hooks/useCaptureActions';
import { useIsInForeground } from './hooks/useIsInForeground';
import { useLocationFix } from './hooks/useLocationFix';
import { useStorageWarning } from './hooks/useStorageWarning';

export interface CaptureOptions {
  record: RentalRecord;
  stageKind: StageKind;
  target?: CaptureTarget;
  reloadRecord(): Promise<unknown>;
}

type SheetName = 'checklist' | 'zone' | 'note' | 'discard';

/** All of the screen's state, so that none of it is lost when the layout changes. */
export function useCaptureScreen({ record, stageKind, target, reloadRecord }: CaptureOptions) {
  const [skippedMarkIds, setSkippedMarkIds] = useState<string[]>([]);
  const scope: CaptureScope = { record, stageKind, skippedMarkIds };
  const [start] = useState(() => getCaptureStart(scope, target));
  const [sheet, setSheet] = useState<SheetName | null>(start.isChecklistOpen ? 'checklist' : null);

  const isInForeground = useIsInForeground();
  const camera = useCamera(isInForeground);
  // Waiting for the camera's permission keeps the two system prompts from overlapping.
  const location = useLocationFix(isInForeground && camera.isPermitted);
  const storageWarning = useStorageWarning(record.photos.length);
  const actions = useCaptureActions({
    scope,
    initialShot: start.shot,
    camera,
    getLatestFix: location.getLatestFix,
    reloadRecord,
    skipMark: (damageMarkId) => setSkippedMarkIds((ids) => [...ids, damageMarkId]),
  });

  return {
    ...actions,
    scope,
    camera,
    locationStatus: location.status,
    storageWarning,
    sheet,
    openSheet: (name: SheetName) => setSheet(name),
    closeSheet: () => setSheet(null),
  };
}

export type Capture = ReturnType<typeof useCaptureScreen>;
