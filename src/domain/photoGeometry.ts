import type { Photo } from './types';

export interface Size {
  width: number;
  height: number;
}

/** The size at which `photo` is displayed. EXIF orientations 5 to 8 transpose the stored pixels. */
export function getUprightSize(photo: Pick<Photo, 'width' | 'height' | 'orientation'>): Size {
  const { width, height, orientation } = photo;
  return orientation >= 5 ? { width: height, height: width } : { width, height };
}

/** Android throws when it draws a bitmap of over 100 MiB, and a pixel takes 4 bytes. */
const MAX_DRAWABLE_PIXEL_COUNT = 25_000_000;

export function isTooLargeToDraw({ width, height }: Size): boolean {
  return width * height > MAX_DRAWABLE_PIXEL_COUNT;
}

/** The largest size with the aspect ratio of `content` that fits inside `bounds`. */
export function fitSize(content: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / content.width, bounds.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}
