import {
  ExportButton,
  ExportOptions,
  ExportSheets,
  NoPhotosView,
  useExportFlow,
} from '../../components/export';
import { Header, Screen } from '../../components/layout';
import { RentalLoader } from '../../components/rental/RentalLoader';
import { SectionTitle } from '../../components/ui';
import type { RentalRecord } from '../../domain/types';
import type { ScreenProps } from '../../navigation/routes';
import { EarlierExports } from './components/EarlierExports';
import { ReportSummary } from './components/ReportSummary';

const TITLE = 'Export';

export function ExportScreen({ route }: ScreenProps<'Export'>) {
  return (
    <RentalLoader rentalId={route.params.rentalId} title={TITLE}>
      {(record) => <ExportView record={record} />}
    </RentalLoader>
  );
}

function ExportView({ record }: { record: RentalRecord }) {
  const flow = useExportFlow(record);
  const header = <Header title={TITLE} subtitle={record.rental.vehicleLabel} />;

  if (record.photos.length === 0) {
    return (
      <Screen header={header}>
        <NoPhotosView
          rentalId={record.rental.id}
          message="Photograph the car, then come back for a report you can send."
        />
      </Screen>
    );
  }
  return (
    <>
      <Screen
        header={header}
        secondary={
          <>
            <ReportSummary record={record} options={flow.options} />
            <EarlierExports record={record} onOpen={flow.run.showEarlierExport} />
          </>
        }
        footer={<ExportButton flow={flow} />}
      >
        <SectionTitle title="What to send" />
        <ExportOptions flow={flow} />
      </Screen>
      <ExportSheets flow={flow} />
    </>
  );
}
