import { createReader } from 'exifreader/core';
import { tiff } from 'exifreader/formats';
import { gps } from 'exifreader/groups';
import {
  DateTimeOriginal,
  GPSDestLatitude,
  GPSDestLongitude,
  GPSLatitude,
  GPSLongitude,
  OffsetTimeOriginal,
  Orientation,
} from 'exifreader/tags/exif';

import type { ExifTime } from '../../domain/importTime';
import { isRealPosition } from '../../domain/photoLocation';
import type { Coordinates } from '../../domain/types';
import type { ByteRange } from '../../platform/files';
import { decodeLatin1, type RangeReader } from './rangeReader';

export interface ExifFields extends ExifTime {
  /** 1 if the tag is absent or invalid. */
  orientation: number;
  position: Coordinates | null;
  /** True also for coordinates that are too malformed to give a `position`. */
  hasGpsData: boolean;
}

const EMPTY_EXIF: ExifFields = {
  orientation: 1,
  dateTimeOriginal: null,
  offsetTimeOriginal: null,
  position: null,
  hasGpsData: false,
};

/** A JPEG limits the block to 64 KB. The other formats do not. */
const MAX_EXIF_BYTES = 1_000_000;
/** "Exif\0\0" can precede the TIFF header, and in HEIC a length field precedes that. */
const MAX_PREFIX_BYTES = 32;

const tagReader = createReader({
  formats: [tiff],
  groups: [gps],
  tags: [
    Orientation,
    DateTimeOriginal,
    OffsetTimeOriginal,
    GPSLatitude,
    GPSLongitude,
    GPSDestLatitude,
    GPSDestLongitude,
  ],
});

/** Whether a coordinate, stored as degree, minute and second fractions, is anything but zero. */
function isNonZeroCoordinate(tag: { value: unknown } | undefined): boolean {
  const parts: unknown[] = [tag?.value ?? 0].flat();
  return parts.some((part) => Boolean(Array.isArray(part) ? part[0] : part));
}

async function parseTiff(tiffBytes: Uint8Array): Promise<ExifFields> {
  const tags = await tagReader.load(new Uint8Array(tiffBytes).buffer);
  const exif = tags.exif ?? {};
  const orientation = Number(exif.Orientation?.value);
  const position = { lat: tags.gps?.Latitude ?? NaN, lon: tags.gps?.Longitude ?? NaN };
  return {
    orientation: [1, 2, 3, 4, 5, 6, 7, 8].includes(orientation) ? orientation : 1,
    dateTimeOriginal: exif.DateTimeOriginal?.description ?? null,
    offsetTimeOriginal: exif.OffsetTimeOriginal?.description ?? null,
    position: isRealPosition(position) ? position : null,
    hasGpsData: [
      exif.GPSLatitude,
      exif.GPSLongitude,
      exif.GPSDestLatitude,
      exif.GPSDestLongitude,
    ].some(isNonZeroCoordinate),
  };
}

/** Malformed EXIF never refuses a photo. It gives no fields, and might hold a location. */
export async function readExifFields(
  reader: RangeReader,
  range: ByteRange | null,
): Promise<ExifFields> {
  if (range === null) {
    return EMPTY_EXIF;
  }
  const length = Math.min(range.length, MAX_EXIF_BYTES, reader.byteLength - range.offset);
  const bytes = await reader.read(range.offset, Math.max(length, 0));
  const prefix = decodeLatin1(bytes.subarray(0, MAX_PREFIX_BYTES));
  const tiffOffset = Math.max(prefix.indexOf('II*\0'), prefix.indexOf('MM\0*'));
  const malformedExif = { ...EMPTY_EXIF, hasGpsData: true };
  return tiffOffset === -1
    ? malformedExif
    : parseTiff(bytes.subarray(tiffOffset)).catch(() => malformedExif);
}
