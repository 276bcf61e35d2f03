import { useNavigation } from '@react-navigation/native';

import { describeOnlyCopy } from '../../domain/backup';
import { formatCount, formatInstant } from '../../domain/format';
import { isDeleted } from '../../domain/rentalRecord';
import { isPaperworkSlot } from '../../domain/slots';
import type { RentalRecord } from '../../domain/types';
import { useDeleteRentalMutation } from '../../redux/endpoints/rentals';
import { ConfirmSheet, Notice, Text } from '../ui';

interface DeleteRentalSheetProps {
  record: RentalRecord;
  onClose(): void;
}

function describePackageHistory({ exports, rental, photos }: RentalRecord): string {
  const fullExport = exports.find(({ kind }) => kind === 'fullPackage');
  if (fullExport) {
    const date = formatInstant(fullExport.at, fullExport.utcOffsetMinutes, 'date');
    const hasPaperwork = photos.some(({ slotKey }) => isPaperworkSlot(slotKey));
    const caveat = hasPaperwork ? ' It holds your paperwork only if you chose to include it.' : '';
    return `You exported a full package on ${date}. Check that you saved it somewhere else.${caveat}`;
  }
  return rental.restoredAt
    ? 'This rental was restored from a package. Check that you still have that file.'
    : 'You have never exported a full package.';
}

export function DeleteRentalSheet({ record, onClose }: DeleteRentalSheetProps) {
  const navigation = useNavigation();
  const [deleteRental, mutation] = useDeleteRentalMutation();
  const { rental } = record;
  const photoCount = record.photos.filter((photo) => !isDeleted(photo)).length;
  const onlyCopyWarning = describeOnlyCopy(record);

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
      {onlyCopyWarning && <Notice tone="warning" message={onlyCopyWarning} />}
      <Text variant="secondary" color="textSecondary">
        {describePackageHistory(record)}
        {rental.unlockedBy === 'pack' && ' The credit that unlocked this rental is not refunded.'}
      </Text>
    </ConfirmSheet>
  );
}
