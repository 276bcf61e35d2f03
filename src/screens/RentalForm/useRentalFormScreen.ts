import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { useDiscardGuard } from '../../components/layout';
import { rentalFieldsSchema, toRentalFormValues } from '../../domain/rentalFields';
import type { Rental } from '../../domain/types';
import { useCreateRentalMutation, useUpdateRentalMutation } from '../../redux/endpoints/rentals';

export function useRentalFormScreen(rental: Rental | undefined, isDeleting: boolean) {
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(rentalFieldsSchema),
    defaultValues: toRentalFormValues(rental),
    mode: 'onChange',
  });
  const [createRental, creation] = useCreateRentalMutation();
  const [updateRental, update] = useUpdateRentalMutation();
  const mutation = rental ? update : creation;
  const discardSheet = useDiscardGuard(
    form.formState.isDirty && !mutation.isSuccess && !isDeleting,
  );

  // Leaving waits for this render, in which the discard guard is off.
  const createdRentalId = creation.data?.rentalId;
  useEffect(() => {
    if (createdRentalId) {
      navigation.dispatch(StackActions.replace('RentalDetail', { rentalId: createdRentalId }));
    } else if (update.isSuccess) {
      navigation.goBack();
    }
  }, [navigation, createdRentalId, update.isSuccess]);

  const save = form.handleSubmit((fields) =>
    rental ? updateRental({ rentalId: rental.id, fields }) : createRental(fields),
  );
  const isSaving = form.formState.isSubmitting || mutation.isSuccess;

  return { form, save, isSaving, error: mutation.error, discardSheet };
}

export type RentalForm = ReturnType<typeof useRentalFormScreen>['form'];
