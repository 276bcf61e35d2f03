import type { Transaction } from '../database/database';
import { insertTimelineEvent } from '../database/timelineQueries';
import type { TimelineEventType } from '../domain/types';
import type { ServiceContext } from './context';
import { createId } from './createId';
import { type DeviceTime, getDeviceTime } from './deviceTime';

interface TimelineEventInput {
  rentalId: string;
  type: TimelineEventType;
  detail?: string | null;
  /** Defaults to the current time. */
  time?: DeviceTime;
}

/** Inserts the event in the caller's transaction, so that it commits with the change it records. */
export function recordTimelineEvent(
  context: ServiceContext,
  tx: Transaction,
  { rentalId, type, detail = null, time = getDeviceTime(context) }: TimelineEventInput,
): Promise<void> {
  return insertTimelineEvent(tx, { id: createId(), rentalId, type, detail, ...time });
}
