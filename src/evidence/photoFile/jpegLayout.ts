import { AppError } from '../../domain/errors/AppError';
import { createDamagedFileError, type ImageLayout, toByteRange } from './imageLayout';
import { decodeLatin1, type RangeReader, toDataView } from './rangeReader';

const MARKER_PREFIX = 0xff;
const MARKER_BYTES = 2;
const APP1 = 0xe1;
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
const FRAME_MARKERS = [
  0xc0, 0xc1, 0xc2, 0xc3, 0xc5, 0xc6, 0xc7, 0xc9, 0xca, 0xcb, 0xcd, 0xce, 0xcf,
];

interface Segment {
  marker: number;
  payloadOffset: number;
  end: number;
}

/** Excludes stuffed zeros, reserved codes, fill bytes, restart markers and start of image. */
function isSegmentMarker(code: number): boolean {
  return code >= 0xc0 && code !== MARKER_PREFIX && (code < 0xd0 || code > 0xd8);
}

/** Passes over entropy-coded data, and over the stray bytes that some encoders leave. */
async function findMarkerOffset(reader: RangeReader, startOffset: number): Promise<number> {
  let offset = startOffset;
  for (;;) {
    const bytes = await reader.readAtLeast(offset, MARKER_BYTES);
    let index = bytes.indexOf(MARKER_PREFIX);
    while (index !== -1) {
      if (isSegmentMarker(bytes[index + 1] ?? 0)) {
        return offset + index;
      }
      index = bytes.indexOf(MARKER_PREFIX, index + 1);
    }
    // The window's last byte can be the first half of a marker.
    offset += bytes.length - 1;
  }
}

async function readNextSegment(reader: RangeReader, startOffset: number): Promise<Segment> {
  const markerOffset = await findMarkerOffset(reader, startOffset);
  const marker = toDataView(await reader.read(markerOffset, MARKER_BYTES)).getUint8(1);
  const lengthOffset = markerOffset + MARKER_BYTES;
  if (marker === END_OF_IMAGE) {
    return { marker, payloadOffset: lengthOffset, end: lengthOffset };
  }
  const length = toDataView(await reader.read(lengthOffset, 2)).getUint16(0);
  return { marker, payloadOffset: lengthOffset + 2, end: lengthOffset + Math.max(length, 2) };
}

async function hasText(reader: RangeReader, offset: number, text: string): Promise<boolean> {
  return decodeLatin1(await reader.read(offset, text.length)) === text;
}

/** Reads the segments up to the first scan. `end` is where its entropy-coded data starts. */
async function readHeader(reader: RangeReader) {
  const layout: Pick<ImageLayout, 'size' | 'exifRange'> = { size: null, exifRange: null };
  let segment = await readNextSegment(reader, MARKER_BYTES);
  while (segment.marker !== START_OF_SCAN) {
    const { marker, payloadOffset, end } = segment;
    if (marker === END_OF_IMAGE) {
      throw createDamagedFileError(`The JPEG ends at offset ${end} without a scan`);
    }
    if (FRAME_MARKERS.includes(marker)) {
      const frame = toDataView(await reader.read(payloadOffset, 5));
      layout.size ??= { width: frame.getUint16(3), height: frame.getUint16(1) };
    } else if (marker === APP1 && (await hasText(reader, payloadOffset, 'Exif\0'))) {
      layout.exifRange ??= toByteRange(payloadOffset, end);
    }
    segment = await readNextSegment(reader, end);
  }
  return { layout, end: segment.end };
}

/** The offset after the last scan's data: metadata, further images or a video can follow it. */
async function findPixelDataEnd(reader: RangeReader, scanOffset: number): Promise<number> {
  let segment = await readNextSegment(reader, scanOffset);
  let pixelDataEnd = segment.payloadOffset;
  while (segment.marker !== END_OF_IMAGE) {
    const isScan = segment.marker === START_OF_SCAN;
    segment = await readNextSegment(reader, segment.end);
    pixelDataEnd = isScan ? segment.payloadOffset : pixelDataEnd;
  }
  return pixelDataEnd;
}

/** Samsung panoramas have a trailer that ends in "SEFT", but no end-of-image marker before it. */
async function findTrailerOffset(reader: RangeReader, scanOffset: number): Promise<number> {
  try {
    return await findPixelDataEnd(reader, scanOffset);
  } catch (error) {
    if (error instanceof AppError && (await hasText(reader, reader.byteLength - 4, 'SEFT'))) {
      return scanOffset;
    }
    throw error;
  }
}

/** Streams through the scans, as nothing else shows where they end and what follows them. */
export async function readJpegLayout(reader: RangeReader): Promise<ImageLayout> {
  const { layout, end } = await readHeader(reader);
  const trailerOffset = await findTrailerOffset(reader, end);
  return {
    ...layout,
    metadataRanges: [toByteRange(0, end), toByteRange(trailerOffset, reader.byteLength)],
    hasOpaqueMetadata: false,
  };
}

/** For the app's own camera, which writes no location: reads only the header and the last marker. */
export async function readCameraJpegLayout(reader: RangeReader): Promise<ImageLayout> {
  const { layout, end } = await readHeader(reader);
  if (!(await hasText(reader, reader.byteLength - MARKER_BYTES, '\xff\xd9'))) {
    await findTrailerOffset(reader, end);
  }
  return { ...layout, metadataRanges: [], hasOpaqueMetadata: false };
}
