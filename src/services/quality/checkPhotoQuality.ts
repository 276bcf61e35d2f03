import {
  findQualityIssue,
  QUALITY_SAMPLE_SIDE,
  type QualityIssue,
} from '../../domain/photoQuality';
import type { Photo } from '../../domain/types';
import type { ServiceContext } from '../context';
import { withTemporaryDirectory } from '../paths';
import { ensureDerivedImage } from '../photos/derivedImages';
import { decodeLuminance } from './decodeLuminance';

/** High enough that compression artefacts do not pass for detail. */
const SAMPLE_JPEG_QUALITY = 0.9;

/** Null if the photo looks fine or cannot be decoded. */
export async function checkPhotoQuality(
  context: ServiceContext,
  photo: Pick<Photo, 'filePath' | 'slotKey'>,
): Promise<QualityIssue | null> {
  const { files, imageResizer } = context.platform;
  // The thumbnail is built after every save anyway, so the original is not decoded again.
  const thumbnailPath = await ensureDerivedImage(context, photo, 'thumbnail');
  if (thumbnailPath === null) {
    return null;
  }
  const sampleJpeg = await withTemporaryDirectory(context, async (directory) => {
    const samplePath = `${directory}/sample.jpg`;
    await imageResizer.resizeToJpeg(thumbnailPath, samplePath, {
      maxSide: QUALITY_SAMPLE_SIDE,
      quality: SAMPLE_JPEG_QUALITY,
    });
    return files.readBytes(samplePath);
  });
  return findQualityIssue(await decodeLuminance(sampleJpeg), photo.slotKey);
}
