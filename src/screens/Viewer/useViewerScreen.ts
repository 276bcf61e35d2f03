import { useState } from 'react';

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

  const [requestedIndex, setRequestedIndex] = useState(() =>
    photos.findIndex(({ id }) => id === photoId),
  );
  const clampIndex = (value: number) => Math.max(0, Math.min(value, photos.length - 1));
  const index = clampIndex(requestedIndex);
  const [openSheet, setOpenSheet] = useState<'note' | 'delete' | null>(null);

  return {
    /** Undefined once the last photo has been deleted. */
    photo: photos[index],
    photos,
    index,
    photoCount: photos.length,
    moveBy: (step: number) => setRequestedIndex(clampIndex(index + step)),
    openSheet,
    setOpenSheet,
  };
}
