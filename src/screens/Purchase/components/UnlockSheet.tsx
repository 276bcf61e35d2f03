import { useState } from 'react';

import { ChoiceCard, ConfirmSheet, PagedItems, Stack } from '../../../components/ui';
import { formatCount, joinLabels } from '../../../domain/format';
import type { Rental } from '../../../domain/types';
import { useUnlockRentalMutation } from '../../../redux/endpoints/purchases';

interface UnlockSheetProps {
  /** The locked rentals to choose from, newest first. */
  rentals: Rental[];
  packCredits: number;
  onClose(): void;
}

export function UnlockSheet({ rentals, packCredits, onClose }: UnlockSheetProps) {
  const [unlockRental, mutation] = useUnlockRentalMutation();
  // Fixed when the sheet opens, so that a second tap cannot reach the next rental in the list.
  const [rentalId, setRentalId] = useState(rentals[0]?.id);

  const confirmUnlock = async () => {
    if (rentalId && !(await unlockRental({ rentalId })).error) {
      onClose();
    }
  };

  return (
    <ConfirmSheet
      title={rentals.length === 1 ? 'Unlock this rental?' : 'Which rental do you want to unlock?'}
      message={`This uses 1 credit and can’t be undone. You’ll have ${formatCount(packCredits - 1, 'credit')} left, and every later export of the rental is free.`}
      confirmLabel="Unlock"
      cancelLabel="Keep the credit"
      mutation={mutation}
      onConfirm={confirmUnlock}
      onClose={onClose}
    >
      <Stack role="radiogroup" aria-label="Rental to unlock" gap="sm">
        <PagedItems items={rentals}>
          {(rental) => (
            <ChoiceCard
              key={rental.id}
              icon="car-outline"
              title={rental.vehicleLabel}
              subtitle={joinLabels(rental.plate, rental.company)}
              isSelected={rental.id === rentalId}
              onPress={() => setRentalId(rental.id)}
            />
          )}
        </PagedItems>
      </Stack>
    </ConfirmSheet>
  );
}
