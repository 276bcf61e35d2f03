import { describeShot } from '../../../domain/captureLabels';
import { formatByteLength } from '../../../domain/format';
import { isMultiPhotoSlot } from '../../../domain/slots';
import type { QualityHint } from '../hooks/useQualityHint';
import type { Capture } from '../useCaptureScreen';
import type { CaptureNoticeProps } from './CaptureNotice';

function getQualityNotice(capture: Capture, { photo, issue }: QualityHint): CaptureNoticeProps {
  const { camera, quality } = capture;
  const isTorchOffered = issue === 'dark' && camera.hasTorch && !camera.isTorchOn;
  const torchAction = { label: 'Use torch', onPress: () => camera.setIsTorchOn(true) };
  const retakeAction = {
    label: isMultiPhotoSlot(photo.slotKey) ? 'Take another' : 'Retake',
    onPress() {
      capture.selectShot(photo);
      quality.dismissHint();
    },
  };
  return {
    tone: 'warning',
    icon: issue === 'dark' ? 'moon' : 'eye-outline',
    message: `${describeShot(capture.scope, photo)}: the photo looks ${issue}.`,
    actions: isTorchOffered ? [torchAction, retakeAction] : [retakeAction],
    onDismiss: quality.dismissHint,
  };
}

/** The most urgent message, if there is any. */
export function findNotice(capture: Capture): CaptureNoticeProps | null {
  const { failedSave, errorMessage, quality, storageWarning } = capture;
  if (failedSave) {
    return {
      tone: 'error',
      icon: 'alert-circle',
      message: `This photo isn’t saved yet. ${failedSave.message}`,
      actions: [
        { label: 'Discard', onPress: () => capture.openSheet('discard') },
        { label: 'Retry saving', onPress: () => capture.retrySave(failedSave.input) },
      ],
    };
  }
  if (errorMessage) {
    const onDismiss = capture.dismissError;
    return { tone: 'error', icon: 'alert-circle', message: errorMessage, onDismiss };
  }
  if (quality.hint) {
    return getQualityNotice(capture, quality.hint);
  }
  if (storageWarning.freeByteCount !== null) {
    const freeSpace = formatByteLength(storageWarning.freeByteCount);
    return {
      tone: 'warning',
      icon: 'warning',
      message: `Storage is low: ${freeSpace} free. Free up space so that every photo fits.`,
      onDismiss: storageWarning.dismissWarning,
    };
  }
  return null;
}
