import { Notice } from '../../../components/ui';
import { formatInstant } from '../../../domain/format';
import { hasFullExport } from '../../../domain/rentalRecord';
import { STAGE_KINDS } from '../../../domain/types';
import type { RentalDetail } from '../useRentalDetailScreen';
import { StageCard } from './StageCard';

export function StageList({ detail }: { detail: RentalDetail }) {
  const { record } = detail;
  const restoration = record.events.findLast(({ type }) => type === 'restored');
  const isOnlyCopy = record.stages.return.status === 'finished' && !hasFullExport(record);
  return (
    <>
      {restoration && (
        <Notice
          tone="info"
          icon="archive"
          message={`Restored from a package on ${formatInstant(restoration.at, restoration.utcOffsetMinutes, 'date')}.`}
        />
      )}
      {isOnlyCopy && !restoration && (
        <Notice
          tone="warning"
          icon="phone-portrait"
          message="This phone holds the only copy of these photos."
          action={{ label: 'Export a backup', onPress: () => detail.openScreen('Export') }}
        />
      )}
      {STAGE_KINDS.map((stageKind) => (
        <StageCard key={stageKind} detail={detail} stageKind={stageKind} />
      ))}
    </>
  );
}
