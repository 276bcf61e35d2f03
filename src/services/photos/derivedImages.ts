import { isEvidenceReferenced } from '../../database/pendingDeletionQueries';
import { AppError } from '../../domain/errors/AppError';
import type { Photo } from '../../domain/types';
import type { ResizeOptions } from '../../platform/files';
import type { ServiceContext } from '../context';
import {
  type DerivedImageSize,
  getParentDirectory,
  getRelativeDerivedPath,
  resolveEvidencePath,
} from '../paths';
import { withTemporaryDirectory } from '../temporaryDirectory';

/** 46 renditions of this size leave room for the rest of a 5 MB report. */
const MAX_RENDITION_BYTES = 100_000;

/** Each attempt is tried in turn until the JPEG is within `maxByteLength`. */
const RECIPES: Record<DerivedImageSize, { maxByteLength: number; attempts: ResizeOptions[] }> = {
  thumbnail: { maxByteLength: Infinity, attempts: [{ maxSide: 400, quality: 0.75 }] },
  large: { maxByteLength: Infinity, attempts: [{ maxSide: 2000, quality: 0.75 }] },
  rendition: {
    maxByteLength: MAX_RENDITION_BYTES,
    attempts: [
      { maxSide: 1024, quality: 0.65 },
      { maxSide: 1024, quality: 0.5 },
      { maxSide: 880, quality: 0.45 },
      { maxSide: 720, quality: 0.4 },
      { maxSide: 560, quality: 0.35 },
      { maxSide: 400, quality: 0.3 },
    ],
  },
};

/** Returns the path of a JPEG in `outputDirectory`, or null if the source cannot be decoded. */
async function resizeOriginal(
  { platform: { files, imageResizer } }: ServiceContext,
  sourcePath: string,
  outputDirectory: string,
  size: DerivedImageSize,
): Promise<string | null> {
  const { maxByteLength, attempts } = RECIPES[size];
  let outputPath: string | null = null;
  for (const [index, options] of attempts.entries()) {
    outputPath = `${outputDirectory}/${index}.jpg`;
    try {
      await imageResizer.resizeToJpeg(sourcePath, outputPath, options);
    } catch (error) {
      if (error instanceof AppError && error.code === 'storageFull') {
        throw error;
      }
      return null;
    }
    const info = await files.getFileInfo(outputPath);
    if (info && info.byteLength <= maxByteLength) {
      break;
    }
  }
  return outputPath;
}

async function buildDerivedImage(
  context: ServiceContext,
  filePath: string,
  size: DerivedImageSize,
  derivedPath: string,
): Promise<string | null> {
  const { files } = context.platform;
  if (await files.getFileInfo(derivedPath)) {
    return derivedPath;
  }
  return withTemporaryDirectory(context, async (directory) => {
    const resizedPath = await context.resizeQueue(() =>
      resizeOriginal(context, resolveEvidencePath(context, filePath), directory, size),
    );
    // Deletions share this queue, so the image of a photo deleted meanwhile is never stored.
    return context.photoQueue(async () => {
      const isPhotoStored = await context.database.read((tx) => isEvidenceReferenced(tx, filePath));
      if (resizedPath === null || !isPhotoStored) {
        return null;
      }
      await files.createDirectory(getParentDirectory(derivedPath));
      await files.moveFile(resizedPath, derivedPath);
      return derivedPath;
    });
  });
}

/**
 * The absolute path of an upright JPEG without metadata, built if it is missing. Null if the
 * original is missing or cannot be decoded. It must not be awaited inside `context.photoQueue`.
 */
export async function ensureDerivedImage(
  context: ServiceContext,
  { filePath }: Pick<Photo, 'filePath'>,
  size: DerivedImageSize,
): Promise<string | null> {
  if (filePath === null) {
    return null;
  }
  const builds = context.derivedImageBuilds;
  const derivedPath = resolveEvidencePath(context, getRelativeDerivedPath(filePath, size));
  const build =
    builds.get(derivedPath) ??
    buildDerivedImage(context, filePath, size, derivedPath).finally(() =>
      builds.delete(derivedPath),
    );
  builds.set(derivedPath, build);
  return build;
}

export function buildDerivedImagesInBackground(context: ServiceContext, photo: Photo): void {
  context.backgroundTasks.start(async () => {
    await ensureDerivedImage(context, photo, 'thumbnail');
    await ensureDerivedImage(context, photo, 'rendition');
  });
}
