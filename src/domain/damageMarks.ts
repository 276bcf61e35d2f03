import { describeAddedDate } from './labels';
import { getMainPhotoSet, getPhotoSet, isAddendum } from './rentalRecord';
import { type DamageMark, type Photo, type RentalRecord, STAGE_KINDS } from './types';

/** Where a mark was first recorded: a stage's main set, or any addendum. */
export const MARK_ORIGINS = [...STAGE_KINDS, 'addendum'] as const;
export type MarkOrigin = (typeof MARK_ORIGINS)[number];

export const MARK_ORIGIN_LABELS: Record<MarkOrigin, string> = {
  pickup: 'Marked at pickup',
  return: 'Marked at return',
  addendum: 'Added later',
};

export interface DamageMarkDetail extends DamageMark {
  origin: MarkOrigin;
  /** "Marked at pickup", "Marked at return" or "Added" with the date. */
  originLabel: string;
  /** The mark's photos, including deleted ones, grouped by the kind of set that holds them. */
  photos: Record<MarkOrigin, Photo[]>;
}

function groupPhotosByMarkId(photos: Photo[]): Map<string | null, Photo[]> {
  const groups = new Map<string | null, Photo[]>();
  for (const photo of photos) {
    const group = groups.get(photo.damageMarkId) ?? [];
    group.push(photo);
    groups.set(photo.damageMarkId, group);
  }
  return groups;
}

export function getDamageMarkDetails(record: RentalRecord, locale?: string): DamageMarkDetail[] {
  const pickupSetId = getMainPhotoSet(record, 'pickup').id;
  const returnSetId = getMainPhotoSet(record, 'return').id;
  const photosByMarkId = groupPhotosByMarkId(record.photos);

  return record.damageMarks.map((mark) => {
    const photoSet = getPhotoSet(record, mark.photoSetId);
    const photos = photosByMarkId.get(mark.id) ?? [];
    const addedAt = photos[0]?.savedAt ?? photoSet.createdAt;
    return {
      ...mark,
      origin: isAddendum(photoSet) ? 'addendum' : photoSet.stageKind,
      originLabel: isAddendum(photoSet)
        ? describeAddedDate(addedAt, photoSet.utcOffsetMinutes, locale)
        : MARK_ORIGIN_LABELS[photoSet.stageKind],
      photos: {
        pickup: photos.filter(({ photoSetId }) => photoSetId === pickupSetId),
        return: photos.filter(({ photoSetId }) => photoSetId === returnSetId),
        addendum: photos.filter(({ photoSetId }) => isAddendum(getPhotoSet(record, photoSetId))),
      },
    };
  });
}
