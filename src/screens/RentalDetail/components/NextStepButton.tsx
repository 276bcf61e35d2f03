import { Button } from '../../../components/ui';
import { getNextStep } from '../../../domain/nextStep';
import type { RentalDetail } from '../useRentalDetailScreen';

export function NextStepButton({ detail }: { detail: RentalDetail }) {
  const step = getNextStep(detail.record);
  switch (step.action) {
    case 'start':
    case 'continue':
      return (
        <Button
          label={`${step.action === 'start' ? 'Start' : 'Continue'} ${step.stageKind} photos`}
          icon="camera"
          onPress={() => detail.openCapture(step.stageKind)}
        />
      );
    case 'finish':
    case 'finishAddendum':
      return (
        <Button
          label={step.action === 'finish' ? `Finish ${step.stageKind}` : 'Finish added photos'}
          icon="checkmark-circle"
          onPress={() => detail.openFinishSheet(step.stageKind)}
        />
      );
    case 'export':
      return (
        <Button
          label="Export your evidence"
          icon="share-outline"
          onPress={() => detail.openScreen('Export')}
        />
      );
  }
}
