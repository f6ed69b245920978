import type { ReactElement, ReactNode } from 'react';

import { GateBadge } from '@/components/stops/GateBadge';
import { WaiverBadge } from '@/components/stops/WaiverBadge';
import { Badge } from '@/components/ui/Badge';
import { BadgeRow } from '@/components/ui/BadgeRow';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { formatBookingAddress } from '@/domain/bookings/bookingDetails';
import type { Booking } from '@/domain/bookings/types';
import { formatDateRange } from '@/domain/time/formatDates';
import { useData } from '@/hooks/useData';

import { BookingStatusBadge } from './BookingStatusBadge';
import { formatBookingYear, formatCartList } from './formatBooking';

const MAX_LISTED_CART_COUNT = 4;

interface BookingCardProps {
  booking: Booking;
  onPress: () => void;
  /** Shown before the card's own badges. */
  badges?: ReactNode;
}

export function BookingCard({
  booking,
  onPress,
  badges,
}: BookingCardProps): ReactElement {
  const carts = useData((state) => state.carts);
  const today = useData((state) => state.today);
  const isUnfinished =
    booking.status === 'booked' || booking.status === 'active';

  return (
    <Card onPress={onPress}>
      <ListRow
        title={booking.guest_name}
        subtitle={formatBookingAddress(booking)}
        value={formatDateRange(booking.start_date, booking.end_date)}
        valueCaption={formatBookingYear(booking, today) ?? undefined}
      />
      <BadgeRow>
        {badges}
        <Badge
          label={formatCartList(booking.cart_ids, carts, MAX_LISTED_CART_COUNT)}
        />
        {booking.status === 'canceled' && (
          <BookingStatusBadge status={booking.status} />
        )}
        {isUnfinished && <GateBadge hasGatePass={booking.gate_pass} />}
        {isUnfinished && <WaiverBadge isSigned={booking.waiver_signed} />}
      </BadgeRow>
    </Card>
  );
}
