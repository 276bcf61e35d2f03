import { findExport } from '../../database/exportQueries';
import { readRentalRecord } from '../../database/rentalRecordQueries';
import { AppError } from '../../domain/errors/AppError';
import type { Export } from '../../domain/types';
import type { SharedFile } from '../../platform/device';
import type { ServiceContext } from '../context';
import { type ExportFileType, getExportPaths } from './exportFiles';

const FILE_TYPES: ExportFileType[] = ['pdf', 'zip'];

function getSharedFile(context: ServiceContext, rentalExport: Export, type: ExportFileType) {
  const { pdfPath, zipPath } = getExportPaths(context, rentalExport);
  const sharedFiles: Record<ExportFileType, SharedFile> = {
    pdf: { path: pdfPath, mimeType: 'application/pdf' },
    zip: { path: zipPath, mimeType: 'application/zip' },
  };
  return sharedFiles[type];
}

async function listCachedFileTypes(context: ServiceContext, rentalExport: Export) {
  const fileInfos = await Promise.all(
    FILE_TYPES.map((type) =>
      context.platform.files.getFileInfo(getSharedFile(context, rentalExport, type).path),
    ),
  );
  return FILE_TYPES.filter((_type, index) => fileInfos[index] !== null);
}

/** The files that can still be shared, by export id. The system can empty the cache at any time. */
export async function getCachedExportFiles(
  context: ServiceContext,
  rentalId: string,
): Promise<Record<string, ExportFileType[]>> {
  const { exports } = await context.database.read((tx) => readRentalRecord(tx, rentalId));
  const entries = exports.map(async (rentalExport) => [
    rentalExport.id,
    await listCachedFileTypes(context, rentalExport),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

export interface ShareExportInput {
  exportId: string;
  fileTypes: ExportFileType[];
  message?: string;
}

/** Opens the share sheet, and resolves when it closes. */
export async function shareExport(
  context: ServiceContext,
  { exportId, fileTypes, message }: ShareExportInput,
): Promise<void> {
  const rentalExport = await context.database.read((tx) => findExport(tx, exportId));
  const cachedTypes = rentalExport ? await listCachedFileTypes(context, rentalExport) : [];
  if (!rentalExport || !fileTypes.every((type) => cachedTypes.includes(type))) {
    throw new AppError('exportFilesRemoved', `Export ${exportId} has no cached ${fileTypes} file`);
  }
  await context.platform.shareSheet.share({
    files: fileTypes.map((type) => getSharedFile(context, rentalExport, type)),
    title: rentalExport.fileName,
    message,
  });
}

/** Opens the share sheet with text alone. */
export function shareMessage(
  context: ServiceContext,
  content: { title: string; message: string },
): Promise<void> {
  return context.platform.shareSheet.share({ files: [], ...content });
}
