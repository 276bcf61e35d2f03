import type { ReactNode } from 'react';

import { ImportedBadge } from '../../../components/photo/ImportedBadge';
import { Icon, type IconName, Row, Stack, Text } from '../../../components/ui';
import {
  formatByteLength,
  formatCoordinates,
  formatInstantWithOffset,
  joinLabels,
} from '../../../domain/format';
import { TIME_SOURCE_LABELS } from '../../../domain/labels';
import { getUprightSize } from '../../../domain/photoGeometry';
import type { Photo } from '../../../domain/types';
import { useStyles } from '../styles';

function describeLocation({ lat, lon, accuracyM }: Photo): string {
  if (lat === null || lon === null) {
    return 'Location not recorded';
  }
  const accuracy = accuracyM !== null && `within ${Math.ceil(accuracyM)} m`;
  return joinLabels(formatCoordinates({ lat, lon }), accuracy);
}

export function PhotoDetails({ photo }: { photo: Photo }) {
  const { capturedAt, utcOffsetMinutes } = photo;
  const isImported = photo.source === 'imported';
  const { width, height } = getUprightSize(photo);
  const fileText = joinLabels(`${width} × ${height}`, formatByteLength(photo.byteLength));

  return (
    <>
      {isImported && (
        <Row isWrapping>
          <ImportedBadge />
          <Text variant="secondary" color="textSecondary">
            {fileText}
          </Text>
        </Row>
      )}
      {photo.note && (
        <DetailRow icon="chatbox-outline">
          <Text selectable>{photo.note}</Text>
        </DetailRow>
      )}
      <DetailRow icon="time-outline">
        <Text variant="secondaryStrong">
          {formatInstantWithOffset(capturedAt, utcOffsetMinutes, 'preciseDateTime')}
        </Text>
        {isImported && (
          <Text variant="caption" color="textSecondary">
            {TIME_SOURCE_LABELS[photo.timeSource]}
          </Text>
        )}
      </DetailRow>
      <DetailRow icon="location-outline">
        <Text variant="secondary" selectable>
          {describeLocation(photo)}
        </Text>
      </DetailRow>
      {!isImported && (
        <DetailRow icon="camera-outline">
          <Text variant="secondary">{joinLabels('Taken in Scuffproof', fileText)}</Text>
        </DetailRow>
      )}
      <DetailRow icon="finger-print-outline">
        <Text variant="secondary">Fingerprint (SHA-256)</Text>
        <Text variant="monospace" color="textSecondary" selectable>
          {photo.sha256}
        </Text>
      </DetailRow>
    </>
  );
}

function DetailRow({ icon, children }: { icon: IconName; children: ReactNode }) {
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.detailRow}>
      <Icon name={icon} color="textSecondary" />
      <Stack isFlexible>{children}</Stack>
    </Row>
  );
}
