import { PagedItems, Row, SectionTitle, Stack, Text } from '../../../components/ui';
import { getChecklist } from '../../../domain/captureChecklist';
import { describeGroupProgress } from '../../../domain/captureLabels';
import { getShotId } from '../../../domain/captureShots';
import { getSlotGroupLabel } from '../../../domain/slots';
import type { Capture } from '../useCaptureScreen';
import { ChecklistRow } from './ChecklistRow';

/** Every shot by group. A row jumps to its shot. */
export function Checklist({ capture }: { capture: Capture }) {
  const { scope } = capture;
  return getChecklist(scope).map(({ group, shots }) => (
    <Stack key={group} gap="xs">
      <Row isSpread isWrapping>
        <SectionTitle title={getSlotGroupLabel(group, scope.record.rental.powerType)} />
        <Text variant="secondary" color="textSecondary">
          {describeGroupProgress(scope, shots)}
        </Text>
      </Row>
      <PagedItems items={shots}>
        {(shot) => <ChecklistRow key={getShotId(shot)} capture={capture} shot={shot} />}
      </PagedItems>
    </Stack>
  ));
}
