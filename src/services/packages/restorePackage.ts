import type { Transaction } from '../../database/database';
import { hasLifetimeAccess } from '../../database/entitlementQueries';
import { findRental, updateRentalRow } from '../../database/rentalQueries';
import { insertRentalRecord } from '../../database/rentalRecordQueries';
import { AppError } from '../../domain/errors/AppError';
import type { RentalRecord } from '../../domain/types';
import type { Manifest } from '../../evidence/package/manifestSchema';
import type { ServiceContext } from '../context';
import { getDeviceTime } from '../deviceTime';
import {
  getParentDirectory,
  getRelativeRentalDirectory,
  resolveEvidencePath,
  toEvidencePath,
} from '../paths';
import { writeFilesThenCommit } from '../pendingDeletions';
import { withTemporaryDirectory } from '../temporaryDirectory';
import { recordTimelineEvent } from '../timeline';
import { retryPendingTimestamps } from '../timestamps/startTimestampRetries';
import { createRestoredRecord, type RestoredFile } from './createRestoredRecord';
import type { ExtractedPackage } from './extractedPackage';
import type { PackageFile } from './pickPackage';
import { verifyPackage } from './verifyPackage';

/**
 * Adds the package's rental to this phone, all or nothing. It verifies the package itself, so the
 * files that it stores are the very files that passed.
 */
export function restorePackage(
  context: ServiceContext,
  { zipPath }: PackageFile,
): Promise<{ rentalId: string }> {
  return withTemporaryDirectory(context, async (directory) => {
    const { verification, manifest, extracted } = await verifyPackage(
      context.platform,
      zipPath,
      directory,
    );
    if (!manifest || verification.failures.length > 0) {
      const paths = verification.failures.map(({ path }) => path).join(', ');
      throw new AppError('packageFailed', `These files failed verification: ${paths}`);
    }
    // The queue keeps a second restore, or a deletion, out of the rental's directory.
    await context.photoQueue(() => storeRental(context, manifest, extracted));
    retryPendingTimestamps(context);
    return { rentalId: manifest.rental.id };
  });
}

async function storeRental(
  context: ServiceContext,
  manifest: Manifest,
  extracted: ExtractedPackage,
): Promise<void> {
  const rentalId = manifest.rental.id;
  if (await context.database.read((tx) => findRental(tx, rentalId))) {
    throw new AppError('packageAlreadyRestored', `Rental ${rentalId} already exists`);
  }
  const { record, files } = createRestoredRecord(manifest, getDeviceTime(context).at);
  await writeFilesThenCommit(context, {
    path: toEvidencePath(getRelativeRentalDirectory(rentalId)),
    writeFiles: () => moveFiles(context, extracted, files),
    commit: (tx) => insertRestoredRental(context, tx, record),
  });
}

async function moveFiles(
  context: ServiceContext,
  extracted: ExtractedPackage,
  restoredFiles: RestoredFile[],
): Promise<void> {
  const { files } = context.platform;
  for (const { packagePath, evidencePath } of restoredFiles) {
    const sourcePath = await extracted.findAbsolutePath(packagePath);
    if (sourcePath === null) {
      throw new Error(`The verified package has no file ${packagePath}`);
    }
    const destinationPath = resolveEvidencePath(context, evidencePath);
    await files.createDirectory(getParentDirectory(destinationPath));
    await files.moveFile(sourcePath, destinationPath);
  }
}

async function insertRestoredRental(
  context: ServiceContext,
  tx: Transaction,
  record: RentalRecord,
): Promise<void> {
  const rentalId = record.rental.id;
  await insertRentalRecord(tx, record);
  await recordTimelineEvent(context, tx, { rentalId, type: 'restored' });
  if (await hasLifetimeAccess(tx)) {
    await updateRentalRow(tx, rentalId, { unlocked: true, unlockedBy: 'lifetime' });
  }
}
