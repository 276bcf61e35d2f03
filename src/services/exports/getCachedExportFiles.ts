import { readRentalRecord } from '../../database/rentalRecordQueries';
import type { ServiceContext } from '../context';
import { type ExportFileType, listCachedFileTypes } from './exportFiles';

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
