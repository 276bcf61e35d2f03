import { joinLabels } from '../../domain/format';
import { getSlot } from '../../domain/slots';
import { ZONES } from '../../domain/zones';
import type { Manifest } from '../../evidence/package/manifestSchema';
import type { PackageFailure, PackageProblem, PackageSummary } from './types';
import { describeManifestSet } from './verifyPhotoSet';

export function createPackageSummary(manifest: Manifest): PackageSummary {
  const { rental, photos, exportedAt, isLocationIncluded } = manifest;
  const photoCount = photos.filter(({ file }) => file !== null).length;
  return {
    rentalId: rental.id,
    vehicleLabel: rental.vehicleLabel,
    plate: rental.plate,
    company: rental.company,
    exportedAt,
    isLocationIncluded,
    photoCount,
    omittedPhotoCount: photos.length - photoCount,
  };
}

/** One failure for each file that has problems, in the order of their first problem. */
export function groupProblems(
  problems: PackageProblem[],
  manifest: Manifest | null,
): PackageFailure[] {
  const failures = new Map<string, PackageFailure>();
  for (const { path, reason } of problems) {
    const failure = failures.get(path) ?? {
      path,
      subject: manifest && describeOriginal(manifest, path),
      reasons: [],
    };
    failure.reasons.push(reason);
    failures.set(path, failure);
  }
  return [...failures.values()];
}

function describeOriginal(manifest: Manifest, path: string): string | null {
  const photo = manifest.photos.find(({ file }) => file === path);
  const photoSet = manifest.photoSets.find(({ name }) => name === photo?.photoSet);
  if (!photo || !photoSet) {
    return null;
  }
  return joinLabels(
    describeManifestSet(photoSet),
    getSlot(photo.slotKey, manifest.rental.powerType).label,
    photo.zone && ZONES[photo.zone].label,
  );
}
