import { describePhotoOrigin, describePhotoSubject } from '../../domain/labels';
import type { RentalRecord } from '../../domain/types';
import { ListRow } from '../ui';

interface UnreadablePhotoListProps {
  record: RentalRecord;
  photoIds: string[];
}

export function UnreadablePhotoList({ record, photoIds }: UnreadablePhotoListProps) {
  return record.photos
    .filter(({ id }) => photoIds.includes(id))
    .map((photo) => (
      <ListRow
        key={photo.id}
        icon="alert-circle-outline"
        tone="warning"
        title={describePhotoSubject(record, photo)}
        subtitle={describePhotoOrigin(record, photo)}
      />
    ));
}
