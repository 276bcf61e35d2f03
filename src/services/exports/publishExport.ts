import { insertExport } from '../../database/exportQueries';
import { joinLabels, toCalendarDate } from '../../domain/format';
import { EXPORT_KIND_LABELS } from '../../domain/labels';
import type { Export, ExportKind } from '../../domain/types';
import { ZONES } from '../../domain/zones';
import { getExportFileName } from '../../evidence/package/exportFileName';
import { createId } from '../createId';
import { toStoredPath } from '../paths';
import { writeFilesThenCommit } from '../pendingDeletions';
import { recordTimelineEvent } from '../timeline';
import { getExportPaths } from './exportFiles';
import { type ExportJob, throwIfAborted } from './exportJob';

const FILE_NAME_SUBJECTS: Record<ExportKind, string> = {
  pdfPreview: 'preview',
  fullPackage: 'evidence',
  claimReport: 'claim',
};

interface BuiltFiles {
  pdfPath: string;
  zipPath: string | null;
}

async function getByteLength({ context }: ExportJob, path: string): Promise<number> {
  const fileInfo = await context.platform.files.getFileInfo(path);
  if (fileInfo === null) {
    throw new Error(`No exported file exists at ${path}`);
  }
  return fileInfo.byteLength;
}

async function createExportRow(job: ExportJob, { pdfPath, zipPath }: BuiltFiles): Promise<Export> {
  const { kind, record, startTime, zone } = job;
  const date = toCalendarDate(startTime.at, startTime.utcOffsetMinutes);
  const subject = joinLabels(FILE_NAME_SUBJECTS[kind], zone);
  return {
    id: createId(),
    rentalId: record.rental.id,
    kind,
    ...startTime,
    fileName: getExportFileName(record.rental, date, subject),
    pdfByteLength: await getByteLength(job, pdfPath),
    zipByteLength: zipPath === null ? null : await getByteLength(job, zipPath),
  };
}

/** Moves the finished files to the share cache and records the export, all or nothing. */
export async function publishExport(job: ExportJob, builtFiles: BuiltFiles): Promise<Export> {
  const { context, kind, zone } = job;
  const { files } = context.platform;
  const rentalExport = await createExportRow(job, builtFiles);
  const { directory, pdfPath, zipPath } = getExportPaths(context, rentalExport);

  await writeFilesThenCommit(context, {
    path: toStoredPath(context, directory),
    async writeFiles() {
      await files.createDirectory(directory);
      await files.moveFile(builtFiles.pdfPath, pdfPath);
      if (builtFiles.zipPath !== null) {
        await files.moveFile(builtFiles.zipPath, zipPath);
      }
    },
    async commit(tx) {
      throwIfAborted(job.signal);
      await insertExport(tx, rentalExport);
      await recordTimelineEvent(context, tx, {
        rentalId: rentalExport.rentalId,
        type: 'exported',
        detail: joinLabels(EXPORT_KIND_LABELS[kind], zone && ZONES[zone].label),
      });
    },
  });
  return rentalExport;
}
