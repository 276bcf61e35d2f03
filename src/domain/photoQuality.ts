import type { Size } from './photoGeometry';
import type { SlotKey } from './slots';

export type QualityIssue = 'dark' | 'blurred';

/** One luminance value from 0 to 255 for each pixel, row by row. */
export interface LuminanceImage extends Size {
  pixels: Uint8Array;
}

/** The longer side, in pixels, of the image that the thresholds below apply to. */
export const QUALITY_SAMPLE_SIDE = 256;

const MIN_MEAN_LUMINANCE = 50;
const MIN_LAPLACIAN_VARIANCE = 3;
const DEFOCUS_SHARPNESS = 1.15;
const AXIS_SHAKE_SHARPNESS = 0.8;
/** A diagonal step is longer, so the same edge measures sharper along it. */
const DIAGONAL_SHAKE_SHARPNESS = 1.15;

/** A readable gauge is a few lit digits on black. */
const SELF_LIT_SLOT_KEYS: SlotKey[] = ['odometer', 'energy_level'];

function computeMeanLuminance({ pixels }: LuminanceImage): number {
  return pixels.reduce((sum, luminance) => sum + luminance, 0) / pixels.length;
}

/**
 * Measures along the direction whose next pixel is `stride` indices away. `sharpness` is the
 * Laplacian's variance over the gradient's, which removes the effect of contrast and of the amount
 * of detail. Both derivatives have a mean of about zero.
 */
function measureDirection({ pixels, width, height }: LuminanceImage, stride: number) {
  let gradientSum = 0;
  let laplacianSum = 0;
  let sampleCount = 0;
  // Every second row gives the same estimate in half the time, which counts without a JIT.
  for (let row = 1; row < height - 1; row += 2) {
    for (let index = row * width + 1; index < (row + 1) * width - 1; index++) {
      const luminance = pixels[index] ?? 0;
      const gradient = (pixels[index + stride] ?? 0) - luminance;
      const laplacian = gradient - (luminance - (pixels[index - stride] ?? 0));
      gradientSum += gradient * gradient;
      laplacianSum += laplacian * laplacian;
      sampleCount++;
    }
  }
  return { laplacianVariance: laplacianSum / sampleCount, sharpness: laplacianSum / gradientSum };
}

function isBlurred(image: LuminanceImage): boolean {
  const measure = (stride: number) => measureDirection(image, stride);
  const axes = [1, image.width].map(measure);
  const diagonals = [image.width - 1, image.width + 1].map(measure);

  const isFeatureless = [...axes, ...diagonals].every(
    ({ laplacianVariance }) => laplacianVariance < MIN_LAPLACIAN_VARIANCE,
  );
  const isDefocused = axes.every(({ sharpness }) => sharpness < DEFOCUS_SHARPNESS);
  // Camera shake blurs only the direction of the movement.
  const isShaken =
    axes.some(({ sharpness }) => sharpness < AXIS_SHAKE_SHARPNESS) ||
    diagonals.some(({ sharpness }) => sharpness < DIAGONAL_SHAKE_SHARPNESS);
  return isFeatureless || isDefocused || isShaken;
}

export function findQualityIssue(image: LuminanceImage, slotKey: SlotKey): QualityIssue | null {
  if (!SELF_LIT_SLOT_KEYS.includes(slotKey) && computeMeanLuminance(image) < MIN_MEAN_LUMINANCE) {
    return 'dark';
  }
  return isBlurred(image) ? 'blurred' : null;
}
