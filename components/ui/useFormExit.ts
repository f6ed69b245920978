import { useNavigation } from '@react-navigation/native';

import { useDiscardGuard } from './useDiscardGuard';

interface FormExit extends ReturnType<typeof useDiscardGuard> {
  /** Leaves the screen without the dialog. Call it after a successful save. */
  closeForm: () => void;
}

/** `useDiscardGuard` for a form that returns to the previous screen once it is saved. */
export function useFormExit(hasUnsavedInput: boolean): FormExit {
  const navigation = useNavigation();
  const { dialogProps, allowLeaving } = useDiscardGuard(hasUnsavedInput);
  return {
    dialogProps,
    allowLeaving,
    closeForm() {
      allowLeaving();
      // If the user left during a slow save, `goBack` would close another screen.
      if (navigation.isFocused()) navigation.goBack();
    },
  };
}
