import { Fragment } from 'react';

import {
  Badge,
  type BadgeProps,
  Card,
  Divider,
  Row,
  SectionTitle,
  Stack,
  Text,
} from '../../../components/ui';
import { formatCount, formatInstant, formatUtcOffset, joinLabels } from '../../../domain/format';
import type { PhotoSetCheck, TimestampCheck } from '../../../services/packages/types';

const NO_TIMESTAMP_BADGE: BadgeProps = {
  icon: 'remove-circle-outline',
  label: 'No timestamp',
  tone: 'neutral',
};

const BADGES: Record<TimestampCheck['status'], BadgeProps> = {
  verified: { icon: 'checkmark-circle', label: 'Signature valid', tone: 'success' },
  invalid: { icon: 'close-circle', label: 'Not valid', tone: 'error' },
  unfinished: { icon: 'ellipse-outline', label: 'Not finished', tone: 'neutral' },
  pending: NO_TIMESTAMP_BADGE,
  failed: NO_TIMESTAMP_BADGE,
  skipped: NO_TIMESTAMP_BADGE,
};

const SIGNER_CAVEAT =
  'The signer is named as its own certificate states. Scuffproof does not check whether it can be trusted; VERIFY.txt in the package shows how. A timestamp covers the photos and their times, not notes, locations or the report.';

const NO_TIMESTAMP_CAVEAT =
  'Without a valid timestamp, the check shows only whether the files agree with each other, not when they were made.';

export function TimestampList({ photoSets }: { photoSets: PhotoSetCheck[] }) {
  const hasSigner = photoSets.some(({ timestamp }) => timestamp.status === 'verified');
  return (
    <>
      <SectionTitle title="Timestamps" />
      <Card>
        {photoSets.map((photoSet, index) => (
          <Fragment key={photoSet.label}>
            {index > 0 && <Divider />}
            <TimestampRow photoSet={photoSet} />
          </Fragment>
        ))}
      </Card>
      <Text variant="secondary" color="textSecondary">
        {hasSigner ? SIGNER_CAVEAT : NO_TIMESTAMP_CAVEAT}
      </Text>
    </>
  );
}

function TimestampRow({ photoSet }: { photoSet: PhotoSetCheck }) {
  const { label, photoCount, utcOffsetMinutes, timestamp } = photoSet;
  const signedAt =
    timestamp.status === 'verified' &&
    `${formatInstant(timestamp.genTime, utcOffsetMinutes, 'dateTime')} ${formatUtcOffset(utcOffsetMinutes)}`;
  return (
    <Stack gap="xs">
      <Row isSpread isWrapping>
        <Text variant="bodyStrong">{label}</Text>
        <Badge {...BADGES[timestamp.status]} />
      </Row>
      <Text variant="secondary" color="textSecondary">
        {joinLabels(formatCount(photoCount, 'photo'), signedAt)}
      </Text>
      {timestamp.status === 'verified' && (
        <Text variant="secondary" color="textSecondary">
          Signed by “{timestamp.signerName}”
        </Text>
      )}
    </Stack>
  );
}
