import { describePhotoSubject } from '../../domain/labels';
import { getPhotoSet, isAddendum } from '../../domain/rentalRecord';
import { isMultiPhotoSlot } from '../../domain/slots';
import type { Photo } from '../../domain/types';
import type { ReportContext } from '../context';
import { createRowTitle, type Section } from '../parts/headings';
import { createLargePhoto } from '../parts/largePhoto';

/** The views among `photos` that an addendum holds. Its damage and paperwork have their own sections. */
export function createAddendaSection(context: ReportContext, photos: Photo[]): Section {
  const { record } = context.model;
  const blocks = photos
    .filter((photo) => isAddendum(getPhotoSet(record, photo.photoSetId)))
    .filter((photo) => !isMultiPhotoSlot(photo.slotKey))
    .flatMap((photo) => {
      const title = describePhotoSubject(record, photo);
      return [createRowTitle(context.fonts, title), ...createLargePhoto(context, title, photo)];
    });
  return {
    title: 'Added later',
    introduction:
      'These photos were added after a stage was finished. That stage’s timestamp does not cover them.',
    blocks,
  };
}
