import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import IconBarrierBlock from '@tabler/icons-react-native/IconBarrierBlock';
import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import IconMapPinCheck from '@tabler/icons-react-native/IconMapPinCheck';
import IconNotes from '@tabler/icons-react-native/IconNotes';
import IconSteeringWheel from '@tabler/icons-react-native/IconSteeringWheel';
import IconUser from '@tabler/icons-react-native/IconUser';

import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import type { Booking } from '@/domain/bookings/types';
import { formatE164 } from '@/domain/phone/phoneNumbers';
import type { Stop } from '@/domain/stops/types';
import { formatDateRange } from '@/domain/time/formatDates';
import { useData } from '@/hooks/useData';
import { t } from '@/translation';
import { formatRelativeInstant } from '@/translation/formatDayLabel';

interface StopFactsCardProps {
  stop: Stop;
  booking: Booking;
}

export function StopFactsCard({
  stop,
  booking,
}: StopFactsCardProps): ReactElement {
  const navigation = useNavigation();
  const { cart, driver, today, timeZone } = useData((data) => ({
    cart: data.carts[stop.cart_id],
    driver:
      data.user.role !== 'driver' && stop.driver_id
        ? data.users[stop.driver_id]
        : undefined,
    today: data.today,
    timeZone: data.company.timezone,
  }));
  const dateRange = formatDateRange(booking.start_date, booking.end_date);

  function openRental(): void {
    navigation.navigate('RentalDetail', { bookingId: booking.id });
  }

  return (
    <Card>
      <DetailRow
        icon={IconUser}
        label={t('stopDetail.guest')}
        value={`${booking.guest_name} · ${formatE164(booking.guest_phone)}`}
      />
      {booking.gate_code !== '' && (
        <DetailRow
          icon={IconBarrierBlock}
          label={t('stopDetail.gateCode')}
          value={booking.gate_code}
        />
      )}
      <DetailRow
        icon={IconCalendar}
        label={t('stopDetail.rental')}
        value={
          cart
            ? `${dateRange} · ${t('common.seats', { count: cart.seats })}`
            : dateRange
        }
        onPress={booking.deleted ? undefined : openRental}
      />
      {booking.notes !== '' && (
        <DetailRow
          icon={IconNotes}
          label={t('stopDetail.notes')}
          value={booking.notes}
        />
      )}
      {stop.status === 'done' && stop.arrived_at !== null && (
        <DetailRow
          icon={IconMapPinCheck}
          label={t('stopDetail.arrival')}
          value={formatRelativeInstant(stop.arrived_at, today, timeZone)}
        />
      )}
      {driver && (
        <DetailRow
          icon={IconSteeringWheel}
          label={t('stopDetail.driver')}
          value={driver.full_name}
          onPress={() =>
            navigation.navigate(
              'DriverRoute',
              { userId: driver.id, date: stop.date },
              { pop: true }
            )
          }
        />
      )}
    </Card>
  );
}
