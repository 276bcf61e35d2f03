import type { SlotKey } from './slots';
import type { Photo, RentalRecord } from './types';
import { type ZoneKey, ZONES } from './zones';

/**
 * Every photo that shows `zone`, from all photo sets and including deleted ones: damage photos of
 * the zone first, then the views that show it, clearest first.
 */
export function getClaimPhotos(record: RentalRecord, zone: ZoneKey): Photo[] {
  const getViewPhotos = (slotKey: SlotKey) =>
    record.photos.filter((photo) => photo.slotKey === slotKey);
  return [
    ...record.photos.filter((photo) => photo.zone === zone),
    ...ZONES[zone].slotKeys.flatMap(getViewPhotos),
  ];
}
