import type { ReactElement } from 'react';

import { View } from 'react-native';

import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import IconNotes from '@tabler/icons-react-native/IconNotes';

import { BookingStatusBadge } from '@/components/bookings/BookingStatusBadge';
import { formatBookingDates } from '@/components/bookings/formatBooking';
import { GuestActions } from '@/components/route/GuestActions';
import { GateBadge } from '@/components/stops/GateBadge';
import { WaiverBadge } from '@/components/stops/WaiverBadge';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { BadgeRow } from '@/components/ui/BadgeRow';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { formatFullAddress } from '@/domain/bookings/formatFullAddress';
import type { Booking } from '@/domain/bookings/types';
import { formatE164 } from '@/domain/phone/phoneNumbers';
import { useData } from '@/hooks/useData';
import { t } from '@/translation';

interface RentalSummaryProps {
  booking: Booking;
}

export function RentalSummary({ booking }: RentalSummaryProps): ReactElement {
  const today = useData((state) => state.today);

  return (
    <>
      <View>
        <AppText
          role="heading"
          variant="title"
          color="textHeading"
          selectable
        >
          {booking.guest_name}
        </AppText>
        <Caption selectable>{formatFullAddress(booking)}</Caption>
        <Caption selectable>{formatE164(booking.guest_phone)}</Caption>
      </View>
      <BadgeRow>
        <BookingStatusBadge status={booking.status} />
        <Badge
          tone="neutral"
          icon={IconCalendar}
          label={formatBookingDates(booking, today)}
        />
        <GateBadge
          hasGatePass={booking.gate_pass}
          code={booking.gate_code}
        />
        <WaiverBadge isSigned={booking.waiver_signed} />
      </BadgeRow>
      <GuestActions booking={booking} />
      {booking.notes !== '' && (
        <Card>
          <DetailRow
            icon={IconNotes}
            label={t('stopDetail.notes')}
            value={booking.notes}
          />
        </Card>
      )}
    </>
  );
}
