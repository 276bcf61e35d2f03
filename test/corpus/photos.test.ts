import { readFileSync } from 'node:fs';
import { extname, join } from 'node:path';

import { resolveEvidencePath } from '../../src/services/paths';
import { computeSha256 } from '../support/computeSha256';
import { createTestServices } from '../support/createTestServices';
import { createRental, importPhoto } from '../support/factories';

const PHOTO_DIRECTORY = join(process.env.CORPUS_DIRECTORY, 'photos');
const DEVICE_OFFSET = '+01:00';
const EXTENSIONS = {
  'image/jpeg': '.jpg',
  'image/png': '.png',
  'image/heic': '.heic',
  'image/webp': '.webp',
};

const entries = JSON.parse(readFileSync(join(PHOTO_DIRECTORY, 'expected.json'), 'utf8'));

function getExpectedTime({ dateTimeOriginal, offsetTimeOriginal }, importedAt) {
  const [year, month, day, hour, minute, second = '00'] = dateTimeOriginal?.match(/\d+/g) ?? [];
  const hasOffset = /^[+-]\d\d:\d\d$/.test(offsetTimeOriginal);
  const offset = hasOffset ? offsetTimeOriginal : DEVICE_OFFSET;
  const date = new Date(`${year}-${month}-${day}T${hour}:${minute}:${second}${offset}`);
  if (Number.isNaN(date.getTime())) {
    return { capturedAt: importedAt.toISOString(), timeSource: 'importTime' };
  }
  return { capturedAt: date.toISOString(), timeSource: hasOffset ? 'exif' : 'exifAssumedOffset' };
}

function getExpectedLocation({ lat, lon }) {
  return lat || lon
    ? { lat: expect.closeTo(lat, 6), lon: expect.closeTo(lon, 6), hasEmbeddedLocation: true }
    : { lat: null, lon: null };
}

test.each(entries)('$file is imported byte for byte with its metadata', async (entry) => {
  const services = await createTestServices();
  services.clock.setUtcOffsetMinutes(60);
  const rentalId = await createRental(services);

  const photo = await importPhoto(services, { rentalId, path: join(PHOTO_DIRECTORY, entry.file) });

  const storedBytes = readFileSync(resolveEvidencePath(services.context, photo.filePath));
  expect(computeSha256(storedBytes)).toBe(entry.sha256);
  expect(extname(photo.filePath)).toBe(EXTENSIONS[entry.mimeType]);
  expect(photo).toMatchObject({
    source: 'imported',
    sha256: entry.sha256,
    byteLength: entry.byteLength,
    mimeType: entry.mimeType,
    width: entry.width,
    height: entry.height,
    orientation: entry.orientation >= 1 && entry.orientation <= 8 ? entry.orientation : 1,
    ...getExpectedTime(entry, services.clock.now()),
    ...getExpectedLocation(entry),
  });
});
