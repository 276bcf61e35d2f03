import { useDisplayLayout } from '../../../components/layout';
import { PhotoMosaic } from '../../../components/photo/PhotoMosaic';
import { Divider } from '../../../components/ui';
import type { Photo, RentalRecord } from '../../../domain/types';

const PAGE_SIZE = 12;
const COLUMN_COUNT = 3;

interface NearbyPhotosProps {
  record: RentalRecord;
  photos: Photo[];
  /** The position of the shown photo in `photos`. */
  index: number;
  onMove(step: number): void;
}

/** The page of thumbnails that holds the shown photo, where a tall side panel has room for it. */
export function NearbyPhotos({ record, photos, index, onMove }: NearbyPhotosProps) {
  const { hasTallPanes, isLandscape, fold } = useDisplayLayout();
  if (!hasTallPanes || !(isLandscape || fold) || photos.length < 2) {
    return null;
  }
  const startIndex = index - (index % PAGE_SIZE);
  return (
    <>
      <Divider />
      <PhotoMosaic
        record={record}
        photos={photos.slice(startIndex, startIndex + PAGE_SIZE)}
        columnCount={COLUMN_COUNT}
        onSelect={(pageIndex) => onMove(startIndex + pageIndex - index)}
      />
    </>
  );
}
