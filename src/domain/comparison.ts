import { getDamageMarkDetails } from './damageMarks';
import { describeDamageMark } from './labels';
import { getSlotPairs } from './photoPairs';
import { isDeleted } from './rentalRecord';
import { getSlot } from './slots';
import type { Photo, RentalRecord, StageKind } from './types';

export interface Comparison {
  id: string;
  label: string;
  pickup: Photo | undefined;
  return: Photo | undefined;
}

function getDamageComparisons(record: RentalRecord): Comparison[] {
  return getDamageMarkDetails(record).flatMap((mark) => {
    const { id, photos } = mark;
    const getMarkPhotos = (stageKind: StageKind) =>
      [...photos[stageKind], ...photos.addendum].filter(
        (photo) => photo.stageId === record.stages[stageKind].id && !isDeleted(photo),
      );
    const pickupPhotos = getMarkPhotos('pickup');
    const returnPhotos = getMarkPhotos('return');
    // The side with fewer photos repeats its last, so that every photo has something beside it.
    const pairCount = Math.max(pickupPhotos.length, returnPhotos.length);
    return Array.from({ length: pairCount }, (_, index) => ({
      id: `${id}-${index}`,
      label: describeDamageMark(mark),
      pickup: pickupPhotos[index] ?? pickupPhotos.at(-1),
      return: returnPhotos[index] ?? returnPhotos.at(-1),
    }));
  });
}

/** The pairs that Compare steps through: every slot, then every damage mark. */
export function getComparisons(record: RentalRecord): Comparison[] {
  const slotComparisons = getSlotPairs(record).map(({ slotKey, ...photos }) => ({
    id: slotKey,
    label: getSlot(slotKey, record.rental.powerType).label,
    ...photos,
  }));
  return [...slotComparisons, ...getDamageComparisons(record)];
}
