import { formatInstant, formatInstantWithOffset, toCalendarDate } from '../domain/format';
import { findTimestamp } from '../domain/rentalRecord';
import type { Instant, Photo, PhotoSet, RentalRecord, TimestampStatus } from '../domain/types';

/** The report is in English, so its dates and numbers do not follow the device's locale. */
export const REPORT_LOCALE = 'en-GB';

export const WATERMARK = 'Preview – not a complete evidence package';
export const NOT_CAPTURED = 'Not captured';
export const LISTED_LABEL = 'Listed on the check-out sheet';

const MISSING_TIMESTAMP_LABELS: Record<Exclude<TimestampStatus, 'granted'>, string> = {
  pending: 'Requested, not yet received',
  failed: 'Requested, not granted',
  skipped: 'Not requested',
};

/** For example "4 Jan 2027, 09:42:18 (UTC+1)". */
export function formatLocalTime(instant: Instant, utcOffsetMinutes: number): string {
  return formatInstantWithOffset(instant, utcOffsetMinutes, 'preciseDateTime', REPORT_LOCALE);
}

export function formatLocalMinute(instant: Instant, utcOffsetMinutes: number): string {
  return formatInstantWithOffset(instant, utcOffsetMinutes, 'dateTime', REPORT_LOCALE);
}

/** For example "4 Jan 2027, 09:42–09:50 (UTC+1)". */
export function formatCaptureSpan(first: Photo, last: Photo): string {
  const { utcOffsetMinutes } = first;
  const start = formatLocalMinute(first.capturedAt, utcOffsetMinutes);
  const end = formatLocalMinute(last.capturedAt, last.utcOffsetMinutes);
  if (start === end) {
    return start;
  }
  const isSameDay =
    last.utcOffsetMinutes === utcOffsetMinutes &&
    toCalendarDate(first.capturedAt, utcOffsetMinutes) ===
      toCalendarDate(last.capturedAt, utcOffsetMinutes);
  if (!isSameDay) {
    return `${start} to ${end}`;
  }
  const startTime = formatInstant(first.capturedAt, utcOffsetMinutes, 'dateTime', REPORT_LOCALE);
  const endTime = formatInstantWithOffset(last.capturedAt, utcOffsetMinutes, 'time', REPORT_LOCALE);
  return `${startTime}–${endTime}`;
}

/** When the renter finished `photoSet`, by the device's clock. */
export function describeFinish({ finishedAt, utcOffsetMinutes }: PhotoSet): string {
  return finishedAt === null ? 'Not finished' : formatLocalTime(finishedAt, utcOffsetMinutes);
}

/**
 * The time that the authority signed for `photoSet`, or why there is none. It is in the set's
 * offset, so that a reader can compare it with the photos' times.
 */
export function describeTimestamp(record: RentalRecord, photoSet: PhotoSet): string {
  if (photoSet.finishedAt === null) {
    return 'None: not finished';
  }
  const { status, genTime } = findTimestamp(record, photoSet.id) ?? { status: 'skipped' };
  if (status !== 'granted') {
    return MISSING_TIMESTAMP_LABELS[status];
  }
  return genTime ? formatLocalTime(genTime, photoSet.utcOffsetMinutes) : 'Granted';
}

/** Who signed the timestamp of `photoSet` and when in UTC, as OpenSSL prints it; null if nobody did. */
export function describeSignature(record: RentalRecord, photoSet: PhotoSet): string | null {
  const timestamp = findTimestamp(record, photoSet.id);
  if (timestamp?.status !== 'granted' || timestamp.genTime === null) {
    return null;
  }
  const time = formatInstant(timestamp.genTime, 0, 'preciseTime', REPORT_LOCALE);
  return `${timestamp.authority} at ${time} UTC`;
}
