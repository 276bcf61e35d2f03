import { listPackageExports } from '../../database/exportQueries';
import type { Export } from '../../domain/types';
import type { SharedFile } from '../../platform/device';
import type { ServiceContext } from '../context';
import { getExportDirectory } from '../paths';

const FILE_TYPES = ['pdf', 'zip'] as const;
export type ExportFileType = (typeof FILE_TYPES)[number];

/** Where an export's files are while the cache holds them. Only a full package has a ZIP. */
export function getExportPaths(
  context: ServiceContext,
  { id, rentalId, fileName }: Pick<Export, 'id' | 'rentalId' | 'fileName'>,
) {
  const directory = `${getExportDirectory(context, rentalId)}/${id}`;
  return {
    directory,
    pdfPath: `${directory}/${fileName}.pdf`,
    zipPath: `${directory}/${fileName}.zip`,
  };
}

/** A ZIP is a second copy of every original, so the cache keeps only the newest one. */
export async function removeCachedZips(context: ServiceContext, keptExportId?: string) {
  const packageExports = await context.database.read(listPackageExports);
  for (const packageExport of packageExports.filter(({ id }) => id !== keptExportId)) {
    await context.platform.files.remove(getExportPaths(context, packageExport).zipPath);
  }
}

export function getSharedFile(context: ServiceContext, rentalExport: Export, type: ExportFileType) {
  const { pdfPath, zipPath } = getExportPaths(context, rentalExport);
  const sharedFiles: Record<ExportFileType, SharedFile> = {
    pdf: { path: pdfPath, mimeType: 'application/pdf' },
    zip: { path: zipPath, mimeType: 'application/zip' },
  };
  return sharedFiles[type];
}

export async function listCachedFileTypes(context: ServiceContext, rentalExport: Export) {
  const fileInfos = await Promise.all(
    FILE_TYPES.map((type) =>
      context.platform.files.getFileInfo(getSharedFile(context, rentalExport, type).path),
    ),
  );
  return FILE_TYPES.filter((_type, index) => fileInfos[index] !== null);
}
