import { DEFAULT_EXPORT_OPTIONS } from '../../src/domain/exportOptions';
import type { ServiceContext } from '../../src/services/context';
import { getExportPaths } from '../../src/services/exports/exportFiles';
import { exportRental, type ExportRentalInput } from '../../src/services/exports/exportRental';

/** Exports an unlocked rental and returns the paths of its files. Throws on any other outcome. */
export async function exportFullPackage(
  context: ServiceContext,
  rentalId: string,
  overrides: Partial<Pick<ExportRentalInput, 'options' | 'unreadablePhotoIds'>> = {},
) {
  const input = { rentalId, kind: 'fullPackage', options: DEFAULT_EXPORT_OPTIONS } as const;
  const result = await exportRental(context, { ...input, ...overrides });
  if (result.status !== 'exported') {
    throw new Error(`exportRental ended with status ${result.status}`);
  }
  return { ...result, ...getExportPaths(context, result.export) };
}
