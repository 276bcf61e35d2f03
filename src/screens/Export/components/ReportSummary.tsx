import { useDisplayLayout } from '../../../components/layout';
import { PhotoMosaic } from '../../../components/photo/PhotoMosaic';
import { Card, Icon, type IconName, Row, SectionTitle, Text } from '../../../components/ui';
import { tones } from '../../../design-system';
import { type ExportOptions, getReportPhotos } from '../../../domain/exportOptions';
import { getExportSummary, type SummaryLine } from '../../../domain/exportSummary';
import type { RentalRecord } from '../../../domain/types';

const TONE_ICONS: Record<SummaryLine['tone'], IconName> = {
  success: 'checkmark-circle',
  warning: 'alert-circle',
  neutral: 'remove-circle-outline',
};

const THUMBNAIL_COUNT = 8;
const COLUMN_COUNT = 4;

interface ReportSummaryProps {
  record: RentalRecord;
  options: ExportOptions;
}

export function ReportSummary({ record, options }: ReportSummaryProps) {
  const { hasTallPanes } = useDisplayLayout();
  return (
    <>
      <SectionTitle title="In this report" />
      <Card>
        {hasTallPanes && (
          <PhotoMosaic
            record={record}
            photos={getReportPhotos(record, options).slice(0, THUMBNAIL_COUNT)}
            columnCount={COLUMN_COUNT}
          />
        )}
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
