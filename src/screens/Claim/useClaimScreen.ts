import { useState } from 'react';

import { useExportRun } from '../../components/export';
import { createClaimMessage } from '../../domain/claimMessages';
import { getClaimPhotos } from '../../domain/claimPhotos';
import { hasOriginal } from '../../domain/rentalRecord';
import type { RentalRecord } from '../../domain/types';
import type { ZoneKey } from '../../domain/zones';
import { useExportClaimMutation } from '../../redux/endpoints/exports';

export function useClaimScreen(record: RentalRecord, initialZone: ZoneKey | undefined) {
  const [zone, setZone] = useState(initialZone);
  const [isChoosingZone, setIsChoosingZone] = useState(initialZone === undefined);
  // Edits are kept by zone, so that looking at another zone loses nothing that was typed.
  const [editedMessages, setEditedMessages] = useState<Partial<Record<ZoneKey, string>>>({});
  const [sharedMessages, setSharedMessages] = useState<string[]>([]);
  const [exportClaim] = useExportClaimMutation();

  const message = zone ? (editedMessages[zone] ?? createClaimMessage(record, zone)) : '';
  const run = useExportRun(async (controls) => {
    if (!zone) {
      throw new Error('A claim export needs a zone');
    }
    const response = await exportClaim({ rentalId: record.rental.id, zone, ...controls });
    if (response.data?.status === 'exported') {
      setSharedMessages((current) => [...current, message]);
    }
    return response;
  }, message);

  return {
    zone,
    isChoosingZone,
    photos: zone ? getClaimPhotos(record, zone).filter(hasOriginal) : [],
    message,
    hasUnsharedEdits: Object.values(editedMessages).some((text) => !sharedMessages.includes(text)),
    run,
    changeZone: () => setIsChoosingZone(true),
    selectZone(selectedZone: ZoneKey) {
      setZone(selectedZone);
      setIsChoosingZone(false);
    },
    editMessage: (editedZone: ZoneKey, text: string) =>
      setEditedMessages((current) => ({ ...current, [editedZone]: text })),
  };
}

export type ClaimState = ReturnType<typeof useClaimScreen>;
