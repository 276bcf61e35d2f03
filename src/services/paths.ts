import type { StoredPath } from '../database/pendingTypes';
import { PHOTO_EXTENSIONS } from '../domain/photoExtensions';
import type { PhotoMimeType } from '../domain/types';
import type { ServiceContext } from './context';

export const DERIVED_IMAGE_SIZES = ['thumbnail', 'rendition', 'large'] as const;
export type DerivedImageSize = (typeof DERIVED_IMAGE_SIZES)[number];

/** Ids can come from a restored package, so one must never name another directory. */
function toPathSegment(id: string): string {
  if (!/^[\w-]+$/.test(id)) {
    throw new Error(`Id ${JSON.stringify(id)} is not a valid path segment`);
  }
  return id;
}

export function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

// The "relative" paths are relative to the evidence directory, and are what rows store.

export function getRelativeRentalDirectory(rentalId: string): string {
  return `rentals/${toPathSegment(rentalId)}`;
}

export function getRelativeOriginalPath(
  rentalId: string,
  photoId: string,
  mimeType: PhotoMimeType,
): string {
  const fileName = `${toPathSegment(photoId)}.${PHOTO_EXTENSIONS[mimeType]}`;
  return `${getRelativeRentalDirectory(rentalId)}/originals/${fileName}`;
}

export function getRelativeTokenPath(rentalId: string, photoSetId: string): string {
  return `${getRelativeRentalDirectory(rentalId)}/timestamps/${toPathSegment(photoSetId)}.tsr`;
}

/** Takes the `filePath` of the photo's original. */
export function getRelativeDerivedPath(originalPath: string, size: DerivedImageSize): string {
  return originalPath.replace(/originals\/([\w-]+)\.\w+$/, `derived/$1-${size}.jpg`);
}

export function resolveEvidencePath(context: ServiceContext, relativePath: string): string {
  return `${context.platform.files.evidenceDirectory}/${relativePath}`;
}

/** The absolute path of the directory that holds the rental's files for the share sheet. */
export function getExportDirectory(context: ServiceContext, rentalId: string): string {
  return `${context.platform.files.cacheDirectory}/exports/${toPathSegment(rentalId)}`;
}

/** The absolute path of the directory that launch recovery empties. */
export function getTemporaryRoot(context: ServiceContext): string {
  return `${context.platform.files.cacheDirectory}/temporary`;
}

function getRootDirectories({ platform: { files } }: ServiceContext) {
  return { evidence: files.evidenceDirectory, cache: files.cacheDirectory };
}

export function toStoredPath(context: ServiceContext, absolutePath: string): StoredPath {
  const directories = getRootDirectories(context);
  for (const root of ['evidence', 'cache'] as const) {
    const prefix = `${directories[root]}/`;
    if (absolutePath.startsWith(prefix)) {
      return { root, path: absolutePath.slice(prefix.length) };
    }
  }
  return { root: 'absolute', path: absolutePath };
}

export function resolveStoredPath(context: ServiceContext, { root, path }: StoredPath): string {
  return root === 'absolute' ? path : `${getRootDirectories(context)[root]}/${path}`;
}

export function toEvidencePath(relativePath: string): StoredPath {
  return { root: 'evidence', path: relativePath };
}
