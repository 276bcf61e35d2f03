import { useState } from 'react';

import { usePlatform } from '../../../components/PlatformContext';
import { getStepAction } from '../../../domain/captureLap';
import type { CaptureScope, Shot } from '../../../domain/captureShots';
import { isMultiPhotoSlot } from '../../../domain/slots';
import type { Photo } from '../../../domain/types';
import type { LocationFix } from '../../../platform/device';
import { useUndoReplacementMutation } from '../../../redux/endpoints/photos';
import { useSkipSlotMutation } from '../../../redux/endpoints/stages';
import { getUserMessage } from '../../../redux/errors';
import type { SavePhotoInput } from '../../../services/photos/savePhoto';
import type { Camera } from './useCamera';
import { useExclusiveAction } from './useExclusiveAction';
import { usePhotoSaving } from './usePhotoSaving';
import { useQualityHint } from './useQualityHint';
import { useShotFlow } from './useShotFlow';

interface CaptureActionOptions {
  scope: CaptureScope;
  initialShot: Shot;
  camera: Camera;
  getLatestFix(): LocationFix | null;
  /** Resolves when `scope` includes every earlier change. */
  reloadRecord(): Promise<unknown>;
  skipMark(damageMarkId: string): void;
}

/** What the renter can do to the current shot. The actions that write run one at a time. */
export function useCaptureActions(options: CaptureActionOptions) {
  const { scope, camera, reloadRecord } = options;
  const rentalId = scope.record.rental.id;
  const { haptics } = usePlatform();
  const [skipSlot] = useSkipSlotMutation();
  const [undoReplacement] = useUndoReplacementMutation();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [shutterCount, setShutterCount] = useState(0);
  const { isBusy, runExclusive } = useExclusiveAction();
  const quality = useQualityHint();
  // Leaving at once would hide a hint about the last photo, or send the second press of a double
  // tap to the Finish sheet, whose buttons are where the shutter was.
  const isFinishDeferred = isBusy || quality.isChecking || quality.hint !== null;
  const flow = useShotFlow(scope, options.initialShot, isFinishDeferred);
  const saving = usePhotoSaving(scope, { onSaved: handleSavedPhoto, onError: showError });
  const { shot } = flow;

  function showError(message: string) {
    haptics.play('error');
    setErrorMessage(message);
  }

  async function handleSavedPhoto(photo: Photo) {
    if (photo.source === 'camera') {
      void quality.checkPhoto(photo);
    }
    await reloadRecord();
    flow.continueAfterPhoto(photo);
  }

  /** Messages are about the previous action, so a new one clears them. */
  function runAction(action: () => Promise<void>) {
    void runExclusive(() => {
      flow.cancelFinish();
      quality.dismissHint();
      setErrorMessage(null);
      return action();
    });
  }

  async function takePhoto() {
    const cameraHandle = camera.handleRef.current;
    if (cameraHandle) {
      haptics.play('shutter');
      setShutterCount((count) => count + 1);
      await saving.takePhoto(cameraHandle, shot, options.getLatestFix());
    }
  }

  async function skipShot() {
    if (shot.damageMarkId) {
      options.skipMark(shot.damageMarkId);
    } else if (!isMultiPhotoSlot(shot.slotKey)) {
      const { error } = await skipSlot({
        rentalId,
        stageKind: scope.stageKind,
        slotKey: shot.slotKey,
      });
      if (error) {
        showError(getUserMessage(error));
        return;
      }
      await reloadRecord();
    }
    flow.advanceFrom(shot);
  }

  async function restorePhoto(replacedPhoto: Photo) {
    const { error } = await undoReplacement({ rentalId, photoId: replacedPhoto.id });
    if (error) {
      showError(getUserMessage(error));
    }
    await reloadRecord();
  }

  const stepAction = getStepAction(scope, shot);
  const stepHandlers = {
    skip: skipShot,
    next: async () => flow.advanceFrom(shot),
    resume: async () => flow.resumeLap(),
    finish: async () => flow.requestFinish(),
  };

  return {
    shot,
    selectShot: flow.selectShot,
    openFinishSheet: flow.openFinishSheet,
    quality,
    isBusy,
    /** Changes on each shutter press. */
    shutterCount,
    errorMessage,
    dismissError: () => setErrorMessage(null),
    failedSave: saving.failedSave,
    discardPhoto: saving.discardPhoto,
    retrySave: (input: SavePhotoInput) => runAction(() => saving.storePhoto(input)),
    stepAction,
    leaveShot: () => runAction(stepHandlers[stepAction]),
    takePhoto: () => runAction(takePhoto),
    importPhoto: () => runAction(() => saving.pickPhoto(shot)),
    undoReplacement: (replacedPhoto: Photo) => runAction(() => restorePhoto(replacedPhoto)),
  };
}
