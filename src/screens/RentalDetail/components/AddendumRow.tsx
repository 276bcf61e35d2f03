import { Badge, Divider, Row, Text } from '../../../components/ui';
import { formatCount, joinLabels } from '../../../domain/format';
import { describeAddendumDates } from '../../../domain/labels';
import { findTimestamp, getSetPhotos, isDeleted } from '../../../domain/rentalRecord';
import type { PhotoSet } from '../../../domain/types';
import type { RentalDetail } from '../useRentalDetailScreen';
import { TimestampBadge, TimestampNotice } from './TimestampStatus';

export function AddendumRow({ detail, photoSet }: { detail: RentalDetail; photoSet: PhotoSet }) {
  const { record } = detail;
  const photoCount = getSetPhotos(record, photoSet.id).filter((photo) => !isDeleted(photo)).length;
  return (
    <>
      <Divider />
      <Row isSpread isWrapping>
        <Text variant="secondary">
          {joinLabels(describeAddendumDates(record, photoSet), formatCount(photoCount, 'photo'))}
        </Text>
        {photoSet.finishedAt === null ? (
          <Badge icon="time" label="Not finished" tone="warning" />
        ) : (
          <TimestampBadge timestamp={findTimestamp(record, photoSet.id)} />
        )}
      </Row>
      <TimestampNotice record={record} photoSet={photoSet} />
    </>
  );
}
