import { createDamagedFileError, type ImageLayout, toByteRange } from './imageLayout';
import { decodeLatin1, type RangeReader, toDataView } from './rangeReader';

const SIGNATURE_BYTES = 8;
const CHUNK_HEADER_BYTES = 8;
const CRC_BYTES = 4;
/** A keyword of at most 79 bytes, its terminator and the compression flag of `iTXt`. */
const TEXT_PREFIX_BYTES = 81;

/** Compressed XMP or EXIF text, or the hex dump in which ImageMagick and GIMP store either. */
function isOpaqueText(chunkType: string, prefix: string): boolean {
  const [keyword = '', rest = ''] = prefix.split('\0');
  const isCompressed = chunkType === 'zTXt' || (chunkType === 'iTXt' && rest.startsWith('\x01'));
  const isEncoded = isCompressed || keyword.startsWith('Raw profile type');
  return isEncoded && /xmp|exif|app1|8bim|gps|location/i.test(keyword);
}

export async function readPngLayout(reader: RangeReader): Promise<ImageLayout> {
  const layout: ImageLayout = {
    size: null,
    exifRange: null,
    metadataRanges: [],
    hasOpaqueMetadata: false,
  };
  let hasPixelData = false;
  let offset = SIGNATURE_BYTES;
  let chunkType = '';

  while (chunkType !== 'IEND') {
    const header = await reader.read(offset, CHUNK_HEADER_BYTES);
    const data = { offset: offset + CHUNK_HEADER_BYTES, length: toDataView(header).getUint32(0) };
    chunkType = decodeLatin1(header.subarray(4));
    offset = data.offset + data.length + CRC_BYTES;
    if (offset > reader.byteLength || !/^[a-z]{4}$/i.test(chunkType)) {
      throw createDamagedFileError(`The PNG chunk at offset ${data.offset} is incomplete`);
    }

    if (chunkType === 'IDAT') {
      hasPixelData = true;
      continue;
    }
    layout.metadataRanges.push(data);
    if (chunkType === 'IHDR') {
      const view = toDataView(await reader.read(data.offset, 8));
      layout.size = { width: view.getUint32(0), height: view.getUint32(4) };
    } else if (chunkType.toLowerCase() === 'exif') {
      layout.hasOpaqueMetadata ||= layout.exifRange !== null;
      layout.exifRange ??= data;
    } else if (['tEXt', 'zTXt', 'iTXt'].includes(chunkType)) {
      const prefix = await reader.read(data.offset, Math.min(data.length, TEXT_PREFIX_BYTES));
      layout.hasOpaqueMetadata ||= isOpaqueText(chunkType, decodeLatin1(prefix));
    }
  }

  if (!hasPixelData) {
    throw createDamagedFileError('The PNG has no IDAT chunk');
  }
  layout.metadataRanges.push(toByteRange(offset, reader.byteLength));
  return layout;
}
