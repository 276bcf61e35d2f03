import { getSetPhotos, getStagePhotoSets, isAddendum, isDeleted } from '../../domain/rentalRecord';
import type { Photo, PhotoSet, RentalRecord, StageKind } from '../../domain/types';

/** A photo, or an addendum's set, which is shown as the title of its photos. */
export type GridItem = PhotoSet | Photo;

export function createGridItems(record: RentalRecord, stageKind: StageKind): GridItem[] {
  return getStagePhotoSets(record, stageKind).flatMap((photoSet) => {
    const photos = getSetPhotos(record, photoSet.id).filter((photo) => !isDeleted(photo));
    return isAddendum(photoSet) && photos.length > 0 ? [photoSet, ...photos] : photos;
  });
}

/** Divides `items` between the two sides of a hinge. Addenda stay together with their titles. */
export function splitGridItems(items: GridItem[]): [GridItem[], GridItem[]] {
  const middleIndex = Math.ceil(items.length / 2);
  const firstTitleIndex = items.findIndex((item) => !('sha256' in item));
  const splitIndex = firstTitleIndex > 0 ? Math.min(middleIndex, firstTitleIndex) : middleIndex;
  return [items.slice(0, splitIndex), items.slice(splitIndex)];
}
