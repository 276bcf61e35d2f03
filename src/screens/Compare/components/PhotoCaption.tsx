import { ImportedBadge } from '../../../components/photo/ImportedBadge';
import { Row, Text } from '../../../components/ui';
import { formatInstant } from '../../../domain/format';
import { describePhotoOrigin, STAGE_LABELS } from '../../../domain/labels';
import type { Photo, RentalRecord, StageKind } from '../../../domain/types';

interface PhotoCaptionProps {
  record: RentalRecord;
  stageKind: StageKind;
  photo: Photo | undefined;
}

/** The stage and the time as two siblings, for the parent to arrange. */
export function PhotoCaption({ record, stageKind, photo }: PhotoCaptionProps) {
  return (
    <>
      <Row isWrapping>
        <Text variant="secondaryStrong">
          {photo ? describePhotoOrigin(record, photo) : STAGE_LABELS[stageKind]}
        </Text>
        {photo?.source === 'imported' && <ImportedBadge />}
      </Row>
      {photo && (
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {formatInstant(photo.capturedAt, photo.utcOffsetMinutes, 'dateTime')}
        </Text>
      )}
    </>
  );
}
