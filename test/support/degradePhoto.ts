import { join } from 'node:path';
import sharp from 'sharp';

import { createTemporaryDirectory } from './createTemporaryDirectory';

type Degradation = (image: sharp.Sharp) => sharp.Sharp;

/** Writes a degraded copy of the photo at `path` and returns the copy's path. */
export async function degradePhoto(path: string, degradation: Degradation): Promise<string> {
  const outputPath = join(await createTemporaryDirectory(), 'degraded.jpg');
  await degradation(sharp(path)).jpeg({ quality: 90 }).toFile(outputPath);
  return outputPath;
}

export function darken(brightness: number): Degradation {
  return (image) => image.linear(brightness, 0);
}

export function defocus(sigmaPixels: number): Degradation {
  return (image) => image.blur(sigmaPixels);
}

/** Averages the pixels along a line, as a moving camera does. */
export function shake(lengthPixels: number, angleDegrees: number): Degradation {
  const angle = (angleDegrees * Math.PI) / 180;
  const [width, height] = [Math.cos(angle), Math.sin(angle)].map((projection) =>
    Math.max(3, Math.round(projection * lengthPixels)),
  );
  const kernel = new Array(width * height).fill(0);
  for (let step = 0; step < lengthPixels; step++) {
    const column = Math.min(Math.floor(step * Math.cos(angle)), width - 1);
    const row = Math.min(Math.floor(step * Math.sin(angle)), height - 1);
    kernel[row * width + column] += 1;
  }
  return (image) => image.convolve({ width, height, kernel });
}
