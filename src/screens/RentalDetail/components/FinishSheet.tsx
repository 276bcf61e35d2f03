import {
  Button,
  ErrorNotice,
  Icon,
  LinkRow,
  Notice,
  Row,
  Sheet,
  Text,
} from '../../../components/ui';
import { formatCount } from '../../../domain/format';
import { countGuidedShots, findSlotPhoto, isAddendum } from '../../../domain/rentalRecord';
import { getOptionalSlotKeys, GUIDED_SLOT_KEYS } from '../../../domain/slots';
import type { PhotoSet } from '../../../domain/types';
import { useGetSettingsQuery } from '../../../redux/endpoints/settings';
import { useFinishPhotoSetMutation } from '../../../redux/endpoints/stages';
import { useRequestTimestampMutation } from '../../../redux/endpoints/timestamps';
import type { RentalDetail } from '../useRentalDetailScreen';

interface FinishSheetProps {
  detail: RentalDetail;
  photoSet: PhotoSet;
}

export function FinishSheet({ detail, photoSet }: FinishSheetProps) {
  const { record } = detail;
  const { stageKind } = photoSet;
  const [finishPhotoSet, mutation] = useFinishPhotoSetMutation();
  const [requestTimestamp] = useRequestTimestampMutation();
  const isTimestampDefault = useGetSettingsQuery().data?.isTimestampDefault;

  const finish = async (isTimestampRequested: boolean) => {
    const rentalId = record.rental.id;
    const { error } = await finishPhotoSet({ rentalId, stageKind, isTimestampRequested });
    if (error) {
      return;
    }
    if (isTimestampRequested) {
      requestTimestamp({ rentalId, photoSetId: photoSet.id });
    }
    detail.closeFinishSheet();
    if (stageKind === 'pickup' && !isAddendum(photoSet) && record.damageMarks.length > 0) {
      detail.openSheet({ kind: 'pickupMessage' });
    }
  };

  const renderButton = (isTimestampRequested: boolean) => (
    <Button
      label={isTimestampRequested ? 'Request independent timestamp' : 'Skip'}
      variant={isTimestampRequested === isTimestampDefault ? 'primary' : 'secondary'}
      isBusy={
        mutation.isLoading && mutation.originalArgs?.isTimestampRequested === isTimestampRequested
      }
      isDisabled={mutation.isLoading}
      onPress={() => finish(isTimestampRequested)}
    />
  );

  return (
    <Sheet
      title={isAddendum(photoSet) ? 'Finish added photos?' : `Finish ${stageKind}?`}
      message="This locks the photos. Any you add later are kept apart, with their own date."
      onClose={detail.closeFinishSheet}
      footer={
        <>
          <ErrorNotice error={mutation.error} />
          <TimestampExplanation />
          {renderButton(true)}
          {renderButton(false)}
        </>
      }
    >
      {!isAddendum(photoSet) && <LastChecks detail={detail} photoSet={photoSet} />}
    </Sheet>
  );
}

/** Belongs in the footer, so that it is visible whenever the request button is. */
function TimestampExplanation() {
  return (
    <Row gap="md">
      <Icon name="shield-checkmark" color="success" />
      <Text variant="secondary" color="textSecondary">
        A timestamp shows these photos existed by now. Only a fingerprint is sent, never a photo.
      </Text>
    </Row>
  );
}

/** What is still missing, and the optional steps worth taking before the car is left. */
function LastChecks({ detail, photoSet: { id, stageKind } }: FinishSheetProps) {
  const { record } = detail;
  const missingCount = GUIDED_SLOT_KEYS.length - countGuidedShots(record, stageKind);
  const optionalSlotKey = getOptionalSlotKeys(record.rental.powerType).find(
    (slotKey) => !findSlotPhoto(record, id, slotKey),
  );
  return (
    <>
      {missingCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(missingCount, 'shot')} will be listed as “Not captured”`}
          action={{
            label: 'Review',
            onPress: () => detail.openCapture(stageKind, { kind: 'checklist' }),
          }}
        />
      )}
      {optionalSlotKey && (
        <LinkRow
          icon="eye-outline"
          title="Often-missed shots"
          subtitle="Optional: roof, sills, keys and more"
          onPress={() => detail.openCapture(stageKind, { kind: 'slot', slotKey: optionalSlotKey })}
        />
      )}
      <LinkRow
        icon="document-text-outline"
        title="Paperwork"
        subtitle={`Optional: ${stageKind === 'pickup' ? 'agreement, damage sheet' : 'the return receipt'}`}
        onPress={() => detail.openCapture(stageKind, { kind: 'paperwork' })}
      />
      <LinkRow
        icon="speedometer-outline"
        title="Readings and note"
        subtitle="Optional: type in the odometer"
        onPress={() => detail.openStageForm(stageKind)}
      />
    </>
  );
}
