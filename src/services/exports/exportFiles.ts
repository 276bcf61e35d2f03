import { listPackageExports } from '../../database/exportQueries';
import type { Export } from '../../domain/types';
import type { ServiceContext } from '../context';
import { getExportDirectory } from '../paths';

export type ExportFileType = 'pdf' | 'zip';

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
