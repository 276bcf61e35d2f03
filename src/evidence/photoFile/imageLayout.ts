import { AppError } from '../../domain/errors/AppError';
import type { Size } from '../../domain/photoGeometry';
import type { ByteRange } from '../../platform/files';

/** What a walk over a file's container finds. Every walker refuses a truncated file. */
export interface ImageLayout {
  /** Null if the container states no size. */
  size: Size | null;
  /** The primary image's EXIF block. A prefix can precede its TIFF header. */
  exifRange: ByteRange | null;
  /** Every part of the file that is not known to be pixel data. */
  metadataRanges: ByteRange[];
  /** Whether some metadata is encoded in a way that hides its content from a byte search. */
  hasOpaqueMetadata: boolean;
}

export function toByteRange(start: number, end: number): ByteRange {
  return { offset: start, length: end - start };
}

export function createDamagedFileError(reason: string): AppError {
  return new AppError('photoFileTruncated', reason);
}
