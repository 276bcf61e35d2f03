import type { Transaction } from '../database/database';
import { insertTimelineEvent } from '../database/timelineQueries';
import type { Instant, TimelineEvent, TimelineEventType } from '../domain/types';
import type { ServiceContext } from './context';
import { createId } from './createId';

/** An instant with the device's offset at that instant. */
export interface DeviceTime {
  at: Instant;
  utcOffsetMinutes: number;
}

export function getDeviceTime(
  { platform: { clock } }: ServiceContext,
  date = clock.now(),
): DeviceTime {
  return { at: date.toISOString(), utcOffsetMinutes: clock.getUtcOffsetMinutes(date) };
}

interface TimelineEventInput {
  rentalId: string;
  type: TimelineEventType;
  detail?: string | null;
  /** Defaults to the current time. */
  time?: DeviceTime;
}

export function createTimelineEvent(
  context: ServiceContext,
  { rentalId, type, detail = null, time = getDeviceTime(context) }: TimelineEventInput,
): TimelineEvent {
  return { id: createId(), rentalId, type, detail, ...time };
}

/** Inserts the event in the caller's transaction, so that it commits with the change it records. */
export function recordTimelineEvent(
  context: ServiceContext,
  tx: Transaction,
  input: TimelineEventInput,
): Promise<void> {
  return insertTimelineEvent(tx, createTimelineEvent(context, input));
}
