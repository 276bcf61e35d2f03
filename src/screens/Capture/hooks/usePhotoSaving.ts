import { useState } from 'react';

import { usePlatform } from '../../../components/PlatformContext';
import { type CaptureScope, type Shot, toPhotoTarget } from '../../../domain/captureShots';
import type { ErrorCode } from '../../../domain/errors/AppError';
import type { Photo } from '../../../domain/types';
import type { LocationFix } from '../../../platform/device';
import type { CameraHandle } from '../../../platform/views';
import {
  useDiscardTemporaryPhotoMutation,
  useImportPhotoMutation,
  useSavePhotoMutation,
} from '../../../redux/endpoints/photos';
import { getUserMessage } from '../../../redux/errors';
import type { SavePhotoInput } from '../../../services/photos/savePhoto';

/** A photo that was taken but not stored. Its temporary file is kept for a retry. */
export interface FailedSave {
  input: SavePhotoInput;
  message: string;
}

/** Failures of the write itself. Any other code refuses the photo, so a retry would not help. */
const RETRYABLE_ERROR_CODES: (string | undefined)[] = [
  'storageFull',
  'unexpected',
] satisfies ErrorCode[];

interface PhotoSavingCallbacks {
  onSaved(photo: Photo): Promise<void>;
  onError(message: string): void;
}

/** Gets a photo from the camera or the picker into storage. */
export function usePhotoSaving(scope: CaptureScope, { onSaved, onError }: PhotoSavingCallbacks) {
  const { clock, haptics } = usePlatform();
  const [savePhoto] = useSavePhotoMutation();
  const [importPhoto] = useImportPhotoMutation();
  const [discardTemporaryPhoto] = useDiscardTemporaryPhotoMutation();
  const [failedSave, setFailedSave] = useState<FailedSave | null>(null);
  const stage = { rentalId: scope.record.rental.id, stageKind: scope.stageKind };

  function discardPhoto({ temporaryPath }: SavePhotoInput) {
    setFailedSave(null);
    void discardTemporaryPhoto({ temporaryPath });
  }

  async function storePhoto(input: SavePhotoInput) {
    const result = await savePhoto(input);
    if (!result.error) {
      setFailedSave(null);
      await onSaved(result.data);
    } else if (RETRYABLE_ERROR_CODES.includes(result.error.code)) {
      haptics.play('error');
      setFailedSave({ input, message: getUserMessage(result.error) });
    } else {
      discardPhoto(input);
      onError(getUserMessage(result.error));
    }
  }

  async function takePhoto(camera: CameraHandle, shot: Shot, location: LocationFix | null) {
    const capturedAt = clock.now().toISOString();
    const temporaryPath = await camera.takePhoto().catch(() => null);
    if (temporaryPath === null) {
      onError('The camera didn’t take the photo. Try again.');
      return;
    }
    await storePhoto({
      ...stage,
      target: toPhotoTarget(shot),
      temporaryPath,
      capturedAt,
      location,
    });
  }

  async function pickPhoto(shot: Shot) {
    const { data: photo, error } = await importPhoto({ ...stage, target: toPhotoTarget(shot) });
    if (error) {
      onError(getUserMessage(error));
    } else if (photo) {
      await onSaved(photo);
    }
  }

  return { failedSave, takePhoto, pickPhoto, storePhoto, discardPhoto };
}
