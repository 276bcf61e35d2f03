import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useDiscardGuard } from '../../components/layout';
import { type StageFields, stageFieldsSchema, toStageFormValues } from '../../domain/stageFields';
import type { RentalRecord, StageKind } from '../../domain/types';
import { useUpdateStageDetailsMutation } from '../../redux/endpoints/stages';

/** Readings in which the return's is below the pickup's, awaiting the renter's confirmation. */
export interface UnconfirmedReadings {
  fields: StageFields;
  pickup: number;
  return: number;
}

function findUnconfirmedReadings(
  { stages }: RentalRecord,
  stageKind: StageKind,
  fields: StageFields,
): UnconfirmedReadings | null {
  const readings = { pickup: stages.pickup.odometerReading, return: stages.return.odometerReading };
  const isChanged = readings[stageKind] !== fields.odometerReading;
  readings[stageKind] = fields.odometerReading;
  if (!isChanged || readings.pickup === null || readings.return === null) {
    return null;
  }
  return readings.return < readings.pickup
    ? { fields, pickup: readings.pickup, return: readings.return }
    : null;
}

export function useStageFormScreen(record: RentalRecord, stageKind: StageKind) {
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(stageFieldsSchema),
    defaultValues: toStageFormValues(record, stageKind),
    mode: 'onTouched',
  });
  const [updateStageDetails, mutation] = useUpdateStageDetailsMutation();
  const [unconfirmedReadings, setUnconfirmedReadings] = useState<UnconfirmedReadings | null>(null);
  const discardSheet = useDiscardGuard(form.formState.isDirty && !mutation.isSuccess);

  // Leaving waits for this render, in which the discard guard is off.
  useEffect(() => {
    if (mutation.isSuccess) {
      navigation.goBack();
    }
  }, [navigation, mutation.isSuccess]);

  const saveFields = (fields: StageFields) => {
    setUnconfirmedReadings(null);
    return updateStageDetails({ rentalId: record.rental.id, stageKind, fields });
  };
  const submit = form.handleSubmit((fields) => {
    const readings = findUnconfirmedReadings(record, stageKind, fields);
    return readings ? setUnconfirmedReadings(readings) : saveFields(fields);
  });

  return {
    form,
    mutation,
    submit,
    saveFields,
    unconfirmedReadings,
    cancelConfirmation: () => setUnconfirmedReadings(null),
    discardSheet,
  };
}

export type StageForm = ReturnType<typeof useStageFormScreen>['form'];
