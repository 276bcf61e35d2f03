import type { QueryError } from '../../redux/errors';
import { Button } from './Button';
import { ErrorNotice } from './Notice';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The state of the mutation that `onConfirm` starts. */
  mutation?: { isLoading: boolean; error?: QueryError };
  onConfirm(): void;
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  const { confirmLabel, cancelLabel = 'Cancel', isDestructive, mutation, onConfirm } = props;
  return (
    <Sheet
      title={props.title}
      message={props.message}
      onClose={props.onClose}
      footer={
        <>
          <ErrorNotice error={mutation?.error} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isBusy={mutation?.isLoading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="secondary" onPress={props.onClose} />
        </>
      }
    >
      {props.children}
    </Sheet>
  );
}

export function DiscardSheet(props: Pick<ConfirmSheetProps, 'onConfirm' | 'onClose'>) {
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="What you typed here hasn’t been saved."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      isDestructive
      {...props}
    />
  );
}
