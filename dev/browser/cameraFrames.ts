import { SLOT_KEYS } from '../../src/domain/slots';
import type { CameraViewProps } from '../../src/platform/views';
import { drawScene } from '../scenes/drawScene';
import type { Conditions } from '../shared/conditions';
import { encodeDrawing } from './canvas';

export type FrameOrientation = 'landscape' | 'portrait';

const PHOTO_SIZES = {
  landscape: { width: 2048, height: 1536 },
  portrait: { width: 1536, height: 2048 },
};
const JPEG_QUALITY = 0.9;
const BLUR_RADIUS_RATIO = 0.02;
/** A random extra zoom, so that no two photos have the same bytes. */
const MAX_ZOOM_JITTER = 0.01;

/** One of the `photoCount` sample photos, or the drawn scene if there are none. */
export function getFrameUrl(
  subject: CameraViewProps['subject'],
  orientation: FrameOrientation,
  photoCount: number,
): string {
  if (photoCount > 0) {
    return `/preview/photos/${SLOT_KEYS.indexOf(subject.slotKey) % photoCount}`;
  }
  return `data:image/svg+xml,${encodeURIComponent(drawScene({ ...subject, orientation }))}`;
}

export interface Exposure {
  camera: Conditions['camera'];
  isTorchOn: boolean;
  zoom: number;
}

/** The CSS filter for a frame that is `width` pixels wide. */
export function getFrameFilter({ camera, isTorchOn }: Exposure, width: number): string {
  if (camera === 'dark') {
    return isTorchOn ? 'brightness(0.85)' : 'brightness(0.14)';
  }
  if (camera === 'blurred') {
    return `blur(${width * BLUR_RADIUS_RATIO}px)`;
  }
  return isTorchOn ? 'brightness(1.15)' : 'none';
}

export async function encodePhoto(
  frameUrl: string,
  orientation: FrameOrientation,
  exposure: Exposure,
): Promise<Blob> {
  const image = Object.assign(new Image(), { src: frameUrl });
  await image.decode();
  const size = PHOTO_SIZES[orientation];
  const coverScale = Math.max(size.width / image.naturalWidth, size.height / image.naturalHeight);
  const scale = coverScale * (exposure.zoom + Math.random() * MAX_ZOOM_JITTER);
  const width = image.naturalWidth * scale;
  const height = image.naturalHeight * scale;
  return encodeDrawing(size, { type: 'image/jpeg', quality: JPEG_QUALITY }, (context) => {
    context.filter = getFrameFilter(exposure, size.width);
    context.drawImage(image, (size.width - width) / 2, (size.height - height) / 2, width, height);
  });
}
