import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';

import type { ImageResizer } from '../../src/platform/files';
import { mapStorageFull } from './fileErrors';

// The cache is keyed by path, so it would serve a file that has since been replaced or deleted.
sharp.cache(false);

export const sharpImageResizer: ImageResizer = {
  async resizeToJpeg(sourcePath, outputPath, { maxSide, quality }) {
    // A phone's decoder tolerates the warnings that many real camera files cause.
    const jpeg = await sharp(sourcePath, { failOn: 'error' })
      .autoOrient()
      .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: Math.max(1, Math.round(quality * 100)) })
      .toBuffer();
    await mapStorageFull(writeFile(outputPath, jpeg, { flag: 'wx' }));
  },
};
