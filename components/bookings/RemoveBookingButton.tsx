import { type ReactElement, useState } from 'react';

import IconCalendarX from '@tabler/icons-react-native/IconCalendarX';
import IconTrash from '@tabler/icons-react-native/IconTrash';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { presentToast } from '@/components/ui/presentToast';
import type { Booking } from '@/domain/bookings/types';
import { useCommand } from '@/hooks/useCommand';
import { t } from '@/translation';

import {
  type BookingFailure,
  BookingFailureBanner,
} from './BookingFailureBanner';

const APPEARANCES = {
  cancel: { icon: IconCalendarX, variant: 'secondary' },
  delete: { icon: IconTrash, variant: 'danger' },
} as const;

interface RemoveBookingButtonProps {
  action: keyof typeof APPEARANCES;
  booking: Booking;
  onRemoved: () => void;
}

export function RemoveBookingButton({
  action,
  booking,
  onRemoved,
}: RemoveBookingButtonProps): ReactElement {
  const { execute, isPending } = useCommand(`${action}Booking`);
  const [isConfirming, setIsConfirming] = useState(false);
  const [failure, setFailure] = useState<BookingFailure | null>(null);
  // Only the button depends on this: an open dialog stays to show a refusal.
  const isAllowed =
    booking.status === 'booked' ||
    (booking.status === 'canceled' && action === 'delete' && !booking.deleted);

  async function removeBooking(): Promise<void> {
    setFailure(null);
    const response = await execute({ booking_id: booking.id });
    if (!response.ok) return setFailure(response);

    presentToast({ title: t(`bookings.${action}.done`) });
    onRemoved();
  }

  function closeDialog(): void {
    setIsConfirming(false);
    setFailure(null);
  }

  return (
    <>
      {isAllowed && (
        <Button
          {...APPEARANCES[action]}
          label={t(`bookings.${action}.action`)}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmDialog
        visible={isConfirming}
        destructive
        icon={APPEARANCES[action].icon}
        title={t(`bookings.${action}.title`)}
        message={t(`bookings.${action}.message`, { guest: booking.guest_name })}
        confirmLabel={t(`bookings.${action}.action`)}
        cancelLabel={t('bookings.keep')}
        loading={isPending}
        onConfirm={removeBooking}
        onCancel={closeDialog}
      >
        <BookingFailureBanner failure={failure} />
      </ConfirmDialog>
    </>
  );
}
