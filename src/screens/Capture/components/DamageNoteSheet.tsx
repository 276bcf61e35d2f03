import { NoteSheet, ToggleRow } from '../../../components/ui';
import { describeShot } from '../../../domain/captureLabels';
import { type CaptureScope, findShotMark } from '../../../domain/captureShots';
import { getPhotoSet } from '../../../domain/rentalRecord';
import type { Photo } from '../../../domain/types';
import {
  useSetDamageMarkListedMutation,
  useUpdatePhotoNoteMutation,
} from '../../../redux/endpoints/photos';

interface DamageNoteSheetProps {
  scope: CaptureScope;
  photo: Photo;
  onClose(): void;
}

export function DamageNoteSheet({ scope, photo, onClose }: DamageNoteSheetProps) {
  const rentalId = scope.record.rental.id;
  const [updatePhotoNote, noteUpdate] = useUpdatePhotoNoteMutation();
  const [setDamageMarkListed, listedUpdate] = useSetDamageMarkListedMutation();
  const mark = findShotMark(scope, photo);

  async function saveNote(note: string) {
    const { error } = await updatePhotoNote({ rentalId, photoId: photo.id, note });
    if (!error) {
      onClose();
    }
  }

  return (
    <NoteSheet
      title={describeShot(scope, photo)}
      initialNote={photo.note}
      placeholder="For example: 5 cm scratch below the handle"
      mutation={{ isLoading: noteUpdate.isLoading, error: noteUpdate.error ?? listedUpdate.error }}
      onSave={saveNote}
      onClose={onClose}
    >
      {mark && getPhotoSet(scope.record, mark.photoSetId).stageKind === 'pickup' && (
        <ToggleRow
          title="Listed on the check-out sheet"
          subtitle="The company’s own sheet shows this damage"
          isOn={mark.isListedOnCheckOutSheet}
          onChange={(isListed) =>
            setDamageMarkListed({ rentalId, damageMarkId: mark.id, isListed })
          }
        />
      )}
    </NoteSheet>
  );
}
