import type { Clock } from '../platform/device';
import type { Photo } from './types';

export type CaptureTime = Pick<Photo, 'capturedAt' | 'utcOffsetMinutes' | 'timeSource'>;

export interface ExifTime {
  dateTimeOriginal: string | null;
  offsetTimeOriginal: string | null;
}

const MINUTE_MS = 60_000;
const MAX_OFFSET_MINUTES = 14 * 60;
const MIN_YEAR = 1900;

/** The standard is `YYYY:MM:DD HH:mm:ss`, but cameras also write other separators and no seconds. */
const DATE_TIME_PATTERN = /^\s*(\d{4})\D+(\d\d?)\D+(\d\d?)\D+(\d\d?)\D+(\d\d?)(?:[:.\- ]+(\d\d?))?/;
const OFFSET_PATTERN = /^\s*([+-])(\d\d):?([0-5]\d)\s*$/;

/** The wall-clock time as if it were UTC, in epoch milliseconds. Null unless it is a real date. */
function parseWallClockMs(text: string): number | null {
  const parts = DATE_TIME_PATTERN.exec(text)?.slice(1) ?? [];
  const [year, month, day, hour, minute, second] = parts.map((part = '0') => part.padStart(2, '0'));
  const isoText = `${year}-${month}-${day}T${hour}:${minute}:${second}.000Z`;
  const date = new Date(isoText);
  // `Date` turns 30 February into a day in March.
  const isRealDate = date.getUTCFullYear() >= MIN_YEAR && date.toISOString() === isoText;
  return isRealDate ? date.getTime() : null;
}

function parseOffsetMinutes(text: string): number | null {
  const [, sign, hours, minutes] = OFFSET_PATTERN.exec(text) ?? [];
  const magnitude = Number(hours) * 60 + Number(minutes);
  if (!(magnitude <= MAX_OFFSET_MINUTES)) {
    return null;
  }
  return sign === '-' ? 0 - magnitude : magnitude;
}

/** The second lookup corrects the first within hours of a daylight-saving change. */
function getDeviceOffsetAtWallClock(clock: Clock, wallClockMs: number): number {
  const estimate = clock.getUtcOffsetMinutes(new Date(wallClockMs));
  return clock.getUtcOffsetMinutes(new Date(wallClockMs - estimate * MINUTE_MS));
}

/** An import's time: its EXIF original date if that is usable, and otherwise the current time. */
export function resolveImportTime(exifTime: ExifTime, clock: Clock): CaptureTime {
  const wallClockMs = parseWallClockMs(exifTime.dateTimeOriginal ?? '');
  if (wallClockMs === null) {
    const now = clock.now();
    return {
      capturedAt: now.toISOString(),
      utcOffsetMinutes: clock.getUtcOffsetMinutes(now),
      timeSource: 'importTime',
    };
  }
  const exifOffsetMinutes = parseOffsetMinutes(exifTime.offsetTimeOriginal ?? '');
  const utcOffsetMinutes = exifOffsetMinutes ?? getDeviceOffsetAtWallClock(clock, wallClockMs);
  return {
    capturedAt: new Date(wallClockMs - utcOffsetMinutes * MINUTE_MS).toISOString(),
    utcOffsetMinutes,
    timeSource: exifOffsetMinutes === null ? 'exifAssumedOffset' : 'exif',
  };
}
