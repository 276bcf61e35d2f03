import { useDisplayLayout } from '../../../components/layout';
import { PhotoMosaic } from '../../../components/photo/PhotoMosaic';
import { Card, SectionTitle } from '../../../components/ui';
import { findSlotPhoto, getMainPhotoSet } from '../../../domain/rentalRecord';
import type { RentalRecord, StageKind } from '../../../domain/types';

const READING_SLOT_KEYS = ['odometer', 'energy_level'] as const;

/** The photos to copy the readings from, where a tall pane has room for them. */
export function DashboardPhotos({
  record,
  stageKind,
}: {
  record: RentalRecord;
  stageKind: StageKind;
}) {
  const { hasTallPanes } = useDisplayLayout();
  const { id } = getMainPhotoSet(record, stageKind);
  const photos = READING_SLOT_KEYS.flatMap((slotKey) => findSlotPhoto(record, id, slotKey) ?? []);
  if (!hasTallPanes || photos.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title="Your photos" />
      <Card>
        <PhotoMosaic record={record} photos={photos} columnCount={READING_SLOT_KEYS.length} />
      </Card>
    </>
  );
}
