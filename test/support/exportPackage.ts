import { readFile } from 'node:fs/promises';
import { unzipSync } from 'fflate';

import { exportFullPackage } from '../../dev/node/exportFullPackage';
import { DEFAULT_EXPORT_OPTIONS, type ExportOptions } from '../../src/domain/exportOptions';
import type { Manifest } from '../../src/evidence/package/manifestSchema';
import type { ServiceContext } from '../../src/services/context';
import { buyProduct } from '../../src/services/purchases/buyProduct';
import { unlockRental } from '../../src/services/purchases/unlockRental';
import { getRentalRecord } from '../../src/services/rentals/getRentalRecord';

/** Opens a package with a ZIP reader that the app does not use. */
export async function readPackage(zipPath: string) {
  const entries = unzipSync(new Uint8Array(await readFile(zipPath)));
  const readText = (path: string) => Buffer.from(entries[path]).toString('utf8');
  const manifest: Manifest = JSON.parse(readText('manifest.json'));
  return { entries, manifest, readText };
}

export async function buyAndUnlock(context: ServiceContext, rentalId: string) {
  if (!(await getRentalRecord(context, rentalId)).rental.unlocked) {
    await buyProduct(context, 'pack1');
    await unlockRental(context, { rentalId });
  }
}

/** Unlocks the rental, exports its full package and opens it. */
export async function exportPackage(
  context: ServiceContext,
  rentalId: string,
  {
    unreadablePhotoIds,
    ...options
  }: Partial<ExportOptions> & { unreadablePhotoIds?: string[] } = {},
) {
  await buyAndUnlock(context, rentalId);
  const result = await exportFullPackage(context, rentalId, {
    options: { ...DEFAULT_EXPORT_OPTIONS, ...options },
    unreadablePhotoIds,
  });
  return { ...result, ...(await readPackage(result.zipPath)) };
}
