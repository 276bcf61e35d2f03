import { Notice } from '../../../components/ui';
import { describeOnlyCopy } from '../../../domain/backup';
import { formatInstant } from '../../../domain/format';
import { STAGE_KINDS } from '../../../domain/types';
import type { RentalDetail } from '../useRentalDetailScreen';
import { StageCard } from './StageCard';

/** Says whether the photos exist anywhere but on this phone. */
export function BackupNotice({ detail }: { detail: RentalDetail }) {
  const { record } = detail;
  const restoration = record.events.findLast(({ type }) => type === 'restored');
  const onlyCopyWarning = record.stages.return.status === 'finished' && describeOnlyCopy(record);
  return (
    <>
      {restoration && (
        <Notice
          tone="info"
          icon="archive"
          message={`Restored from a package on ${formatInstant(restoration.at, restoration.utcOffsetMinutes, 'date')}.`}
        />
      )}
      {onlyCopyWarning && (
        <Notice
          tone="warning"
          icon="phone-portrait-outline"
          message={onlyCopyWarning}
          action={{ label: 'Export a backup', onPress: () => detail.openScreen('Export') }}
        />
      )}
    </>
  );
}

export function StageList({ detail }: { detail: RentalDetail }) {
  return (
    <>
      <BackupNotice detail={detail} />
      {STAGE_KINDS.map((stageKind) => (
        <StageCard key={stageKind} detail={detail} stageKind={stageKind} />
      ))}
    </>
  );
}
