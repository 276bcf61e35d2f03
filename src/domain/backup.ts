import { formatCount } from './format';
import { hasOriginal } from './rentalRecord';
import type { RentalRecord } from './types';

/** When a package last held this rental: its latest full export or, failing that, its restore. */
function findBackupTime({ exports, rental }: RentalRecord) {
  return exports.find(({ kind }) => kind === 'fullPackage')?.at ?? rental.restoredAt;
}

/** A warning about the photos that no package holds, or null if there are none. */
export function describeOnlyCopy(record: RentalRecord): string | null {
  const backupTime = findBackupTime(record);
  const photoCount = record.photos.filter(
    (photo) => hasOriginal(photo) && (backupTime === null || photo.savedAt > backupTime),
  ).length;
  if (photoCount === 0) {
    return null;
  }
  return backupTime === null
    ? 'This phone holds the only copy of these photos.'
    : `This phone holds the only copy of ${formatCount(photoCount, 'photo')} added since your last full package.`;
}
