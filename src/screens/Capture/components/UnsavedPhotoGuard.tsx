import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmSheet } from '../../../components/ui';
import type { Capture } from '../useCaptureScreen';

/** Asks before a photo whose save failed is discarded, by its button or by leaving the screen. */
export function UnsavedPhotoGuard({ capture }: { capture: Capture }) {
  const navigation = useNavigation();
  const { failedSave } = capture;
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(failedSave !== null, ({ data }) => setBlockedAction(data.action));

  if (!failedSave || (capture.sheet !== 'discard' && !blockedAction)) {
    return null;
  }

  function closeSheet() {
    setBlockedAction(null);
    capture.closeSheet();
  }

  return (
    <ConfirmSheet
      title="Discard this photo?"
      message="It hasn’t been saved, so you would have to take it again."
      confirmLabel="Discard photo"
      cancelLabel="Keep it"
      isDestructive
      onConfirm={() => {
        capture.discardPhoto(failedSave.input);
        closeSheet();
        if (blockedAction) {
          navigation.dispatch(blockedAction);
        }
      }}
      onClose={closeSheet}
    />
  );
}
