import { findSlotPhoto, getMainPhotoSet } from './rentalRecord';
import { GUIDED_SLOT_KEYS, OPTIONAL_SLOT_KEYS, type SlotKey } from './slots';
import type { Photo, RentalRecord } from './types';

/** The main sets' photos of one slot. A missing photo is shown as "Not captured". */
export interface SlotPair {
  slotKey: SlotKey;
  pickup: Photo | undefined;
  return: Photo | undefined;
}

/** All 22 guided slots in lap order, then the optional slots that have a photo. */
export function getSlotPairs(record: RentalRecord): SlotPair[] {
  const pickupSetId = getMainPhotoSet(record, 'pickup').id;
  const returnSetId = getMainPhotoSet(record, 'return').id;
  const createPair = (slotKey: SlotKey): SlotPair => ({
    slotKey,
    pickup: findSlotPhoto(record, pickupSetId, slotKey),
    return: findSlotPhoto(record, returnSetId, slotKey),
  });
  return [
    ...GUIDED_SLOT_KEYS.map(createPair),
    ...OPTIONAL_SLOT_KEYS.map(createPair).filter((pair) => pair.pickup ?? pair.return),
  ];
}
