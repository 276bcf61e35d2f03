import { z } from 'zod';

import { SLOT_KEYS, type SlotKey } from './slots';
import { STAGE_KINDS, type StageKind } from './types';
import { ZONE_KEYS, type ZoneKey } from './zones';

/** Where a new photo belongs: a slot, a new damage mark in `zone`, or an existing mark. */
export type PhotoTarget =
  | { slotKey: Exclude<SlotKey, 'damage'> }
  | { slotKey: 'damage'; zone: ZoneKey }
  | { slotKey: 'damage'; damageMarkId: string };

export interface PhotoDestination {
  rentalId: string;
  stageKind: StageKind;
  target: PhotoTarget;
}

/** The database has no constraint on slot and zone keys, so that a release can add some. */
export const photoDestinationSchema = z.object({
  rentalId: z.string(),
  stageKind: z.enum(STAGE_KINDS),
  target: z.union([
    z.object({ slotKey: z.enum(SLOT_KEYS).exclude(['damage']) }),
    z.object({ slotKey: z.literal('damage'), damageMarkId: z.string() }),
    z.object({ slotKey: z.literal('damage'), zone: z.enum(ZONE_KEYS) }),
  ]),
}) satisfies z.ZodType<PhotoDestination>;
