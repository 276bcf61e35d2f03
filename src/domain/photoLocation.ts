import type { LocationFix } from '../platform/device';
import type { Coordinates, Instant, Photo } from './types';

/** Fixes arrive every few seconds while there is a signal, so an older one is from elsewhere. */
const MAX_FIX_AGE_MS = 60_000;

export type PhotoLocation = Pick<Photo, 'lat' | 'lon' | 'accuracyM'>;

export const NO_LOCATION: PhotoLocation = { lat: null, lon: null, accuracyM: null };

/** 0,0 is what a receiver without a fix, or a tool that removed the location, writes. */
export function isRealPosition({ lat, lon }: Coordinates): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
}

/** The location to store for a camera photo. A stale or invalid `fix` gives none. */
export function toPhotoLocation(fix: LocationFix | null, capturedAt: Instant): PhotoLocation {
  if (fix === null) {
    return NO_LOCATION;
  }
  const isFresh = Math.abs(Date.parse(capturedAt) - fix.measuredAtMs) <= MAX_FIX_AGE_MS;
  // iOS marks an invalid fix with a negative accuracy.
  const isValid = isRealPosition(fix) && fix.accuracyM >= 0;
  return isFresh && isValid
    ? { lat: fix.lat, lon: fix.lon, accuracyM: fix.accuracyM }
    : NO_LOCATION;
}

export type LocatedPhoto = Photo & Coordinates;

export function hasCoordinates(photo: Photo): photo is LocatedPhoto {
  return photo.lat !== null && photo.lon !== null;
}
