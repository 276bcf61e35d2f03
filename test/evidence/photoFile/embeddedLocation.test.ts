import {
  addCompressedPngText,
  createImage,
  FORMATS,
  GPS_TAGS,
  GPS_XMP,
  inspectBytes,
} from './imageBytes';

async function hasLocation(...parts) {
  return (await inspectBytes(Buffer.concat(parts))).fields.hasEmbeddedLocation;
}

function createJpeg(gpsTags = {}) {
  return createImage().withExif({ IFD3: gpsTags }).jpeg().toBuffer();
}

describe.each(FORMATS)('a %s file', (_name, _mimeType, encode) => {
  test('with EXIF but no GPS has no location', async () => {
    const image = createImage().withExif({ IFD0: { Make: 'Test' } });

    expect(await hasLocation(await encode(image))).toBe(false);
  });

  test('with EXIF GPS has a location', async () => {
    expect(await hasLocation(await encode(createImage().withExif({ IFD3: GPS_TAGS })))).toBe(true);
  });

  test('with GPS only in XMP has a location', async () => {
    expect(await hasLocation(await encode(createImage().withXmp(GPS_XMP)))).toBe(true);
  });
});

test('GPS 0,0 is neither a position nor a location', async () => {
  const zero = '0/1 0/1 0/1';
  const bytes = await createJpeg({ ...GPS_TAGS, GPSLatitude: zero, GPSLongitude: zero });

  expect(await inspectBytes(bytes)).toMatchObject({
    exif: { position: null },
    fields: { hasEmbeddedLocation: false },
  });
});

test('a latitude without a longitude is a location but not a position', async () => {
  const bytes = await createJpeg({ GPSLatitude: GPS_TAGS.GPSLatitude });

  expect(await inspectBytes(bytes)).toMatchObject({
    exif: { position: null },
    fields: { hasEmbeddedLocation: true },
  });
});

test('GPS in an appended image is a location', async () => {
  expect(await hasLocation(await createJpeg(), await createJpeg(GPS_TAGS))).toBe(true);
});

test('an appended image without GPS is not a location', async () => {
  expect(await hasLocation(await createJpeg(), await createJpeg())).toBe(false);
});

test('the location of a motion photo’s video is found across a window boundary', async () => {
  const videoData = Buffer.alloc(128 * 1024 - 2);
  const locationAtom = Buffer.from('\xa9xyz\0\x12\x15\xc7+51.5000-000.2500/', 'latin1');

  expect(await hasLocation(await createJpeg(), videoData, locationAtom)).toBe(true);
});

test('EXIF that cannot be parsed counts as a location', async () => {
  const bytes = await createJpeg();
  bytes.write('??', bytes.indexOf('Exif\0\0') + 6);

  expect(await hasLocation(bytes)).toBe(true);
});

test.each([
  ['Raw profile type exif', true],
  ['Raw profile type APP1', true],
  ['Raw profile type icc', false],
  ['Software', false],
])('compressed PNG text named "%s" counts as a location: %s', async (keyword, isLocation) => {
  const png = addCompressedPngText(await createImage().png().toBuffer(), keyword, '45786966');

  expect(await hasLocation(png)).toBe(isLocation);
});
