import { type ReactElement, useState } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { presentToast } from '@/components/ui/presentToast';
import { definesBookingDate } from '@/domain/bookings/bookingProgress';
import {
  type StopSchedule,
  isSameStopSchedule,
} from '@/domain/bookings/bookingSchedule';
import type { Booking } from '@/domain/bookings/types';
import type { Stop } from '@/domain/stops/types';
import { useCommand } from '@/hooks/useCommand';
import { useData } from '@/hooks/useData';
import { t } from '@/translation';

import {
  type BookingFailure,
  BookingFailureBanner,
} from './BookingFailureBanner';
import { StopScheduleFields } from './StopScheduleFields';
import { formatCartList, formatDateAndWindow } from './formatBooking';

interface RescheduleStopSheetProps {
  stop: Stop;
  booking: Booking;
  onClose: () => void;
  onSaved?: () => void;
}

/** Open while it is mounted. It calls `onSaved`, then `onClose`, after a save. */
export function RescheduleStopSheet({
  stop,
  booking,
  onClose,
  onSaved,
}: RescheduleStopSheetProps): ReactElement {
  const today = useData((state) => state.today);
  const carts = useData((state) => state.carts);
  const { execute, isPending } = useCommand('rescheduleStop');
  const [schedule, setSchedule] = useState<StopSchedule>({
    date: stop.date,
    window_start: stop.window_start,
    window_end: stop.window_end,
  });
  const [failure, setFailure] = useState<BookingFailure | null>(null);
  const isChanged = !isSameStopSchedule(stop, schedule);
  const consequences = [
    definesBookingDate(booking, stop) &&
      t('bookings.reschedule.movesBooking', { count: booking.cart_ids.length }),
    stop.driver_id && t('bookings.reschedule.reopens'),
  ].filter(Boolean);

  async function saveSchedule(turnoverIds: string[]): Promise<void> {
    setFailure(null);
    const response = await execute({
      ...schedule,
      stop_id: stop.id,
      turnover_booking_ids: turnoverIds,
    });
    if (!response.ok) return setFailure(response);

    presentToast({
      title: t('bookings.reschedule.done'),
      message: formatDateAndWindow(schedule, today),
    });
    onSaved?.();
    onClose();
  }

  return (
    <BottomSheet
      visible
      title={t(`bookings.reschedule.title.${stop.type}`)}
      subtitle={`${formatCartList([stop.cart_id], carts)} · ${booking.guest_name}`}
      hasUnsavedInput={isChanged}
      onClose={onClose}
      footer={
        <Button
          label={t('bookings.reschedule.action')}
          disabled={!isChanged}
          loading={isPending}
          onPress={() => saveSchedule([])}
        />
      }
    >
      <BookingFailureBanner
        failure={failure}
        onAcceptTurnover={saveSchedule}
      />
      <StopScheduleFields
        type={stop.type}
        value={schedule}
        minimumDate={today}
        onChange={(nextSchedule) => {
          setFailure(null);
          setSchedule(nextSchedule);
        }}
      />
      {consequences.length > 0 && <Caption>{consequences.join(' ')}</Caption>}
    </BottomSheet>
  );
}
