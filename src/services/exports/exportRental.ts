import { AppError } from '../../domain/errors/AppError';
import { type ExportOptions, getReportPhotos } from '../../domain/exportOptions';
import type { ServiceContext } from '../context';
import type { ExportControls, ExportResult } from './exportJob';
import { readExportRecord } from './readExportRecord';
import { runExport } from './runExport';

export type RentalExportKind = 'pdfPreview' | 'fullPackage';

export interface ExportRentalInput extends ExportControls {
  rentalId: string;
  kind: RentalExportKind;
  options: ExportOptions;
}

/** Exports the rental as it is now. A pending timestamp is reported as pending, never awaited. */
export async function exportRental(
  context: ServiceContext,
  { rentalId, kind, options, ...controls }: ExportRentalInput,
): Promise<ExportResult> {
  const record = await readExportRecord(context, rentalId, options);
  if (kind === 'fullPackage' && !record.rental.unlocked) {
    throw new AppError('rentalLocked', `A fullPackage export needs rental ${rentalId} unlocked`);
  }
  if (record.photos.length === 0) {
    throw new AppError('exportHasNoPhotos', `Rental ${rentalId} has no photos`);
  }
  const photos = getReportPhotos(record, options);
  return runExport(context, { kind, record, options, photos, zone: null }, controls);
}
