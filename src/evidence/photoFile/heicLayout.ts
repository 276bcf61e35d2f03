import { createReader } from 'exifreader/core';
import { heic } from 'exifreader/formats';
import { Orientation } from 'exifreader/tags/exif';

import type { ByteRange } from '../../platform/files';
import { createDamagedFileError, type ImageLayout, toByteRange } from './imageLayout';
import { decodeLatin1, type RangeReader, toDataView } from './rangeReader';

const BOX_HEADER_BYTES = 8;
/** The `meta` box describes tiles and items without holding them, so it has a few kilobytes. */
const MAX_META_BYTES = 2_000_000;

/** exifreader selects its parser by the major brand, which is `mif1` in many HEIC files. */
const FILE_TYPE_BOX = Array.from('\0\0\0\x10ftypheic\0\0\0\0', (char) => char.charCodeAt(0));

const metaReader = createReader({ formats: [heic], tags: [Orientation] });

async function readBox(reader: RangeReader, offset: number) {
  const header = await reader.read(offset, BOX_HEADER_BYTES);
  const type = decodeLatin1(header.subarray(4));
  const size = toDataView(header).getUint32(0);
  if (size === 1) {
    const largeSize = toDataView(await reader.read(offset + BOX_HEADER_BYTES, 8));
    return { type, length: largeSize.getUint32(0) * 2 ** 32 + largeSize.getUint32(4) };
  }
  // A size of 0 extends the box to the end of the file.
  return { type, length: size === 0 ? reader.byteLength - offset : size };
}

/** Walks the top-level boxes. Bytes after the image's own boxes can be a vendor's trailer. */
async function findMetaBox(reader: RangeReader): Promise<ByteRange> {
  let metaBox: ByteRange | undefined;
  let hasMediaData = false;
  let offset = 0;
  while (offset + BOX_HEADER_BYTES <= reader.byteLength) {
    const { type, length } = await readBox(reader, offset);
    if (length < BOX_HEADER_BYTES || offset + length > reader.byteLength) {
      hasMediaData &&= type !== 'mdat';
      break;
    }
    hasMediaData ||= type === 'mdat';
    metaBox ??= type === 'meta' ? { offset, length } : undefined;
    offset += length;
  }
  if (!metaBox || !hasMediaData || metaBox.length > MAX_META_BYTES) {
    throw createDamagedFileError('The HEIC file has no complete meta and mdat boxes');
  }
  return metaBox;
}

/** Item locations are file offsets, so the `meta` box alone tells exifreader where EXIF lies. */
export async function readHeicLayout(reader: RangeReader): Promise<ImageLayout> {
  const metaBox = await findMetaBox(reader);
  const bytes = new Uint8Array(FILE_TYPE_BOX.length + metaBox.length);
  bytes.set(FILE_TYPE_BOX);
  bytes.set(await reader.read(metaBox.offset, metaBox.length), FILE_TYPE_BOX.length);
  const { file, metadataRange } = await metaReader.load(bytes.buffer, { includeOffsets: true });

  const width = file?.['Image Width']?.value;
  const height = file?.['Image Height']?.value;
  const exifBlock = metadataRange?.blocks.find(({ type }) => type === 'exif');
  return {
    size: width && height ? { width, height } : null,
    exifRange: exifBlock ? toByteRange(exifBlock.start, exifBlock.end) : null,
    // Further metadata items, and a video, can lie anywhere among the tiles.
    metadataRanges: [toByteRange(0, reader.byteLength)],
    hasOpaqueMetadata: false,
  };
}
