import { useDisplayLayout } from '../../../components/layout';
import {
  Badge,
  Card,
  Icon,
  IconDisc,
  type IconName,
  ProgressBar,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../../components/ui';
import { formatNumber, joinLabels } from '../../../domain/format';
import { HANDOVER_LABELS, STAGE_LABELS } from '../../../domain/labels';
import { getNextStep } from '../../../domain/nextStep';
import {
  countGuidedShots,
  findTimestamp,
  getMainPhotoSet,
  getStagePhotos,
  getStagePhotoSets,
  isAddendum,
} from '../../../domain/rentalRecord';
import { getSlotGroupLabel, GUIDED_SLOT_KEYS } from '../../../domain/slots';
import { isStageBlocked } from '../../../domain/stageRules';
import type { RentalRecord, StageKind } from '../../../domain/types';
import { useStyles } from '../styles';
import type { RentalDetail } from '../useRentalDetailScreen';
import { AddendumRow } from './AddendumRow';
import { PhotoStrip } from './PhotoStrip';
import { TimestampBadge, TimestampNotice } from './TimestampStatus';

interface StageCardProps {
  detail: RentalDetail;
  stageKind: StageKind;
}

function describeReadings({ rental, stages }: RentalRecord, stageKind: StageKind): string {
  const { odometerReading, energyLevelPercent, handoverMethod } = stages[stageKind];
  return joinLabels(
    odometerReading !== null && `${formatNumber(odometerReading)} ${rental.odometerUnit}`,
    energyLevelPercent !== null &&
      `${getSlotGroupLabel('energy', rental.powerType)} ${energyLevelPercent}%`,
    handoverMethod && HANDOVER_LABELS[handoverMethod],
  );
}

export function StageCard({ detail, stageKind }: StageCardProps) {
  const { record } = detail;
  const { status, note } = record.stages[stageKind];
  const photos = getStagePhotos(record, stageKind);
  const readings = describeReadings(record, stageKind);

  return (
    <Card>
      <StageHeading detail={detail} stageKind={stageKind} />
      {status === 'inProgress' && (
        <ProgressBar
          label={`${STAGE_LABELS[stageKind]} progress`}
          fraction={countGuidedShots(record, stageKind) / GUIDED_SLOT_KEYS.length}
        />
      )}
      {photos.length > 0 && <PhotoStrip detail={detail} stageKind={stageKind} photos={photos} />}
      <TimestampNotice record={record} photoSet={getMainPhotoSet(record, stageKind)} />
      {(readings || note) && (
        <Stack>
          {readings ? <Text variant="secondaryStrong">{readings}</Text> : null}
          {note && (
            <Text variant="secondary" color="textSecondary" numberOfLines={3}>
              {note}
            </Text>
          )}
        </Stack>
      )}
      {getStagePhotoSets(record, stageKind)
        .filter(isAddendum)
        .map((photoSet) => (
          <AddendumRow key={photoSet.id} detail={detail} photoSet={photoSet} />
        ))}
      {!isStageBlocked(record, stageKind) && <StageLinks detail={detail} stageKind={stageKind} />}
    </Card>
  );
}

function StageHeading({ detail, stageKind }: StageCardProps) {
  const styles = useStyles();
  const { isNarrow } = useDisplayLayout();
  const { record, navigation } = detail;
  const { status } = record.stages[stageKind];
  const isFinished = status === 'finished';
  const isBlocked = isStageBlocked(record, stageKind);
  const progress = isBlocked
    ? 'After pickup is finished'
    : `${countGuidedShots(record, stageKind)} of ${GUIDED_SLOT_KEYS.length} shots`;
  const disc = isFinished ? (
    <IconDisc icon="checkmark" tone="success" />
  ) : (
    <IconDisc icon={isBlocked ? 'lock-closed-outline' : 'camera'} />
  );
  const openStage = () =>
    isFinished
      ? navigation.navigate('Gallery', { rentalId: record.rental.id, stageKind })
      : detail.openCapture(stageKind);

  return (
    <Row gap="xs" isWrapping isSpread>
      <Touchable
        aria-label={joinLabels(STAGE_LABELS[stageKind], progress, isFinished && 'Finished')}
        onPress={openStage}
        style={styles.stageHeading}
      >
        {!isNarrow && disc}
        <Stack style={styles.stageTitle}>
          <Text variant="cardTitle">{STAGE_LABELS[stageKind]}</Text>
          <Text variant="secondary" color="textSecondary">
            {progress}
          </Text>
        </Stack>
      </Touchable>
      {status === 'inProgress' && <Badge icon="time" label="In progress" tone="warning" />}
      {isFinished && (
        <TimestampBadge timestamp={findTimestamp(record, getMainPhotoSet(record, stageKind).id)} />
      )}
    </Row>
  );
}

function StageLinks({ detail, stageKind }: StageCardProps) {
  const styles = useStyles();
  const { status } = detail.record.stages[stageKind];
  const isFinishNext = getNextStep(detail.record).action === 'finish';
  const hasPhotos = getStagePhotos(detail.record, stageKind).length > 0;
  return (
    <Row isSpread isWrapping style={styles.stageLinks}>
      <StageLink
        icon="create-outline"
        text="Details"
        label={`${STAGE_LABELS[stageKind]} details: readings and note`}
        onPress={() => detail.openStageForm(stageKind)}
      />
      {status === 'finished' && (
        <StageLink
          icon="add"
          text="Add more photos"
          label={`Add more photos to ${stageKind}`}
          onPress={() => detail.openCapture(stageKind, { kind: 'checklist' })}
        />
      )}
      {status === 'inProgress' && hasPhotos && !isFinishNext && (
        <StageLink
          icon="checkmark-circle-outline"
          text={`Finish ${stageKind}`}
          label={`Finish ${stageKind}`}
          onPress={() => detail.openFinishSheet(stageKind)}
        />
      )}
    </Row>
  );
}

function StageLink(props: { icon: IconName; text: string; label: string; onPress(): void }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={props.label} onPress={props.onPress} style={styles.link}>
      <Icon name={props.icon} />
      <Text variant="secondaryStrong">{props.text}</Text>
    </Touchable>
  );
}
