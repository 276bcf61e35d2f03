import { useDisplayLayout } from '../../../components/layout';
import { PhotoMosaic } from '../../../components/photo/PhotoMosaic';
import { Card, ListRow, SectionTitle } from '../../../components/ui';
import { formatCount, formatInstant, joinLabels } from '../../../domain/format';
import { STAGE_LABELS } from '../../../domain/labels';
import { getStagePhotos } from '../../../domain/rentalRecord';
import { type RentalRecord, STAGE_KINDS, type StageKind } from '../../../domain/types';

const COLUMN_COUNT = 4;

/** What the timeline's events add up to: one card for each stage. */
export function RentalOverview({ record }: { record: RentalRecord }) {
  return (
    <>
      <SectionTitle title="At a glance" />
      {STAGE_KINDS.map((stageKind) => (
        <StageOverview key={stageKind} record={record} stageKind={stageKind} />
      ))}
    </>
  );
}

function StageOverview({ record, stageKind }: { record: RentalRecord; stageKind: StageKind }) {
  const rowCount = useDisplayLayout().hasTallPanes ? 2 : 1;
  const photos = getStagePhotos(record, stageKind);
  const [firstPhoto] = photos;
  const title = STAGE_LABELS[stageKind];
  if (!firstPhoto) {
    return (
      <Card>
        <ListRow icon="camera-outline" title={title} subtitle="No photos yet" />
      </Card>
    );
  }
  const date = formatInstant(firstPhoto.savedAt, firstPhoto.utcOffsetMinutes, 'date');
  return (
    <Card>
      <ListRow title={title} subtitle={joinLabels(date, formatCount(photos.length, 'photo'))} />
      <PhotoMosaic
        record={record}
        photos={photos.slice(0, rowCount * COLUMN_COUNT)}
        columnCount={COLUMN_COUNT}
      />
    </Card>
  );
}
