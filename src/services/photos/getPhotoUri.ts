import { findPhoto } from '../../database/photoQueries';
import type { ServiceContext } from '../context';
import { type DerivedImageSize, resolveEvidencePath } from '../paths';
import { ensureDerivedImage } from './derivedImages';

export type PhotoSize = DerivedImageSize | 'original';

export interface GetPhotoUriInput {
  photoId: string;
  size: PhotoSize;
}

async function findImagePath(
  context: ServiceContext,
  { photoId, size }: GetPhotoUriInput,
): Promise<string | null> {
  const row = await context.database.read((tx) => findPhoto(tx, photoId));
  if (!row?.photo.filePath) {
    return null;
  }
  if (size !== 'original') {
    return ensureDerivedImage(context, row.photo, size);
  }
  const originalPath = resolveEvidencePath(context, row.photo.filePath);
  return (await context.platform.files.getFileInfo(originalPath)) ? originalPath : null;
}

/** `uri` is null if the photo has no file, or if a derived size cannot be decoded from it. */
export async function getPhotoUri(
  context: ServiceContext,
  input: GetPhotoUriInput,
): Promise<{ uri: string | null }> {
  const path = await findImagePath(context, input);
  return { uri: path === null ? null : await context.platform.files.getDisplayUri(path) };
}
