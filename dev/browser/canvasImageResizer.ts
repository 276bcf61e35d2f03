import type { ImageResizer } from '../../src/platform/files';
import { encodeDrawing } from './canvas';
import * as opfs from './opfs';

export const canvasImageResizer: ImageResizer = {
  async resizeToJpeg(sourcePath, outputPath, { maxSide, quality }) {
    await opfs.assertAbsent(outputPath);
    // The decoder applies the EXIF orientation.
    const bitmap = await createImageBitmap(await opfs.readFile(sourcePath));
    const scale = Math.min(1, maxSide / Math.max(bitmap.width, bitmap.height));
    const width = Math.max(1, Math.round(bitmap.width * scale));
    const height = Math.max(1, Math.round(bitmap.height * scale));
    const jpeg = await encodeDrawing(
      { width, height },
      { type: 'image/jpeg', quality },
      (context) => context.drawImage(bitmap, 0, 0, width, height),
    );
    bitmap.close();
    await opfs.writeFile(outputPath, jpeg);
  },
};
