import { readRentalRecord } from '../../database/rentalRecordQueries';
import { type ExportOptions, redactRecord } from '../../domain/exportOptions';
import type { RentalRecord, Timestamp } from '../../domain/types';
import type { ServiceContext } from '../context';
import { resolveEvidencePath } from '../paths';

/** A lost token must neither block the export nor be reported as granted. */
async function checkToken(context: ServiceContext, timestamp: Timestamp): Promise<Timestamp> {
  const { tokenPath } = timestamp;
  const { files } = context.platform;
  if (tokenPath === null || (await files.getFileInfo(resolveEvidencePath(context, tokenPath)))) {
    return timestamp;
  }
  const error = 'The token is no longer on the phone.';
  return { ...timestamp, status: 'failed', tokenPath: null, genTime: null, error };
}

/** The one snapshot from which every file of an export is written, so that the files agree. */
export async function readExportRecord(
  context: ServiceContext,
  rentalId: string,
  options: ExportOptions,
): Promise<RentalRecord> {
  const record = await context.database.read((tx) => readRentalRecord(tx, rentalId));
  const timestamps = await Promise.all(
    record.timestamps.map((timestamp) => checkToken(context, timestamp)),
  );
  return redactRecord({ ...record, timestamps }, options);
}
