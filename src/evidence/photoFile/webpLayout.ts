/* eslint-disable no-bitwise -- WebP packs its dimensions into bit fields. */
import type { Size } from '../../domain/photoGeometry';
import { createDamagedFileError, type ImageLayout, toByteRange } from './imageLayout';
import { decodeLatin1, type RangeReader, toDataView } from './rangeReader';

const FILE_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
const PIXEL_CHUNK_TYPES = ['VP8 ', 'VP8L', 'ALPH', 'ANMF'];

/** The size in an extended, a lossy or a lossless header. Null for any other chunk. */
async function readSize(reader: RangeReader, type: string, offset: number): Promise<Size | null> {
  if (type === 'VP8X') {
    const view = toDataView(await reader.read(offset, 10));
    return {
      width: (view.getUint32(3, true) >>> 8) + 1,
      height: (view.getUint32(6, true) >>> 8) + 1,
    };
  }
  if (type === 'VP8 ') {
    const view = toDataView(await reader.read(offset, 10));
    return { width: view.getUint16(6, true) & 0x3fff, height: view.getUint16(8, true) & 0x3fff };
  }
  if (type === 'VP8L') {
    const bits = toDataView(await reader.read(offset, 5)).getUint32(1, true);
    return { width: (bits & 0x3fff) + 1, height: ((bits >>> 14) & 0x3fff) + 1 };
  }
  return null;
}

export async function readWebpLayout(reader: RangeReader): Promise<ImageLayout> {
  const riffEnd = CHUNK_HEADER_BYTES + toDataView(await reader.read(4, 4)).getUint32(0, true);
  const layout: ImageLayout = {
    size: null,
    exifRange: null,
    metadataRanges: [],
    hasOpaqueMetadata: false,
  };
  let offset = FILE_HEADER_BYTES;

  while (offset + CHUNK_HEADER_BYTES <= riffEnd) {
    const header = await reader.read(offset, CHUNK_HEADER_BYTES);
    const chunkType = decodeLatin1(header.subarray(0, 4));
    const length = toDataView(header).getUint32(4, true);
    const data = { offset: offset + CHUNK_HEADER_BYTES, length };
    if (data.offset + length > reader.byteLength || chunkType.includes('\0')) {
      throw createDamagedFileError(`The WebP chunk at offset ${offset} is incomplete`);
    }

    layout.size ??= await readSize(reader, chunkType, data.offset);
    if (chunkType === 'EXIF') {
      layout.hasOpaqueMetadata ||= layout.exifRange !== null;
      layout.exifRange ??= data;
    }
    if (!PIXEL_CHUNK_TYPES.includes(chunkType)) {
      layout.metadataRanges.push(data);
    }
    // Chunks are padded to an even length.
    offset = data.offset + length + (length % 2);
  }

  layout.metadataRanges.push(toByteRange(Math.min(offset, reader.byteLength), reader.byteLength));
  return layout;
}
