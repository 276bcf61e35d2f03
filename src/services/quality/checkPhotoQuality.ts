import {
  findQualityIssue,
  QUALITY_SAMPLE_SIDE,
  type QualityIssue,
} from '../../domain/photoQuality';
import type { Photo } from '../../domain/types';
import type { ServiceContext } from '../context';
import { resolveEvidencePath } from '../paths';
import { withTemporaryDirectory } from '../temporaryDirectory';
import { decodeLuminance } from './decodeLuminance';

/** The quality is high enough that compression artefacts do not pass for detail. */
const SAMPLE_OPTIONS = { maxSide: QUALITY_SAMPLE_SIDE, quality: 0.9 };

/** Null if the photo looks fine or has no original. */
export async function checkPhotoQuality(
  context: ServiceContext,
  { filePath, slotKey }: Pick<Photo, 'filePath' | 'slotKey'>,
): Promise<QualityIssue | null> {
  if (filePath === null) {
    return null;
  }
  const { files, imageResizer } = context.platform;
  // Starting from the thumbnail would resample twice, which softens a sharp photo.
  const originalPath = resolveEvidencePath(context, filePath);
  const sampleJpeg = await withTemporaryDirectory(context, async (directory) => {
    const samplePath = `${directory}/sample.jpg`;
    await context.resizeQueue(() =>
      imageResizer.resizeToJpeg(originalPath, samplePath, SAMPLE_OPTIONS),
    );
    return files.readBytes(samplePath);
  });
  return findQualityIssue(await decodeLuminance(sampleJpeg), slotKey);
}
