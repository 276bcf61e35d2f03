import { findRental } from '../../database/rentalQueries';
import { AppError } from '../../domain/errors/AppError';
import { REPORT_PATH } from '../../evidence/package/packageLayout';
import type { ServiceContext } from '../context';
import { getDeviceTime } from '../deviceTime';
import { getExportDirectory } from '../paths';
import { withTemporaryDirectory } from '../temporaryDirectory';
import { checkOriginals, UnreadableOriginalsError } from './checkOriginals';
import { ensureFreeSpace } from './ensureFreeSpace';
import { removeCachedZips } from './exportFiles';
import type { ExportControls, ExportJob, ExportPlan, ExportResult } from './exportJob';
import { createProgressTracker, type ExportStep } from './exportProgress';
import { fetchMapJpeg, getMapMarkers } from './fetchMapJpeg';
import { publishExport } from './publishExport';
import { settleAll } from './settleAll';
import { writePackage } from './writePackage';
import { prepareImages, writePdf } from './writePdf';

function hasMap(plan: ExportPlan): boolean {
  return getMapMarkers(plan).length > 0;
}

function getSteps(plan: ExportPlan): ExportStep[] {
  return [
    'originals',
    ...(hasMap(plan) ? (['map'] as const) : []),
    'report',
    ...(plan.kind === 'fullPackage' ? (['archive'] as const) : []),
  ];
}

async function runJob(job: ExportJob, controller: AbortController): Promise<ExportResult> {
  const pdfPath = `${job.stagingDirectory}/${REPORT_PATH}`;
  const zipPath = job.kind === 'fullPackage' ? `${job.temporaryDirectory}/package.zip` : null;
  await job.context.platform.files.createDirectory(job.stagingDirectory);

  // Copying and hashing run in native code, so they overlap with the PDF, which is JavaScript.
  const mapRequest = hasMap(job) ? fetchMapJpeg(job) : Promise.resolve(null);
  await settleAll(
    [
      checkOriginals(job),
      prepareImages(job),
      mapRequest.then((map) => writePdf(job, pdfPath, map)),
    ],
    controller,
  );
  if (zipPath !== null) {
    await writePackage(job, zipPath);
  }

  const rentalExport = await publishExport(job, { pdfPath, zipPath });
  if (zipPath !== null) {
    // The export is committed, and the next one removes any ZIP that is left.
    await removeCachedZips(job.context, rentalExport.id).catch(() => undefined);
  }
  const isMapMissing = hasMap(job) && (await mapRequest) === null;
  return { status: 'exported', export: rentalExport, isMapMissing };
}

/** Deleting a rental fails its export in many ways, which are all reported as this one. */
async function throwIfRentalDeleted(context: ServiceContext, rentalId: string): Promise<void> {
  if (!(await context.database.read((tx) => findRental(tx, rentalId)))) {
    await context.platform.files.remove(getExportDirectory(context, rentalId));
    throw new AppError('rentalNotFound', `Rental ${rentalId} was deleted during its export`);
  }
}

/** Builds the plan's files in a temporary directory, and publishes them only once complete. */
export async function runExport(
  context: ServiceContext,
  plan: ExportPlan,
  { unreadablePhotoIds = [], signal, onProgress }: ExportControls,
): Promise<ExportResult> {
  if (signal?.aborted) {
    return { status: 'cancelled' };
  }
  const controller = new AbortController();
  signal?.addEventListener('abort', () => controller.abort());
  const createJob = (temporaryDirectory: string): ExportJob => ({
    ...plan,
    context,
    unreadablePhotoIds,
    startTime: getDeviceTime(context),
    temporaryDirectory,
    stagingDirectory: `${temporaryDirectory}/package`,
    signal: controller.signal,
    progress: createProgressTracker(getSteps(plan), onProgress),
  });

  try {
    await ensureFreeSpace(context, plan);
    return await withTemporaryDirectory(context, (path) => runJob(createJob(path), controller));
  } catch (error) {
    await throwIfRentalDeleted(context, plan.record.rental.id);
    if (signal?.aborted) {
      return { status: 'cancelled' };
    }
    if (error instanceof UnreadableOriginalsError) {
      return { status: 'unreadable', photoIds: error.photoIds };
    }
    throw error;
  }
}
