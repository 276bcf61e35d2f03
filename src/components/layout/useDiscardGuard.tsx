import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { DiscardSheet } from '../ui/ConfirmSheet';

/** Asks before a screen with unsaved changes is left. Render the returned sheet. */
export function useDiscardGuard(hasUnsavedChanges: boolean): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <DiscardSheet
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
