import { MEGABYTE } from './limits';
import type { CalendarDate, Coordinates, Instant } from './types';

// In every function here, an undefined `locale` means the device's locale.

const DATE_STYLES = {
  dayMonth: { day: 'numeric', month: 'short' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayDate: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  time: { timeStyle: 'short' },
  preciseTime: { timeStyle: 'medium' },
  dateTime: { dateStyle: 'medium', timeStyle: 'short' },
  preciseDateTime: { dateStyle: 'medium', timeStyle: 'medium' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

// Constructing a formatter costs far more than using one.
const dateFormatters = new Map<string, Intl.DateTimeFormat>();
const numberFormatters = new Map<string | undefined, Intl.NumberFormat>();

function getDateFormatter(style: DateStyle, locale?: string): Intl.DateTimeFormat {
  const cacheKey = `${style}|${locale}`;
  const formatter =
    dateFormatters.get(cacheKey) ??
    new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' });
  dateFormatters.set(cacheKey, formatter);
  return formatter;
}

function getWallClockTime(instant: Instant, utcOffsetMinutes: number): Date {
  return new Date(Date.parse(instant) + utcOffsetMinutes * 60_000);
}

/** Formats `instant` as a clock at `utcOffsetMinutes` showed it, whatever the device's time zone. */
export function formatInstant(
  instant: Instant,
  utcOffsetMinutes: number,
  style: DateStyle,
  locale?: string,
): string {
  return getDateFormatter(style, locale).format(getWallClockTime(instant, utcOffsetMinutes));
}

export function toCalendarDate(instant: Instant, utcOffsetMinutes: number): CalendarDate {
  return getWallClockTime(instant, utcOffsetMinutes).toISOString().slice(0, 10);
}

export function formatCalendarDate(date: CalendarDate, style: DateStyle, locale?: string): string {
  return formatInstant(`${date}T00:00:00.000Z`, 0, style, locale);
}

/** "UTC+0", "UTC-8" or "UTC+5:30". */
export function formatUtcOffset(utcOffsetMinutes: number): string {
  const sign = utcOffsetMinutes < 0 ? '-' : '+';
  const hours = Math.floor(Math.abs(utcOffsetMinutes) / 60);
  const minutes = Math.abs(utcOffsetMinutes) % 60;
  return `UTC${sign}${hours}${minutes === 0 ? '' : `:${String(minutes).padStart(2, '0')}`}`;
}

/** `formatInstant` followed by the offset, for example "09:42 (UTC+1)". */
export function formatInstantWithOffset(
  instant: Instant,
  utcOffsetMinutes: number,
  style: DateStyle,
  locale?: string,
): string {
  const text = formatInstant(instant, utcOffsetMinutes, style, locale);
  return `${text} (${formatUtcOffset(utcOffsetMinutes)})`;
}

export function formatNumber(value: number, locale?: string): string {
  const formatter =
    numberFormatters.get(locale) ?? new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  numberFormatters.set(locale, formatter);
  return formatter.format(value);
}

/** "1 photo" or "2 photos". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatByteLength(byteLength: number): string {
  if (byteLength >= 1_000 * MEGABYTE) {
    return `${formatNumber(byteLength / (1_000 * MEGABYTE))} GB`;
  }
  if (byteLength >= MEGABYTE) {
    return `${formatNumber(byteLength / MEGABYTE)} MB`;
  }
  return `${formatNumber(Math.ceil(byteLength / 1_000))} KB`;
}

export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinLabels(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "a", "a and b" or "a, b and c". Hermes has no Intl.ListFormat. */
export function joinAsList(items: string[]): string {
  return [items.slice(0, -1).join(', '), ...items.slice(-1)].filter(Boolean).join(' and ');
}
