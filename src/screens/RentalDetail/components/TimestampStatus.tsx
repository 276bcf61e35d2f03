import { Badge, type BadgeProps, ErrorNotice, Notice } from '../../../components/ui';
import { findTimestamp } from '../../../domain/rentalRecord';
import type { PhotoSet, RentalRecord, Timestamp, TimestampStatus } from '../../../domain/types';
import { useRequestTimestampMutation } from '../../../redux/endpoints/timestamps';

const BADGES: Record<TimestampStatus, BadgeProps> = {
  granted: { icon: 'shield-checkmark', label: 'Timestamped', tone: 'success' },
  pending: { icon: 'time', label: 'Timestamp pending', tone: 'warning' },
  failed: { icon: 'alert-circle', label: 'Timestamp failed', tone: 'error' },
  skipped: { icon: 'lock-closed', label: 'Finished', tone: 'success' },
};

/** A stored message can end in a diagnostic in brackets, which only manifest.json shows. */
function describeFailure({ error }: Timestamp): string {
  const reason =
    error?.replace(/ \([^]*\)\.$/, '.') ?? 'The timestamp service refused the request.';
  return `${reason} You can still export these photos.`;
}

export function TimestampBadge({ timestamp }: { timestamp: Timestamp | undefined }) {
  return <Badge {...BADGES[timestamp?.status ?? 'skipped']} />;
}

/** Explains why a finished photo set has no timestamp yet, and offers to request one. */
export function TimestampNotice({
  record,
  photoSet,
}: {
  record: RentalRecord;
  photoSet: PhotoSet;
}) {
  const [requestTimestamp, mutation] = useRequestTimestampMutation();
  const timestamp = findTimestamp(record, photoSet.id);
  const createAction = (label: string) => ({
    label,
    onPress: () => requestTimestamp({ rentalId: record.rental.id, photoSetId: photoSet.id }),
  });

  if (photoSet.finishedAt === null || timestamp?.status === 'granted') {
    return null;
  }
  if (mutation.error) {
    return <ErrorNotice error={mutation.error} action={createAction('Retry')} />;
  }
  switch (timestamp?.status) {
    case 'pending':
      return (
        <Notice
          tone="warning"
          icon="cloud-upload"
          message="Waiting for the timestamp service. Scuffproof tries again each time it opens or gets back online."
          action={createAction('Retry')}
        />
      );
    case 'failed':
      return (
        <Notice tone="error" message={describeFailure(timestamp)} action={createAction('Retry')} />
      );
    default:
      return (
        <Notice
          tone="neutral"
          icon="shield-outline"
          message="No independent timestamp"
          action={createAction('Request')}
        />
      );
  }
}
