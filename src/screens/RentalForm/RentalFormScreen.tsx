import { useState } from 'react';
import { useController } from 'react-hook-form';

import { Header, Screen } from '../../components/layout';
import { DeleteRentalSheet } from '../../components/rental/DeleteRentalSheet';
import { RentalLoader } from '../../components/rental/RentalLoader';
import { Button, ErrorNotice } from '../../components/ui';
import type { RentalRecord } from '../../domain/types';
import type { ScreenProps } from '../../navigation/routes';
import { BookingFields } from './components/BookingFields';
import { DateField, DateSheet } from './components/DateField';
import { VehicleFields } from './components/VehicleFields';
import { useRentalFormScreen } from './useRentalFormScreen';

export function RentalFormScreen({ route }: ScreenProps<'RentalForm'>) {
  const { rentalId } = route.params;
  return rentalId ? (
    <RentalLoader rentalId={rentalId} title="Edit rental">
      {(record) => <RentalFormView record={record} />}
    </RentalLoader>
  ) : (
    <RentalFormView />
  );
}

function RentalFormView({ record }: { record?: RentalRecord }) {
  const [openSheet, setOpenSheet] = useState<'date' | 'delete' | null>(null);
  const { form, save, isSaving, error, discardSheet } = useRentalFormScreen(
    record?.rental,
    openSheet === 'delete',
  );
  const { field: returnField } = useController({ control: form.control, name: 'plannedReturn' });
  const plannedReturn = returnField.value ?? null;
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <Screen
        header={<Header title={record ? 'Edit rental' : 'New rental'} />}
        secondary={
          <>
            <BookingFields form={form}>
              <DateField value={plannedReturn} onPress={() => setOpenSheet('date')} />
            </BookingFields>
            {record && (
              <Button
                label="Delete rental"
                icon="trash-outline"
                variant="plainDestructive"
                onPress={() => setOpenSheet('delete')}
              />
            )}
          </>
        }
        footer={
          <>
            <ErrorNotice error={error} />
            <Button label="Save rental" isBusy={isSaving} onPress={save} />
          </>
        }
      >
        <VehicleFields form={form} />
      </Screen>
      {openSheet === 'date' && (
        <DateSheet value={plannedReturn} onChange={returnField.onChange} onClose={closeSheet} />
      )}
      {openSheet === 'delete' && record && (
        <DeleteRentalSheet record={record} onClose={closeSheet} />
      )}
      {discardSheet}
    </>
  );
}
