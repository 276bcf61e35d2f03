import type { ByteRange } from '../../platform/files';
import { readExifFields } from './exifFields';
import type { ImageLayout } from './imageLayout';
import { decodeLatin1, type RangeReader, WINDOW_BYTES } from './rangeReader';

const LOCATION_SIGNATURES = [
  // Latitude and longitude in XMP or PNG text, whatever the namespace and the first letter's case.
  'atitude',
  'ongitude',
  // The location of a motion photo's video, as Android and as Apple store it.
  '\xa9xyz\0',
  'ISO6709',
];

/** Each further image in a file, such as a gain map or a preview, can have its own EXIF block. */
const EXIF_SIGNATURES = ['Exif\0\0II*\0', 'Exif\0\0MM\0*'];
const MAX_EXIF_BLOCK_BYTES = 0xffff;
const MAX_EXIF_BLOCK_COUNT = 32;

/** Windows overlap by more than the longest signature, so that none is split between two. */
const OVERLAP_BYTES = 16;

function findIndexes(bytes: Uint8Array, signature: string): number[] {
  const indexes: number[] = [];
  const firstByte = signature.charCodeAt(0);
  const secondByte = signature.charCodeAt(1);
  let index = bytes.indexOf(firstByte);
  while (index !== -1) {
    if (
      bytes[index + 1] === secondByte &&
      decodeLatin1(bytes.subarray(index, index + signature.length)) === signature
    ) {
      indexes.push(index);
    }
    index = bytes.indexOf(firstByte, index + 1);
  }
  return indexes;
}

function splitIntoWindows({ offset, length }: ByteRange): ByteRange[] {
  const step = WINDOW_BYTES - OVERLAP_BYTES;
  return Array.from({ length: Math.ceil(length / step) }, (_item, index) => ({
    offset: offset + index * step,
    length: Math.min(WINDOW_BYTES, length - index * step),
  }));
}

/**
 * Whether a location may be stored outside the primary EXIF block. In doubt it is true: a false
 * positive only makes the export ask the renter, while a false negative discloses a position.
 */
export async function hasSecondaryLocation(
  reader: RangeReader,
  layout: ImageLayout,
): Promise<boolean> {
  if (layout.hasOpaqueMetadata) {
    return true;
  }
  const exifOffsets = new Set<number>();
  for (const { offset, length } of layout.metadataRanges.flatMap(splitIntoWindows)) {
    const bytes = await reader.read(offset, length);
    for (const index of EXIF_SIGNATURES.flatMap((signature) => findIndexes(bytes, signature))) {
      exifOffsets.add(offset + index);
    }
    const hasSignature = LOCATION_SIGNATURES.some((text) => findIndexes(bytes, text).length > 0);
    if (hasSignature || exifOffsets.size > MAX_EXIF_BLOCK_COUNT) {
      return true;
    }
  }

  for (const offset of exifOffsets) {
    if ((await readExifFields(reader, { offset, length: MAX_EXIF_BLOCK_BYTES })).hasGpsData) {
      return true;
    }
  }
  return false;
}
