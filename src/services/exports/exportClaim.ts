import { getClaimPhotos } from '../../domain/claimPhotos';
import { AppError } from '../../domain/errors/AppError';
import type { ExportOptions } from '../../domain/exportOptions';
import { hasOriginal } from '../../domain/rentalRecord';
import type { ZoneKey } from '../../domain/zones';
import type { ServiceContext } from '../context';
import type { ExportControls, ExportResult } from './exportJob';
import { readExportRecord } from './readExportRecord';
import { runExport } from './runExport';

/** A claim is answered with photos and times alone. */
const CLAIM_OPTIONS: ExportOptions = {
  isLocationIncluded: false,
  isMapIncluded: false,
  isPaperworkIncluded: false,
  isEmbeddedLocationIncluded: false,
};

export interface ExportClaimInput extends ExportControls {
  rentalId: string;
  zone: ZoneKey;
}

/** Exports a PDF of the photos that show `zone`. It has the watermark while the rental is locked. */
export async function exportClaim(
  context: ServiceContext,
  { rentalId, zone, ...controls }: ExportClaimInput,
): Promise<ExportResult> {
  const record = await readExportRecord(context, rentalId, CLAIM_OPTIONS);
  const photos = getClaimPhotos(record, zone).filter(hasOriginal);
  if (photos.length === 0) {
    throw new AppError('exportHasNoPhotos', `Rental ${rentalId} has no photo of zone ${zone}`);
  }
  return runExport(
    context,
    { kind: 'claimReport', record, options: CLAIM_OPTIONS, photos, zone },
    controls,
  );
}
