import type { Instant, Photo } from './types';

function getReplacedAtMs({ replacedAt }: Photo): number {
  return replacedAt === null ? 0 : Date.parse(replacedAt);
}

/** The replaced photos among `photos`, in order of replacement. */
export function getReplacedPhotos(photos: Photo[]): Photo[] {
  return photos
    .filter(({ replacedAt }) => replacedAt !== null)
    .sort((first, second) => getReplacedAtMs(first) - getReplacedAtMs(second));
}

/** `now`, or just after the slot's previous replacement if the clock has been set back since. */
export function getNextReplacedAt(slotPhotos: Photo[], now: Date): Instant {
  const lowerBoundsMs = slotPhotos.map((photo) => getReplacedAtMs(photo) + 1);
  return new Date(Math.max(now.getTime(), ...lowerBoundsMs)).toISOString();
}

/** The photo that fills a single-photo slot, given all of that slot's photos. */
export function findCurrentPhoto(slotPhotos: Photo[]): Photo | undefined {
  return slotPhotos.find(({ replacedAt }) => replacedAt === null);
}
