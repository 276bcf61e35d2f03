import { resolveImportTime } from '../../src/domain/importTime';

const NOW = '2026-12-01T12:00:00.000Z';

/** New York in 2026: daylight-saving time runs from 8 March 07:00 UTC to 1 November 06:00 UTC. */
const clock = {
  now: () => new Date(NOW),
  getUtcOffsetMinutes: (date) =>
    date >= new Date('2026-03-08T07:00Z') && date < new Date('2026-11-01T06:00Z') ? -240 : -300,
};

function resolveTime(dateTimeOriginal, offsetTimeOriginal = null) {
  return resolveImportTime({ dateTimeOriginal, offsetTimeOriginal }, clock);
}

test.each([
  ['+05:30', '2026-07-10T09:46:55.000Z', 330],
  ['-03:30', '2026-07-10T18:46:55.000Z', -210],
  ['-00:00', '2026-07-10T15:16:55.000Z', 0],
])('the EXIF offset %s is applied and kept', (offset, capturedAt, utcOffsetMinutes) => {
  expect(resolveTime('2026:07:10 15:16:55', offset)).toEqual({
    capturedAt,
    utcOffsetMinutes,
    timeSource: 'exif',
  });
});

test.each([null, '   :  ', '+25:00'])(
  'with the offset %j, the device’s offset on that date is assumed',
  (offset) => {
    expect(resolveTime('2026:07:10 15:16:55', offset)).toEqual({
      capturedAt: '2026-07-10T19:16:55.000Z',
      utcOffsetMinutes: -240,
      timeSource: 'exifAssumedOffset',
    });
  },
);

test('a time just after the clocks went forward gets the new offset', () => {
  expect(resolveTime('2026:03:08 03:30:00').capturedAt).toBe('2026-03-08T07:30:00.000Z');
});

test.each([
  '2026.07.10  15:06:00',
  '2026-07-10T15:06:00',
  '2026/7/10 15:6:0',
  '2026:07:10 15:06',
  '2026:07:10 15:06:00.123\0',
])('the non-standard date %j is read', (text) => {
  expect(resolveTime(text, '+00:00').capturedAt).toBe('2026-07-10T15:06:00.000Z');
});

test.each([null, '', '    :  :     :  :  ', '0000:00:00 00:00:00', '2026:02:30 10:00:00', 'soon'])(
  'the date %j gives the import time',
  (text) => {
    expect(resolveTime(text, '+02:00')).toEqual({
      capturedAt: NOW,
      utcOffsetMinutes: -300,
      timeSource: 'importTime',
    });
  },
);
