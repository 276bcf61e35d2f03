import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../design-system';
import type { ExportProgress, ExportStep } from '../../services/exports/exportProgress';
import { Icon, ProgressBar, Row, Stack, Text } from '../ui';

const STEP_LABELS: Record<ExportStep, string> = {
  originals: 'Checking each photo’s fingerprint',
  map: 'Loading the map',
  report: 'Writing the PDF',
  archive: 'Packing the ZIP',
};

function StepIcon({ isDone, isActive }: { isDone: boolean; isActive: boolean }) {
  const { colors } = useTheme();
  if (isDone) {
    return <Icon name="checkmark-circle" color="success" />;
  }
  return isActive ? (
    <ActivityIndicator aria-hidden color={colors.text} />
  ) : (
    <Icon name="ellipse-outline" color="controlBorder" />
  );
}

export function ExportSteps({ progress }: { progress: ExportProgress }) {
  const completedStepCount = progress.reduce((total, { fraction }) => total + fraction, 0);
  const firstOpenStep = progress.find(({ fraction }) => fraction < 1)?.step;
  return (
    <Stack gap="md">
      <ProgressBar
        label="Export progress"
        fraction={completedStepCount / Math.max(1, progress.length)}
      />
      {progress.map(({ step, fraction }) => (
        <Row key={step} gap="md">
          <StepIcon isDone={fraction === 1} isActive={fraction > 0 || step === firstOpenStep} />
          <Text aria-label={fraction === 1 ? `${STEP_LABELS[step]}, done` : undefined}>
            {STEP_LABELS[step]}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}
