import { Button, Sheet } from '../../../components/ui';
import { describeProgress } from '../../../domain/captureLabels';
import { findResumeShot } from '../../../domain/captureLap';
import { getOpenPhotos, isAddendumScope } from '../../../domain/captureShots';
import { STAGE_LABELS } from '../../../domain/labels';
import type { Capture } from '../useCaptureScreen';
import { Checklist } from './Checklist';

export function ChecklistSheet({ capture }: { capture: Capture }) {
  const { scope } = capture;
  const stageLabel = STAGE_LABELS[scope.stageKind];
  const isAddendum = isAddendumScope(scope);

  function finishStage() {
    capture.closeSheet();
    capture.openFinishSheet();
  }

  return (
    <Sheet
      title={isAddendum ? 'Add more photos' : `${stageLabel} checklist`}
      message={
        isAddendum
          ? `${stageLabel} is locked. These photos are kept beside it, marked with today’s date.`
          : describeProgress(scope)
      }
      onClose={capture.closeSheet}
      footer={
        getOpenPhotos(scope).length > 0 && (
          <Button
            label={isAddendum ? 'Finish adding photos' : `Finish ${scope.stageKind}`}
            variant={findResumeShot(scope) ? 'secondary' : 'primary'}
            onPress={finishStage}
          />
        )
      }
    >
      {isAddendum && (
        <Button
          label="Photograph damage"
          icon="add-circle"
          variant="secondary"
          onPress={() => capture.openSheet('zone')}
        />
      )}
      <Checklist capture={capture} />
    </Sheet>
  );
}
