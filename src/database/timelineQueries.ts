import { eq } from 'drizzle-orm';

import type { TimelineEvent } from '../domain/types';
import type { Transaction } from './database';
import { getInsertionOrder } from './insertionOrder';
import { timelineEvents } from './schema';

/** In the order in which they happened, also if the clock was set back between them. */
export async function listTimelineEvents(
  tx: Transaction,
  rentalId: string,
): Promise<TimelineEvent[]> {
  return tx
    .select()
    .from(timelineEvents)
    .where(eq(timelineEvents.rentalId, rentalId))
    .orderBy(getInsertionOrder(timelineEvents));
}

export async function insertTimelineEvent(tx: Transaction, event: TimelineEvent): Promise<void> {
  await tx.insert(timelineEvents).values(event);
}

export async function deleteTimelineEventRow(tx: Transaction, eventId: string): Promise<void> {
  await tx.delete(timelineEvents).where(eq(timelineEvents.id, eventId));
}
