import { AppError } from '../../domain/errors/AppError';
import { MAX_IMPORT_BYTES } from '../../domain/limits';
import type { Photo, PhotoMimeType, PhotoSource } from '../../domain/types';
import type { FileInfo, FileStorage } from '../../platform/files';
import { hasSecondaryLocation } from './embeddedLocation';
import { type ExifFields, readExifFields } from './exifFields';
import { readHeicLayout } from './heicLayout';
import { createDamagedFileError, type ImageLayout } from './imageLayout';
import { readCameraJpegLayout, readJpegLayout } from './jpegLayout';
import { detectMimeType } from './mimeType';
import { readPngLayout } from './pngLayout';
import { createRangeReader, type RangeReader } from './rangeReader';
import { readWebpLayout } from './webpLayout';

export interface PhotoFileInspection {
  fields: Pick<
    Photo,
    | 'mimeType'
    | 'byteLength'
    | 'fileModifiedAt'
    | 'width'
    | 'height'
    | 'orientation'
    | 'hasEmbeddedLocation'
  >;
  exif: ExifFields;
}

const LAYOUT_READERS: Record<PhotoMimeType, (reader: RangeReader) => Promise<ImageLayout>> = {
  'image/jpeg': readJpegLayout,
  'image/png': readPngLayout,
  'image/heic': readHeicLayout,
  'image/webp': readWebpLayout,
};

async function getAcceptableFileInfo(files: FileStorage, path: string): Promise<FileInfo> {
  const info = await files.getFileInfo(path);
  if (!info) {
    throw new AppError('photoFileMissing', `No file exists at ${path}`);
  }
  if (info.byteLength === 0) {
    throw new AppError('photoFileEmpty', `${path} has 0 bytes`);
  }
  if (info.byteLength > MAX_IMPORT_BYTES) {
    throw new AppError('photoFileTooLarge', `${path} has ${info.byteLength} bytes`);
  }
  return info;
}

/** Reads a photo's metadata in ranges, without decoding it. Throws if the file must be refused. */
export async function inspectPhotoFile(
  files: FileStorage,
  path: string,
  source: PhotoSource,
): Promise<PhotoFileInspection> {
  const { byteLength, modifiedAt } = await getAcceptableFileInfo(files, path);
  const reader = createRangeReader(files, path, byteLength);
  const mimeType = await detectMimeType(reader);
  if (mimeType === null) {
    throw new AppError('photoFileUnsupported', `${path} has no supported image signature`);
  }

  const isCameraJpeg = source === 'camera' && mimeType === 'image/jpeg';
  const layout = await (isCameraJpeg ? readCameraJpegLayout : LAYOUT_READERS[mimeType])(reader);
  if (!layout.size?.width || !layout.size.height) {
    throw createDamagedFileError(`${path} states no pixel size`);
  }
  const exif = await readExifFields(reader, layout.exifRange);
  return {
    exif,
    fields: {
      ...layout.size,
      mimeType,
      byteLength,
      fileModifiedAt: modifiedAt.toISOString(),
      orientation: exif.orientation,
      hasEmbeddedLocation: exif.hasGpsData || (await hasSecondaryLocation(reader, layout)),
    },
  };
}
