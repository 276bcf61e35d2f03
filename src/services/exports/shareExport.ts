import { findExport } from '../../database/exportQueries';
import { AppError } from '../../domain/errors/AppError';
import type { ServiceContext } from '../context';
import { type ExportFileType, getSharedFile, listCachedFileTypes } from './exportFiles';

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
