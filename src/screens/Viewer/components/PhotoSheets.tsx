import { useState } from 'react';

import { ConfirmSheet, NoteSheet } from '../../../components/ui';
import { describePhotoSubject } from '../../../domain/labels';
import { getPhotoSet } from '../../../domain/rentalRecord';
import type { Photo, RentalRecord } from '../../../domain/types';
import {
  useDeletePhotoMutation,
  useUpdatePhotoNoteMutation,
} from '../../../redux/endpoints/photos';

interface PhotoSheetProps {
  record: RentalRecord;
  photo: Photo;
  onClose(): void;
}

export function PhotoNoteSheet({ record, photo, onClose }: PhotoSheetProps) {
  const [updatePhotoNote, mutation] = useUpdatePhotoNoteMutation();
  const saveNote = async (note: string) => {
    const { error } = await updatePhotoNote({
      rentalId: record.rental.id,
      photoId: photo.id,
      note,
    });
    if (!error) {
      onClose();
    }
  };
  return (
    <NoteSheet
      title={describePhotoSubject(record, photo)}
      initialNote={photo.note}
      placeholder="What should someone notice in this photo?"
      mutation={mutation}
      onSave={saveNote}
      onClose={onClose}
    />
  );
}

export function DeletePhotoSheet({ record, photo, onClose }: PhotoSheetProps) {
  const [deletePhoto, mutation] = useDeletePhotoMutation();
  // Fixed when the sheet opens, so that a second tap cannot reach the photo that is shown next.
  const [photoId] = useState(photo.id);
  const isLocked = getPhotoSet(record, photo.photoSetId).finishedAt !== null;
  const confirmDeletion = async () => {
    const { error } = await deletePhoto({ rentalId: record.rental.id, photoId });
    if (!error) {
      onClose();
    }
  };
  return (
    <ConfirmSheet
      title="Delete this photo?"
      message={
        isLocked
          ? 'The photo is removed for good and can’t be replaced. Its fingerprint stays, so the timestamp still checks out, and the report will say “Deleted by the renter” with today’s date.'
          : 'The photo is removed for good. You can take another until you finish.'
      }
      confirmLabel="Delete for good"
      cancelLabel="Keep photo"
      isDestructive
      mutation={mutation}
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
