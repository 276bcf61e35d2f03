import type { StoredPath } from '../../database/pendingTypes';
import type { Photo } from '../../domain/types';
import { DERIVED_IMAGE_SIZES, getRelativeDerivedPath, toEvidencePath } from '../paths';

/** The paths of the photo's original and of every image that can be derived from it. */
export function getPhotoFilePaths({ filePath }: Photo): StoredPath[] {
  if (filePath === null) {
    return [];
  }
  const derivedPaths = DERIVED_IMAGE_SIZES.map((size) => getRelativeDerivedPath(filePath, size));
  return [filePath, ...derivedPaths].map(toEvidencePath);
}
