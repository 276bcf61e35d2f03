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
const MIN_LAPLACIAN_TO_GRADIENT_RATIO = 1;

/** A readable gauge is a few lit digits on black. */
const SELF_LIT_SLOT_KEYS: SlotKey[] = ['odometer', 'energy_level'];

function computeMeanLuminance({ pixels }: LuminanceImage): number {
  return pixels.reduce((sum, luminance) => sum + luminance, 0) / pixels.length;
}

/**
 * The variances of the first and second derivatives along one direction; both have a mean of about
 * zero. `stride` is the index distance to the next pixel in that direction.
 */
function computeDerivativeVariances({ pixels, width, height }: LuminanceImage, stride: number) {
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
  return { gradient: gradientSum / sampleCount, laplacian: laplacianSum / sampleCount };
}

/**
 * Dividing by the gradient's variance makes the measure independent of contrast and of the amount
 * of detail. Camera shake blurs only one direction, so each of the four is judged separately.
 */
function isBlurred(image: LuminanceImage): boolean {
  const variances = [1, image.width - 1, image.width, image.width + 1].map((stride) =>
    computeDerivativeVariances(image, stride),
  );
  const isFeatureless = variances.every(({ laplacian }) => laplacian < MIN_LAPLACIAN_VARIANCE);
  const hasSoftDirection = variances.some(
    ({ laplacian, gradient }) => laplacian < MIN_LAPLACIAN_TO_GRADIENT_RATIO * gradient,
  );
  return isFeatureless || hasSoftDirection;
}

export function findQualityIssue(image: LuminanceImage, slotKey: SlotKey): QualityIssue | null {
  if (!SELF_LIT_SLOT_KEYS.includes(slotKey) && computeMeanLuminance(image) < MIN_MEAN_LUMINANCE) {
    return 'dark';
  }
  return isBlurred(image) ? 'blurred' : null;
}
