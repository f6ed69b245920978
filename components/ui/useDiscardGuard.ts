import { useRef, useState } from 'react';

import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';

import type { DiscardDialogProps } from './DiscardDialog';

interface DiscardGuard {
  dialogProps: DiscardDialogProps;
  /** Disables the guard. Call it after a successful save, before navigating. */
  allowLeaving: () => void;
}

/** Holds any navigation that would remove the screen until the user answers a `DiscardDialog`. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null
  );
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else setPendingAction(data.action);
  });

  return {
    dialogProps: {
      visible: pendingAction !== null,
      onKeepEditing: () => setPendingAction(null),
      onDiscard: () => {
        setPendingAction(null);
        if (pendingAction) navigation.dispatch(pendingAction);
      },
    },
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}
