import { join } from 'node:path';
import sharp from 'sharp';

import { createTemporaryDirectory } from './createTemporaryDirectory';

const SQUARE_SIZE = 16;
const RED_LEVEL_COUNT = 40;

export interface JpegOptions {
  /** By default, a new file in a temporary directory. */
  path?: string;
  width?: number;
  height?: number;
  /** The EXIF orientation, 1 to 8. */
  orientation?: number;
  /** Tags by directory, as sharp names them: IFD2 holds EXIF tags and IFD3 holds GPS tags. */
  exif?: sharp.Exif;
}

let createdFileCount = 0;

/** A bright, sharp checkerboard, so it passes the quality check. No two files have the same bytes. */
export async function createJpegFile(options: JpegOptions = {}): Promise<string> {
  const { width = 160, height = 120, orientation, exif } = options;
  const path = options.path ?? join(await createTemporaryDirectory(), 'photo.jpg');
  const fileNumber = ++createdFileCount;
  const red = (fileNumber % RED_LEVEL_COUNT) * 4;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <pattern id="p" width="${SQUARE_SIZE * 2}" height="${SQUARE_SIZE * 2}" viewBox="0 0 2 2" patternUnits="userSpaceOnUse">
      <path d="M0 0h2v2H0z" fill="#f4f4f4"/><path d="M0 0h1v2h1V1H0z" fill="rgb(${red},60,110)"/>
    </pattern><rect width="100%" height="100%" fill="url(#p)"/></svg>`;
  const image = sharp(Buffer.from(svg)).withExif({
    ...exif,
    IFD0: { ImageDescription: `Test photo ${fileNumber}`, ...exif?.IFD0 },
  });
  await (orientation ? image.withMetadata({ orientation }) : image).jpeg().toFile(path);
  return path;
}
