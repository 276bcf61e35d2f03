import { AppError } from '../../domain/errors/AppError';
import { getOmittedReason } from '../../domain/exportOptions';
import { MEGABYTE } from '../../domain/limits';
import type { ServiceContext } from '../context';
import { removeCachedZips } from './exportFiles';
import type { ExportPlan } from './exportJob';

const PDF_BASE_BYTES = 5 * MEGABYTE;
const PDF_BYTES_PER_PHOTO = 0.2 * MEGABYTE;

/** An estimate of the export's peak use of storage. */
function getRequiredByteCount({ kind, photos, options }: ExportPlan): number {
  const pdfByteCount = PDF_BASE_BYTES + photos.length * PDF_BYTES_PER_PHOTO;
  if (kind !== 'fullPackage') {
    return pdfByteCount;
  }
  const originalsByteCount = photos
    .filter((photo) => getOmittedReason(photo, options) === null)
    .reduce((total, photo) => total + photo.byteLength, 0);
  // The staging directory and the ZIP exist at the same time.
  return 2 * (pdfByteCount + originalsByteCount);
}

export async function ensureFreeSpace(context: ServiceContext, plan: ExportPlan): Promise<void> {
  const { files } = context.platform;
  const requiredByteCount = getRequiredByteCount(plan);
  if ((await files.getFreeByteCount()) >= requiredByteCount) {
    return;
  }
  await removeCachedZips(context);
  const freeByteCount = await files.getFreeByteCount();
  if (freeByteCount < requiredByteCount) {
    throw new AppError(
      'exportNeedsSpace',
      `The export needs ${requiredByteCount} bytes, but freeByteCount is ${freeByteCount}`,
    );
  }
}
