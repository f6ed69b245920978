import type { ReactElement, ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { GateBadge } from '@/components/stops/GateBadge';
import { WaiverBadge } from '@/components/stops/WaiverBadge';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { BadgeRow } from '@/components/ui/BadgeRow';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { spacing } from '@/constants/theme';
import { formatFullAddress } from '@/domain/bookings/formatFullAddress';
import type { Booking } from '@/domain/bookings/types';
import { useData } from '@/hooks/useData';

import { BookingStatusBadge } from './BookingStatusBadge';
import { formatBookingDates, formatCartList } from './formatBooking';

const MAX_LISTED_CART_COUNT = 4;

interface BookingCardProps {
  booking: Booking;
  onPress: () => void;
  /** Shown before the card's own badges. */
  badges?: ReactNode;
  /** Defaults to all of the booking's carts. */
  cartIds?: string[];
}

export function BookingCard({
  booking,
  onPress,
  badges,
  cartIds = booking.cart_ids,
}: BookingCardProps): ReactElement {
  const carts = useData((state) => state.carts);
  const today = useData((state) => state.today);
  const isUnfinished =
    booking.status === 'booked' || booking.status === 'active';

  return (
    <Card onPress={onPress}>
      <View>
        <View style={styles.titleRow}>
          <AppText
            variant="bodyStrong"
            numberOfLines={2}
            style={styles.name}
          >
            {booking.guest_name}
          </AppText>
          <AppText
            variant="calloutStrong"
            tabular
          >
            {formatBookingDates(booking, today)}
          </AppText>
        </View>
        <Caption>{formatFullAddress(booking)}</Caption>
      </View>
      <BadgeRow>
        {badges}
        <Badge label={formatCartList(cartIds, carts, MAX_LISTED_CART_COUNT)} />
        {booking.status === 'canceled' && (
          <BookingStatusBadge status={booking.status} />
        )}
        {isUnfinished && <GateBadge hasGatePass={booking.gate_pass} />}
        {isUnfinished && <WaiverBadge isSigned={booking.waiver_signed} />}
      </BadgeRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  name: { flexShrink: 1 },
});
