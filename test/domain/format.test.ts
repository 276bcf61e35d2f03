import {
  formatByteLength,
  formatCalendarDate,
  formatCoordinates,
  formatCount,
  formatInstant,
  formatUtcOffset,
  joinAsList,
  joinLabels,
  toCalendarDate,
} from '../../src/domain/format';

const LATE_EVENING_UTC = '2026-10-12T23:30:00.000Z';

test('an instant is shown in its stored offset', () => {
  expect(formatInstant(LATE_EVENING_UTC, 330, 'time', 'en-GB')).toBe('05:00');
});

test('a date follows the locale', () => {
  const dates = ['en-GB', 'en-US'].map((locale) =>
    formatInstant(LATE_EVENING_UTC, 0, 'date', locale),
  );

  expect(dates).toEqual(['12 Oct 2026', 'Oct 12, 2026']);
});

test.each([
  [60, '2026-10-13'],
  [-60, '2026-10-12'],
])('at an offset of %d minutes, the calendar date is %s', (utcOffsetMinutes, expected) => {
  expect(toCalendarDate(LATE_EVENING_UTC, utcOffsetMinutes)).toBe(expected);
});

test('a calendar date keeps its day', () => {
  expect(formatCalendarDate('2026-01-01', 'date', 'en-GB')).toBe('1 Jan 2026');
});

test.each([
  [0, 'UTC+0'],
  [-480, 'UTC-8'],
  [345, 'UTC+5:45'],
  [-210, 'UTC-3:30'],
])('an offset of %d minutes reads %s', (utcOffsetMinutes, expected) => {
  expect(formatUtcOffset(utcOffsetMinutes)).toBe(expected);
});

test.each([
  [0, '0 photos'],
  [1, '1 photo'],
  [2, '2 photos'],
])('a count of %d reads %s', (count, expected) => {
  expect(formatCount(count, 'photo')).toBe(expected);
});

test.each([
  [1, '1 KB'],
  [85_000, '85 KB'],
  [1_000_000, '1 MB'],
  [8_000_000_000, '8 GB'],
])('%d bytes read %s', (byteLength, expected) => {
  expect(formatByteLength(byteLength)).toBe(expected);
});

test('coordinates have five decimals', () => {
  expect(formatCoordinates({ lat: 51.5, lon: -0.1234567 })).toBe('51.50000, -0.12346');
});

test('absent labels are left out of a joined label', () => {
  expect(joinLabels('Pickup', null, '', false, 'Roof')).toBe('Pickup · Roof');
});

test.each([
  [['a'], 'a'],
  [['a', 'b'], 'a and b'],
  [['a', 'b', 'c'], 'a, b and c'],
])('the list %j reads "%s"', (items, expected) => {
  expect(joinAsList(items)).toBe(expected);
});
