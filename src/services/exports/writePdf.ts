import { getOmittedReason } from '../../domain/exportOptions';
import { isPaperworkSlot } from '../../domain/slots';
import type { Photo } from '../../domain/types';
import type { ReportInput, ReportIo } from '../../report/types';
import type { DerivedImageSize } from '../paths';
import { ensureDerivedImage } from '../photos/derivedImages';
import { type ExportJob, throwIfAborted } from './exportJob';

/** More large images than this would make a claim PDF too big to email. */
const MAX_LARGE_CLAIM_PHOTOS = 10;

function getImageSize({ kind, photos }: ExportJob, photo: Photo): DerivedImageSize {
  const isShortClaim = kind === 'claimReport' && photos.length <= MAX_LARGE_CLAIM_PHOTOS;
  return isShortClaim || isPaperworkSlot(photo.slotKey) ? 'large' : 'rendition';
}

/**
 * The report builds each missing image when it reaches it, one at a time. Working from the other
 * end meanwhile keeps a second resize running.
 */
export async function prepareImages(job: ExportJob): Promise<void> {
  const photos = job.photos.filter(({ id }) => !job.unreadablePhotoIds.includes(id));
  for (const photo of photos.reverse()) {
    throwIfAborted(job.signal);
    await ensureDerivedImage(job.context, photo, getImageSize(job, photo));
  }
}

function createReportIo(job: ExportJob, pdfPath: string): ReportIo {
  const { files, fontLoader } = job.context.platform;
  let loadedCount = 0;
  return {
    fontLoader,
    signal: job.signal,
    write: (chunk) => files.appendBytes(pdfPath, chunk),
    async loadPhotoJpeg(photo) {
      const path = await ensureDerivedImage(job.context, photo, getImageSize(job, photo));
      // The extra unit stands for the pages that follow the last photo.
      loadedCount += 1;
      job.progress.update('report', loadedCount / (job.photos.length + 1));
      return path === null ? null : files.readBytes(path);
    },
  };
}

function listLocationOmittedPhotoIds({ kind, photos, options }: ExportJob): string[] {
  const isOmitted = (photo: Photo) => getOmittedReason(photo, options) === 'containsLocation';
  return kind === 'fullPackage' ? photos.filter(isOmitted).map(({ id }) => id) : [];
}

/** The report's code and fonts load here, on first use, to keep them out of the app's launch. */
export async function writePdf(job: ExportJob, pdfPath: string, mapJpeg: Uint8Array | null) {
  const { record, options, zone } = job;
  const input: ReportInput = {
    record,
    generatedAt: job.startTime.at,
    utcOffsetMinutes: job.startTime.utcOffsetMinutes,
    isPreview: job.kind === 'pdfPreview' || !record.rental.unlocked,
    isLocationIncluded: options.isLocationIncluded,
    isPaperworkIncluded: options.isPaperworkIncluded,
    unreadablePhotoIds: job.unreadablePhotoIds,
    locationOmittedPhotoIds: listLocationOmittedPhotoIds(job),
    mapJpeg,
  };
  const io = createReportIo(job, pdfPath);
  await job.context.platform.files.writeBytes(pdfPath, new Uint8Array());
  if (zone === null) {
    const { writeReport } = await import('../../report/writeReport');
    await writeReport(input, io);
  } else {
    const { writeClaimReport } = await import('../../report/writeClaimReport');
    await writeClaimReport({ ...input, zone }, io);
  }
  job.progress.update('report', 1);
}
