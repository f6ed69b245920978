import { useState } from 'react';

import { useNavigation } from '@react-navigation/native';

import { useLinks } from '@/components/links/useLinks';
import { presentToast } from '@/components/ui/presentToast';
import { useSession } from '@/contexts/sessionContext';
import { type AlertFix, isFinalFix } from '@/domain/alerts/listAlertFixes';
import type { Alert } from '@/domain/alerts/types';
import { sendCommand } from '@/lib/session/sendCommand';
import { t } from '@/translation';

import type { AlertFixSheetProps } from './AlertFixSheet';

const FIX_COMMANDS = {
  resolve: 'resolveAlert',
  reopen_pickup: 'reopenPickup',
} as const;

interface AlertFixes {
  /** The fix that is being sent, by alert id. */
  pendingFixKinds: Record<string, AlertFix['kind'] | undefined>;
  sheetProps: AlertFixSheetProps | null;
  startFix: (alert: Alert, fix: AlertFix) => void;
}

export function useAlertFixes(): AlertFixes {
  const navigation = useNavigation();
  const { services } = useSession();
  const { openCall } = useLinks();
  const [pendingFixKinds, setPendingFixKinds] = useState<
    AlertFixes['pendingFixKinds']
  >({});
  const [openFix, setOpenFix] = useState<{
    alert: Alert;
    fix: AlertFix;
  } | null>(null);

  async function sendFix(
    alert: Alert,
    kind: keyof typeof FIX_COMMANDS
  ): Promise<void> {
    const name = FIX_COMMANDS[kind];
    setPendingFixKinds((kinds) => ({ ...kinds, [alert.id]: kind }));
    const response = await sendCommand(services, name, { alert_id: alert.id });
    setPendingFixKinds((kinds) => ({ ...kinds, [alert.id]: undefined }));
    if (response.ok) return presentToast({ title: t(`problems.done.${name}`) });

    const { code } = response;
    presentToast({
      title:
        code === 'cart_not_collected' || code === 'cart_already_collected'
          ? t(`problems.refusals.${code}`)
          : t(`failures.${code}`),
      tone: 'danger',
    });
  }

  function startFix(alert: Alert, fix: AlertFix): void {
    switch (fix.kind) {
      case 'watch_video':
        return navigation.navigate('InspectionDetail', {
          inspectionId: fix.inspectionId,
        });
      case 'review_shift':
        return navigation.navigate('ShiftDetail', { shiftId: fix.shiftId });
      case 'edit_address':
        return navigation.navigate('BookingForm', {
          bookingId: fix.booking.id,
          step: 'guest',
        });
      case 'call_guest':
      case 'call_driver':
        return openCall(fix.phone);
      case 'resolve':
      case 'reopen_pickup':
        return void sendFix(alert, fix.kind);
      default:
        return setOpenFix({ alert, fix });
    }
  }

  return {
    pendingFixKinds,
    startFix,
    sheetProps: openFix && {
      fix: openFix.fix,
      onClose: () => setOpenFix(null),
      onSaved() {
        if (isFinalFix(openFix.alert.details, openFix.fix)) {
          void sendFix(openFix.alert, 'resolve');
        }
      },
    },
  };
}
