import type { LuminanceImage } from '../../domain/photoQuality';

const CHANNEL_COUNT = 3;

/** Decodes a small JPEG in JavaScript. */
export async function decodeLuminance(jpeg: Uint8Array): Promise<LuminanceImage> {
  const { decode } = await import('jpeg-js');
  const { width, height, data } = decode(jpeg, { useTArray: true, formatAsRGBA: false });
  const pixels = new Uint8Array(width * height);
  for (let index = 0; index < pixels.length; index++) {
    const offset = index * CHANNEL_COUNT;
    // The luma weights of ITU-R BT.601, which JPEG itself uses.
    pixels[index] =
      0.299 * (data[offset] ?? 0) +
      0.587 * (data[offset + 1] ?? 0) +
      0.114 * (data[offset + 2] ?? 0);
  }
  return { width, height, pixels };
}
