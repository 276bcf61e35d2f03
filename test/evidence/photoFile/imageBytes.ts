import { randomBytes } from 'node:crypto';
import { deflateSync } from 'node:zlib';
import sharp from 'sharp';

import { inspectPhotoFile } from '../../../src/evidence/photoFile/inspectPhotoFile';

export const GPS_TAGS = {
  GPSLatitudeRef: 'N',
  GPSLatitude: '51/1 30/1 0/1',
  GPSLongitudeRef: 'W',
  GPSLongitude: '0/1 15/1 0/1',
};

export const GPS_XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/">
  <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
  <rdf:Description xmlns:exif="http://ns.adobe.com/exif/1.0/" exif:GPSLatitude="51,30.0N"/>
  </rdf:RDF></x:xmpmeta>`;

export function createImage(width = 90, height = 70) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

/** A JPEG of about 1 MB, so that it spans several read windows. */
export function createLargeJpeg() {
  const raw = { width: 1000, height: 1000, channels: 3 };
  return sharp(randomBytes(3_000_000), { raw }).jpeg({ quality: 95 }).toBuffer();
}

/** sharp cannot encode HEVC. AVIF has the same container, and the inspection decodes no pixels. */
async function encodeHeic(image, majorBrand = 'heic') {
  const bytes = await image.avif({ effort: 0 }).toBuffer();
  bytes.write(majorBrand, 8);
  bytes.write('heic', 16);
  return bytes;
}

/** Each row is a name, the expected MIME type and an encoder. */
export const FORMATS = [
  ['baseline JPEG', 'image/jpeg', (image) => image.jpeg().toBuffer()],
  ['progressive JPEG', 'image/jpeg', (image) => image.jpeg({ progressive: true }).toBuffer()],
  ['PNG', 'image/png', (image) => image.png().toBuffer()],
  ['lossy WebP', 'image/webp', (image) => image.webp().toBuffer()],
  ['lossless WebP', 'image/webp', (image) => image.webp({ lossless: true }).toBuffer()],
  ['HEIC', 'image/heic', (image) => encodeHeic(image)],
  ['HEIC with the major brand mif1', 'image/heic', (image) => encodeHeic(image, 'mif1')],
];

export function insertBytes(bytes, offset, insertedBytes) {
  return Buffer.concat([bytes.subarray(0, offset), insertedBytes, bytes.subarray(offset)]);
}

/** Inserts a compressed text chunk before IEND. Its CRC is zero, as nothing here checks it. */
export function addCompressedPngText(png, keyword, text) {
  const data = Buffer.concat([Buffer.from(`${keyword}\0\0`), deflateSync(text)]);
  const chunk = Buffer.concat([Buffer.from('\0\0\0\0zTXt'), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length);
  return insertBytes(png, png.length - 12, chunk);
}

export function createMemoryFiles(bytes, byteLength = bytes.length) {
  return {
    getFileInfo: async () => ({ byteLength, modifiedAt: new Date(0) }),
    readBytes: jest.fn(async (_path, { offset, length }) =>
      bytes.subarray(offset, offset + length),
    ),
  };
}

export function inspectBytes(bytes) {
  return inspectPhotoFile(createMemoryFiles(bytes), '/photo', 'imported');
}
