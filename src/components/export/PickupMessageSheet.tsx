import { useState } from 'react';

import { createPickupMessage } from '../../domain/claimMessages';
import type { RentalRecord } from '../../domain/types';
import { useShareMessageMutation } from '../../redux/endpoints/exports';
import { Button, DiscardSheet, ErrorNotice, Sheet } from '../ui';
import { MessageEditor } from './MessageEditor';

interface PickupMessageSheetProps {
  record: RentalRecord;
  onClose(): void;
}

export function PickupMessageSheet({ record, onClose }: PickupMessageSheetProps) {
  const [draft] = useState(() => createPickupMessage(record));
  const [message, setMessage] = useState(draft);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [shareMessage, { error, isSuccess, originalArgs }] = useShareMessageMutation();
  const isShared = isSuccess && originalArgs?.message === message;
  const requestClose = message === draft || isShared ? onClose : () => setIsConfirmingDiscard(true);
  const title = `Damage at pickup: ${record.rental.vehicleLabel}`;

  if (isConfirmingDiscard) {
    return <DiscardSheet onConfirm={onClose} onClose={() => setIsConfirmingDiscard(false)} />;
  }
  return (
    <Sheet
      title="Tell the company now"
      message="A message sent before you drive away puts the damage on record with them too."
      onClose={requestClose}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label="Share message"
            icon="share-outline"
            isDisabled={message.trim() === ''}
            onPress={() => shareMessage({ title, message })}
          />
          <Button label={isShared ? 'Done' : 'Not now'} variant="plain" onPress={requestClose} />
        </>
      }
    >
      <MessageEditor message={message} hint="Change anything you like." onChange={setMessage} />
    </Sheet>
  );
}
