import { joinLabels } from '../../domain/format';
import { describePhotoSet, describePhotoSubject } from '../../domain/labels';
import { getPhotoSet } from '../../domain/rentalRecord';
import type { Photo, RentalRecord } from '../../domain/types';

/** For example "Return · Front left wheel". */
export function describePhotoForTimeline(record: RentalRecord, photo: Photo): string {
  const photoSet = getPhotoSet(record, photo.photoSetId);
  return joinLabels(describePhotoSet(photoSet), describePhotoSubject(record, photo));
}
