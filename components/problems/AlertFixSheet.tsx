import type { ReactElement } from 'react';

import { ReplaceCartSheet } from '@/components/bookings/ReplaceCartSheet';
import { RescheduleStopSheet } from '@/components/bookings/RescheduleStopSheet';
import { AssignSheet } from '@/components/dispatch/AssignSheet';
import { MaintenanceSheet } from '@/components/fleet/MaintenanceSheet';
import { RecoverCartDialog } from '@/components/fleet/RecoverCartDialog';
import { CloseStopSheet } from '@/components/rentals/CloseStopSheet';
import type { AlertFix } from '@/domain/alerts/listAlertFixes';

export interface AlertFixSheetProps {
  fix: AlertFix;
  onClose: () => void;
  onSaved: () => void;
}

/** The sheet or dialog of a fix that needs input. */
export function AlertFixSheet({
  fix,
  ...sheetProps
}: AlertFixSheetProps): ReactElement | null {
  switch (fix.kind) {
    case 'reschedule':
      return (
        <RescheduleStopSheet
          stop={fix.stop}
          booking={fix.booking}
          {...sheetProps}
        />
      );
    case 'assign':
      return (
        <AssignSheet
          stops={[fix.stop]}
          {...sheetProps}
        />
      );
    case 'close_pickup':
      return (
        <CloseStopSheet
          stop={fix.stop}
          {...sheetProps}
        />
      );
    case 'replace_cart':
      return (
        <ReplaceCartSheet
          booking={fix.booking}
          cartId={fix.cartId}
          {...sheetProps}
        />
      );
    case 'set_maintenance':
      return (
        <MaintenanceSheet
          cartId={fix.cartId}
          {...sheetProps}
        />
      );
    case 'recover_cart':
      return (
        <RecoverCartDialog
          cartId={fix.cartId}
          {...sheetProps}
        />
      );
    default:
      return null;
  }
}
