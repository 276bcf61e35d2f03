import { useState } from 'react';

import { useListIndex } from '../../components/useListIndex';
import { getPhotoSet, getStagePhotos } from '../../domain/rentalRecord';
import { type RentalRecord, STAGE_KINDS, type StageKind } from '../../domain/types';
import type { ScreenProps } from '../../navigation/routes';

function findStageKind(record: RentalRecord, photoId: string): StageKind {
  const photo = record.photos.find(({ id }) => id === photoId);
  return photo ? getPhotoSet(record, photo.photoSetId).stageKind : 'pickup';
}

export function useViewerScreen(record: RentalRecord, { route }: ScreenProps<'Viewer'>) {
  const { photoId, zone } = route.params;
  // Kept in state, because the first photo can be deleted while the viewer stays open.
  const [stageKind] = useState(() => findStageKind(record, photoId));
  const photos = zone
    ? STAGE_KINDS.flatMap((kind) => getStagePhotos(record, kind)).filter(
        (photo) => photo.zone === zone,
      )
    : getStagePhotos(record, stageKind);

  const { index, moveBy } = useListIndex(photos.length, () =>
    photos.findIndex(({ id }) => id === photoId),
  );

  const [openSheet, setOpenSheet] = useState<'note' | 'delete' | null>(null);

  return {
    /** Undefined once the last photo has been deleted. */
    photo: photos[index],
    photos,
    index,
    photoCount: photos.length,
    moveBy,
    openSheet,
    setOpenSheet,
  };
}
