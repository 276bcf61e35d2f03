import { StyleSheet } from 'react-native';

import { useDisplayLayout } from '../../../components/layout';
import { PhotoImage } from '../../../components/photo/PhotoImage';
import { Card, Icon, type IconName, Row, SectionTitle, Text } from '../../../components/ui';
import { radii, tones } from '../../../design-system';
import { type ExportOptions, getReportPhotos } from '../../../domain/exportOptions';
import { getExportSummary, type SummaryLine } from '../../../domain/exportSummary';
import { describePhotoSubject } from '../../../domain/labels';
import type { RentalRecord } from '../../../domain/types';

const TONE_ICONS: Record<SummaryLine['tone'], IconName> = {
  success: 'checkmark-circle',
  warning: 'alert-circle',
  neutral: 'remove-circle-outline',
};

const THUMBNAIL_COUNT = 4;

interface ReportSummaryProps {
  record: RentalRecord;
  options: ExportOptions;
}

function ThumbnailRow({ record, options }: ReportSummaryProps) {
  return (
    <Row>
      {getReportPhotos(record, options)
        .slice(0, THUMBNAIL_COUNT)
        .map((photo) => (
          <PhotoImage
            key={photo.id}
            photo={photo}
            size="thumbnail"
            label={describePhotoSubject(record, photo)}
            style={styles.thumbnail}
          />
        ))}
    </Row>
  );
}

export function ReportSummary({ record, options }: ReportSummaryProps) {
  const { isWide } = useDisplayLayout();
  return (
    <>
      <SectionTitle title="In this report" />
      <Card>
        {isWide && <ThumbnailRow record={record} options={options} />}
        {getExportSummary(record, options).map(({ tone, text }) => (
          <Row key={text} gap="md">
            <Icon name={TONE_ICONS[tone]} color={tones[tone].foreground} />
            <Text variant="secondary">{text}</Text>
          </Row>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    flex: 1,
    maxWidth: `${100 / THUMBNAIL_COUNT}%`,
    aspectRatio: 4 / 3,
    borderRadius: radii.thumbnail,
  },
});
