import { type ReactNode, useState } from 'react';

import { formatNumber } from '../../domain/format';
import { MAX_NOTE_LENGTH } from '../../domain/limits';
import { countCharacters } from '../../domain/textFields';
import type { QueryError } from '../../redux/errors';
import { Button } from './Button';
import { DiscardSheet } from './ConfirmSheet';
import { ErrorNotice } from './Notice';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface NoteSheetProps {
  title: string;
  initialNote: string | null;
  placeholder?: string;
  /** The state of the mutation that `onSave` starts. */
  mutation: { isLoading: boolean; error?: QueryError };
  onSave(note: string): void;
  onClose(): void;
  /** Further controls below the note. */
  children?: ReactNode;
}

export function NoteSheet({ initialNote, mutation, onSave, onClose, ...props }: NoteSheetProps) {
  const [note, setNote] = useState(initialNote ?? '');
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isEdited = note !== (initialNote ?? '');
  const characterCount = countCharacters(note);
  const isTooLong = characterCount > MAX_NOTE_LENGTH;
  const lengthText = `${formatNumber(characterCount)} of ${formatNumber(MAX_NOTE_LENGTH)} characters`;

  if (isConfirmingDiscard) {
    return <DiscardSheet onConfirm={onClose} onClose={() => setIsConfirmingDiscard(false)} />;
  }
  return (
    <Sheet
      title={props.title}
      onClose={isEdited ? () => setIsConfirmingDiscard(true) : onClose}
      footer={
        <Button
          label="Save note"
          isDisabled={isTooLong}
          isBusy={mutation.isLoading}
          onPress={() => onSave(note)}
        />
      }
    >
      <TextField
        label="Note"
        placeholder={props.placeholder}
        multiline
        value={note}
        onChangeText={setNote}
        hint={lengthText}
        error={isTooLong ? `Too long: ${lengthText}` : undefined}
      />
      {props.children}
      <ErrorNotice error={mutation.error} />
    </Sheet>
  );
}
