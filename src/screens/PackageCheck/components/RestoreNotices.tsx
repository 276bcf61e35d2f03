import { Notice } from '../../../components/ui';
import { formatCount } from '../../../domain/format';
import type { PackageCheckState } from '../usePackageCheckScreen';

type PassedState = Extract<PackageCheckState, { summary: unknown }>;

/** What a restore of this package does and does not bring back. */
export function RestoreNotices({ state: { status, check, summary } }: { state: PassedState }) {
  if (status === 'onPhone') {
    return (
      <Notice
        tone="info"
        message="This rental is already on this phone, so there is nothing to restore. A package never overwrites it."
      />
    );
  }
  return (
    <>
      {summary.omittedPhotoCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(summary.omittedPhotoCount, 'photo is', 'photos are')} listed but not in this package. The restored rental shows a labelled placeholder instead.`}
        />
      )}
      {!summary.isLocationIncluded && (
        <Notice
          tone="warning"
          icon="location-outline"
          message="This package was exported without location, so the restored rental has none."
        />
      )}
      {!check.isUnlockedOnRestore && (
        <Notice
          tone="neutral"
          icon="lock-closed-outline"
          message={`${status === 'passed' ? 'Restoring is free. ' : ''}To export a new full package, you’ll need to unlock the rental.`}
        />
      )}
    </>
  );
}
