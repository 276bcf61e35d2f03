import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import type { ImageResizer, ResizeOptions } from '../platform/files';
import { fileStorage } from './fileStorage';
import { toFilePath, toFileUri } from './fileUri';
import { translateStorageErrors } from './storageErrors';

function getFittedSize({ width, height }: ImageRef, maxSide: number) {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Decoding applies the EXIF orientation, and encoding a bitmap copies none of the source's tags. */
async function saveResizedJpeg(sourcePath: string, options: ResizeOptions): Promise<string> {
  const context = ImageManipulator.manipulate(toFileUri(sourcePath));
  let original: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    original = await context.renderAsync();
    resized = await context.resize(getFittedSize(original, options.maxSide)).renderAsync();
    const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: options.quality });
    return toFilePath(uri);
  } finally {
    // A 12 MP bitmap holds 48 MB of native memory until it is released.
    resized?.release();
    original?.release();
    context.release();
  }
}

export const imageResizer: ImageResizer = {
  async resizeToJpeg(sourcePath, outputPath, options) {
    const resizedPath = await translateStorageErrors(() => saveResizedJpeg(sourcePath, options));
    try {
      await fileStorage.moveFile(resizedPath, outputPath);
    } catch (error) {
      await fileStorage.remove(resizedPath);
      throw error;
    }
  },
};
