import { Card, Icon, type IconName, Row, SectionTitle, Text } from '../../../components/ui';
import { tones } from '../../../design-system';
import type { ExportOptions } from '../../../domain/exportOptions';
import { getExportSummary, type SummaryLine } from '../../../domain/exportSummary';
import type { RentalRecord } from '../../../domain/types';

const TONE_ICONS: Record<SummaryLine['tone'], IconName> = {
  success: 'checkmark-circle',
  warning: 'alert-circle',
  neutral: 'remove-circle-outline',
};

interface ReportSummaryProps {
  record: RentalRecord;
  options: ExportOptions;
}

export function ReportSummary({ record, options }: ReportSummaryProps) {
  return (
    <>
      <SectionTitle title="In this report" />
      <Card>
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
