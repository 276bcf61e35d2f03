import { View } from 'react-native';

import { useDisplayLayout } from '../../../components/layout';
import { PhotoImage } from '../../../components/photo/PhotoImage';
import { PlateTag } from '../../../components/rental/PlateTag';
import { Badge, Icon, ProgressBar, Row, Stack, Text, TouchableCard } from '../../../components/ui';
import { useToday } from '../../../components/useToday';
import { joinLabels } from '../../../domain/format';
import { STAGE_LABELS } from '../../../domain/labels';
import { describeRentalDates } from '../../../domain/rentalDates';
import { GUIDED_SLOT_KEYS } from '../../../domain/slots';
import {
  type RentalSummary,
  STAGE_KINDS,
  type StageKind,
  type StageSummary,
} from '../../../domain/types';
import { useStyles } from '../styles';

function describeStage({ status, guidedShotCount }: StageSummary): string {
  return {
    notStarted: 'Not started',
    inProgress: `${guidedShotCount} of ${GUIDED_SLOT_KEYS.length}`,
    finished: 'Finished',
  }[status];
}

function describeUnfinishedWork({ stages, hasUnfinishedAddendum }: RentalSummary): string | null {
  const stageKind = STAGE_KINDS.find((kind) => stages[kind].status === 'inProgress');
  if (stageKind) {
    return `${STAGE_LABELS[stageKind]} not finished`;
  }
  return hasUnfinishedAddendum ? 'Added photos not finished' : null;
}

interface RentalCardProps {
  summary: RentalSummary;
  hasLargeCover: boolean;
  onPress(): void;
}

export function RentalCard({ summary, hasLargeCover, onPress }: RentalCardProps) {
  const styles = useStyles();
  const { isTextLarge } = useDisplayLayout();
  const { rental, stages, coverPhoto } = summary;
  const dates = describeRentalDates(summary, useToday());
  const unfinishedWork = describeUnfinishedWork(summary);
  const label = joinLabels(
    rental.vehicleLabel,
    rental.plate,
    dates,
    ...STAGE_KINDS.map((kind) => `${STAGE_LABELS[kind]}: ${describeStage(stages[kind])}`),
    unfinishedWork,
    rental.unlocked && 'Paid',
  );
  const coverStyle = [styles.cover, hasLargeCover && styles.largeCover];
  const Layout = isTextLarge ? Stack : Row;

  return (
    <TouchableCard aria-label={label} onPress={onPress} style={styles.rentalCard}>
      <Layout gap="md">
        {coverPhoto ? (
          <PhotoImage photo={coverPhoto} size="thumbnail" label="Car" style={coverStyle} />
        ) : (
          <View style={[coverStyle, styles.emptyCover]}>
            <Icon name="car-sport-outline" size="hero" color="textSecondary" />
          </View>
        )}
        <Stack gap="xs" isFlexible={!isTextLarge}>
          <Text variant="cardTitle" numberOfLines={2}>
            {rental.vehicleLabel}
          </Text>
          {(rental.plate || rental.unlocked || rental.restoredAt) && (
            <Row gap="xs" isWrapping>
              {rental.plate && <PlateTag plate={rental.plate} />}
              {rental.unlocked && <Badge icon="lock-open" label="Paid" tone="success" />}
              {rental.restoredAt && <Badge icon="archive" label="Restored" tone="info" />}
            </Row>
          )}
          <Text variant="secondary" color="textSecondary">
            {dates}
          </Text>
        </Stack>
        {!isTextLarge && <Icon name="chevron-forward" color="textSecondary" />}
      </Layout>
      {unfinishedWork && (
        <Row>
          <Badge icon="alert-circle" label={unfinishedWork} tone="warning" />
        </Row>
      )}
      <Layout gap={isTextLarge ? 'sm' : 'lg'}>
        {STAGE_KINDS.map((kind) => (
          <StageMeter key={kind} kind={kind} stage={stages[kind]} />
        ))}
      </Layout>
    </TouchableCard>
  );
}

function StageMeter({ kind, stage }: { kind: StageKind; stage: StageSummary }) {
  const styles = useStyles();
  const { isTextLarge } = useDisplayLayout();
  const isFinished = stage.status === 'finished';
  return (
    <Stack gap="xs" isFlexible={!isTextLarge}>
      <Row isSpread isWrapping style={styles.stageLabels}>
        <Text variant="captionStrong">{STAGE_LABELS[kind]}</Text>
        <Text variant="caption" color="textSecondary">
          {describeStage(stage)}
        </Text>
      </Row>
      <ProgressBar
        label={`${STAGE_LABELS[kind]} progress`}
        fraction={isFinished ? 1 : stage.guidedShotCount / GUIDED_SLOT_KEYS.length}
        isComplete={isFinished}
      />
    </Stack>
  );
}
