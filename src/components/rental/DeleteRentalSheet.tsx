import { useNavigation } from '@react-navigation/native';

import { formatCount, formatInstant } from '../../domain/format';
import { isDeleted } from '../../domain/rentalRecord';
import type { RentalRecord } from '../../domain/types';
import { useDeleteRentalMutation } from '../../redux/endpoints/rentals';
import { ConfirmSheet, Notice } from '../ui';

interface DeleteRentalSheetProps {
  record: RentalRecord;
  onClose(): void;
}

export function DeleteRentalSheet({ record, onClose }: DeleteRentalSheetProps) {
  const navigation = useNavigation();
  const [deleteRental, mutation] = useDeleteRentalMutation();
  const { rental } = record;
  const photoCount = record.photos.filter((photo) => !isDeleted(photo)).length;
  const fullExport = record.exports.find(({ kind }) => kind === 'fullPackage');

  const confirmDeletion = async () => {
    const { error } = await deleteRental({ rentalId: rental.id });
    if (!error) {
      navigation.reset({ routes: [{ name: 'Home' }] });
    }
  };

  return (
    <ConfirmSheet
      title="Delete this rental?"
      message={`This removes “${rental.vehicleLabel}”, its ${formatCount(photoCount, 'photo')} and its timeline from this phone for good. A damage claim can arrive months after you return the car.`}
      confirmLabel="Delete for good"
      cancelLabel="Keep rental"
      isDestructive
      mutation={mutation}
      onConfirm={confirmDeletion}
      onClose={onClose}
    >
      {fullExport ? (
        <Notice
          tone="info"
          message={`You exported a full package on ${formatInstant(fullExport.at, fullExport.utcOffsetMinutes, 'date')}. Check that you saved it somewhere else.`}
        />
      ) : (
        <Notice
          tone="warning"
          message="You have never exported a full package, so this phone holds the only copy."
        />
      )}
      {rental.unlockedBy === 'pack' && (
        <Notice tone="neutral" message="The credit that unlocked it is not refunded." />
      )}
    </ConfirmSheet>
  );
}
