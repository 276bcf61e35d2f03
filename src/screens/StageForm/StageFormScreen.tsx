import { Header, Screen } from '../../components/layout';
import { RentalLoader } from '../../components/rental/RentalLoader';
import { Button, Card, ErrorNotice, FormTextField, SectionTitle, Sheet } from '../../components/ui';
import { formatNumber } from '../../domain/format';
import { STAGE_LABELS } from '../../domain/labels';
import type { RentalRecord, StageKind } from '../../domain/types';
import type { ScreenProps } from '../../navigation/routes';
import { DashboardPhotos } from './components/DashboardPhotos';
import { ReadingFields } from './components/ReadingFields';
import { useStageFormScreen } from './useStageFormScreen';

export function StageFormScreen({ route }: ScreenProps<'StageForm'>) {
  const { rentalId, stageKind } = route.params;
  const title = `${STAGE_LABELS[stageKind]} details`;
  return (
    <RentalLoader rentalId={rentalId} title={title}>
      {(record) => <StageFormView record={record} stageKind={stageKind} title={title} />}
    </RentalLoader>
  );
}

interface StageFormViewProps {
  record: RentalRecord;
  stageKind: StageKind;
  title: string;
}

function StageFormView({ record, stageKind, title }: StageFormViewProps) {
  const {
    form,
    mutation,
    submit,
    saveFields,
    unconfirmedReadings,
    cancelConfirmation,
    discardSheet,
  } = useStageFormScreen(record, stageKind);

  return (
    <>
      <Screen
        header={<Header title={title} subtitle={record.rental.vehicleLabel} />}
        secondary={
          <>
            <DashboardPhotos record={record} stageKind={stageKind} />
            <SectionTitle title="Anything else" />
            <Card>
              <FormTextField
                control={form.control}
                name="note"
                label="Note"
                placeholder="For example, the car was wet and the garage was dark"
                hint="Printed on the report."
                multiline
              />
            </Card>
          </>
        }
        footer={
          <>
            <ErrorNotice error={mutation.error} />
            <Button label="Save details" isBusy={mutation.isLoading} onPress={submit} />
          </>
        }
      >
        <ReadingFields form={form} record={record} stageKind={stageKind} />
      </Screen>
      {unconfirmedReadings && (
        <Sheet
          title="Check the odometer"
          message={`The return reading (${formatNumber(unconfirmedReadings.return)}) is lower than the pickup reading (${formatNumber(unconfirmedReadings.pickup)}). One of them may be mistyped.`}
          footer={
            <>
              <Button label="Correct it" onPress={cancelConfirmation} />
              <Button
                label="Save anyway"
                variant="secondary"
                onPress={() => saveFields(unconfirmedReadings.fields)}
              />
            </>
          }
          onClose={cancelConfirmation}
        />
      )}
      {discardSheet}
    </>
  );
}
