import { hasLifetimeAccess } from '../../database/entitlementQueries';
import { findRental } from '../../database/rentalQueries';
import type { ServiceContext } from '../context';
import { withTemporaryDirectory } from '../temporaryDirectory';
import type { PackageFile } from './pickPackage';
import type { PackageVerification } from './types';
import { verifyPackage } from './verifyPackage';

export interface PackageCheck extends PackageVerification {
  /** Whether this phone has the package's rental, as recorded here or as restored earlier. */
  isOnPhone: boolean;
  isUnlockedOnRestore: boolean;
}

/** Verifies the package and changes nothing. */
export async function checkPackage(
  context: ServiceContext,
  { zipPath }: PackageFile,
): Promise<PackageCheck> {
  const { verification, manifest } = await withTemporaryDirectory(context, (directory) =>
    verifyPackage(context.platform, zipPath, directory),
  );
  return context.database.read(async (tx) => ({
    ...verification,
    isOnPhone: manifest !== null && (await findRental(tx, manifest.rental.id)) !== undefined,
    isUnlockedOnRestore: await hasLifetimeAccess(tx),
  }));
}
