import { formatManifestCsv } from '../../../src/evidence/package/manifestCsv';

const HEADER = 'stage,slotKey,file,source,capturedAt,lat,lon,sha256,note\r\n';

const PHOTO = {
  stage: 'pickup',
  slotKey: 'odometer',
  file: 'originals/pickup/01-odometer.jpg',
  source: 'camera',
  capturedAt: '2026-10-12T08:00:00.000Z',
  lat: -33.9,
  lon: -70.6,
  sha256: 'abc',
  note: null,
  width: 4_000,
};

const formatRow = (changes) =>
  formatManifestCsv([{ ...PHOTO, ...changes }]).slice(1 + HEADER.length, -2);
const formatNoteCell = (note) => formatRow({ note }).split(',abc,')[1];

test('the file has a byte order mark, the nine columns and CRLF line endings', () => {
  expect(formatManifestCsv([PHOTO])).toBe(
    `\uFEFF${HEADER}pickup,odometer,originals/pickup/01-odometer.jpg,Camera,` +
      '2026-10-12T08:00:00.000Z,-33.9,-70.6,abc,\r\n',
  );
});

test('an imported photo reads Imported', () => {
  expect(formatRow({ source: 'imported' }).split(',')[3]).toBe('Imported');
});

test('an omitted file and a missing position are empty cells', () => {
  expect(formatRow({ file: null, lat: null, lon: null })).toBe(
    'pickup,odometer,,Camera,2026-10-12T08:00:00.000Z,,,abc,',
  );
});

test('commas, quotes and line breaks in a note are quoted', () => {
  expect(formatNoteCell('5" scuff, low\nleft')).toBe('"5"" scuff, low\nleft"');
});

test.each(['=', '+', '-', '@', '\t', '\r'])(
  'a note starting with %j gets an apostrophe',
  (prefix) => {
    expect(formatNoteCell(`${prefix}1\nsecond line`)).toBe(`"'${prefix}1\nsecond line"`);
  },
);
