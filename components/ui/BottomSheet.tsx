import { type ReactElement, useState } from 'react';

import { DiscardDialog } from './DiscardDialog';
import { Overlay } from './Overlay';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

interface BottomSheetProps extends SheetPanelProps {
  visible: boolean;
  /** Asks for confirmation before the user dismisses the sheet. */
  hasUnsavedInput?: boolean;
}

export function BottomSheet({
  visible,
  hasUnsavedInput = false,
  onClose,
  ...panelProps
}: BottomSheetProps): ReactElement | null {
  const [isConfirming, setIsConfirming] = useState(false);
  if (!visible) {
    if (isConfirming) setIsConfirming(false);
    return null;
  }

  function requestClose(): void {
    if (hasUnsavedInput) setIsConfirming(true);
    else onClose();
  }

  return (
    <>
      <Overlay onDismiss={requestClose}>
        <SheetPanel
          onClose={requestClose}
          {...panelProps}
        />
      </Overlay>
      <DiscardDialog
        visible={isConfirming}
        onDiscard={onClose}
        onKeepEditing={() => setIsConfirming(false)}
      />
    </>
  );
}
