import type { SlotKey } from './slots';
import type { ZoneKey } from './zones';

/** Where a new photo belongs: a slot, a new damage mark in `zone`, or an existing mark. */
export type PhotoTarget =
  | { slotKey: Exclude<SlotKey, 'damage'> }
  | { slotKey: 'damage'; zone: ZoneKey }
  | { slotKey: 'damage'; damageMarkId: string };
