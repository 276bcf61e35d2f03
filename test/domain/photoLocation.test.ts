import { toPhotoLocation } from '../../src/domain/photoLocation';

const CAPTURED_AT = '2026-10-12T08:00:00.000Z';
const CAPTURED_AT_MS = Date.parse(CAPTURED_AT);
const FIX = { lat: 0, lon: 32.5, accuracyM: 9, measuredAtMs: CAPTURED_AT_MS - 60_000 };

test('a fix on the equator that is one minute old is kept', () => {
  expect(toPhotoLocation(FIX, CAPTURED_AT)).toEqual({ lat: 0, lon: 32.5, accuracyM: 9 });
});

test.each([
  ['older than one minute', { measuredAtMs: CAPTURED_AT_MS - 60_001 }],
  ['from before the clock was set back', { measuredAtMs: CAPTURED_AT_MS + 3_600_000 }],
  ['at 0,0', { lon: 0 }],
  ['out of range', { lat: 91 }],
  ['that is not a number', { lat: NaN }],
  ['with a negative accuracy', { accuracyM: -1 }],
])('a fix %s is dropped', (_name, changes) => {
  expect(toPhotoLocation({ ...FIX, ...changes }, CAPTURED_AT).lat).toBeNull();
});
