import { describeShot } from '../../../domain/captureLabels';
import { formatByteLength } from '../../../domain/format';
import { isMultiPhotoSlot } from '../../../domain/slots';
import type { QualityHint } from '../hooks/useQualityHint';
import type { Capture } from '../useCaptureScreen';
import { CaptureNotice } from './CaptureNotice';

/** The most urgent message, if there is any. */
export function CaptureNotices({ capture }: { capture: Capture }) {
  const { failedSave, errorMessage, quality, storageWarning } = capture;
  if (failedSave) {
    return (
      <CaptureNotice
        tone="error"
        icon="alert-circle"
        message={`This photo isn’t saved yet. ${failedSave.message}`}
        actions={[
          { label: 'Discard', onPress: () => capture.openSheet('discard') },
          { label: 'Retry saving', onPress: () => capture.retrySave(failedSave.input) },
        ]}
      />
    );
  }
  if (errorMessage) {
    return (
      <CaptureNotice
        tone="error"
        icon="alert-circle"
        message={errorMessage}
        onDismiss={capture.dismissError}
      />
    );
  }
  if (quality.hint) {
    return <QualityNotice capture={capture} hint={quality.hint} />;
  }
  if (storageWarning.freeByteCount !== null) {
    return (
      <CaptureNotice
        tone="warning"
        icon="warning"
        message={`Storage is low: ${formatByteLength(storageWarning.freeByteCount)} free. Free up space so that every photo fits.`}
        onDismiss={storageWarning.dismissWarning}
      />
    );
  }
  return null;
}

function QualityNotice({ capture, hint }: { capture: Capture; hint: QualityHint }) {
  const { camera, quality } = capture;
  const isTorchOffered = hint.issue === 'dark' && camera.hasTorch && !camera.isTorchOn;
  const torchAction = { label: 'Use torch', onPress: () => camera.setIsTorchOn(true) };
  const retakeAction = {
    label: isMultiPhotoSlot(hint.photo.slotKey) ? 'Take another' : 'Retake',
    onPress() {
      capture.selectShot(hint.photo);
      quality.dismissHint();
    },
  };
  return (
    <CaptureNotice
      tone="warning"
      icon={hint.issue === 'dark' ? 'moon' : 'eye-outline'}
      message={`${describeShot(capture.scope, hint.photo)}: the photo looks ${hint.issue}.`}
      actions={isTorchOffered ? [torchAction, retakeAction] : [retakeAction]}
      onDismiss={quality.dismissHint}
    />
  );
}
