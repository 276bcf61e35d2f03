import { AppError } from '../../domain/errors/AppError';
import type { FileStorage } from '../../platform/files';

/** Holds the whole header of a typical camera JPEG, so that one native read serves it. */
export const WINDOW_BYTES = 128 * 1024;

/** Reads parts of a file, and keeps only the most recent window of it in memory. */
export interface RangeReader {
  readonly byteLength: number;
  /** Exactly `length` bytes. Throws `photoFileTruncated` if the file ends before them. */
  read(offset: number, length: number): Promise<Uint8Array>;
  /** At least `minLength` bytes from `offset`, and as many more as the window holds. */
  readAtLeast(offset: number, minLength: number): Promise<Uint8Array>;
}

export function createRangeReader(
  files: Pick<FileStorage, 'readBytes'>,
  path: string,
  byteLength: number,
): RangeReader {
  let windowOffset = 0;
  let windowBytes: Uint8Array = new Uint8Array(0);

  async function readAtLeast(offset: number, minLength: number): Promise<Uint8Array> {
    const end = offset + minLength;
    if (end > byteLength) {
      throw new AppError('photoFileTruncated', `The file has ${byteLength} of ${end} bytes`);
    }
    if (offset < windowOffset || end > windowOffset + windowBytes.length) {
      const length = Math.min(Math.max(minLength, WINDOW_BYTES), byteLength - offset);
      windowBytes = await files.readBytes(path, { offset, length });
      windowOffset = offset;
      if (windowBytes.length < length) {
        throw new Error(`Read ${windowBytes.length} of ${length} bytes at offset ${offset}`);
      }
    }
    return windowBytes.subarray(offset - windowOffset);
  }

  return {
    byteLength,
    readAtLeast,
    read: async (offset, length) => (await readAtLeast(offset, length)).subarray(0, length),
  };
}

export function toDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** One character a byte. For signatures and other short identifiers. */
export function decodeLatin1(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes);
}
