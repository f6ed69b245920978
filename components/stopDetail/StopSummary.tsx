import type { ReactElement, ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { formatStopSchedule } from '@/components/route/formatStopSchedule';
import { CartTile } from '@/components/stops/CartTile';
import { GateBadge } from '@/components/stops/GateBadge';
import { StopTypeBadge } from '@/components/stops/StopTypeBadge';
import { WaiverBadge } from '@/components/stops/WaiverBadge';
import { AppText } from '@/components/ui/AppText';
import { BadgeRow } from '@/components/ui/BadgeRow';
import { Caption } from '@/components/ui/Caption';
import { spacing } from '@/constants/theme';
import type { Booking } from '@/domain/bookings/types';
import type { Stop } from '@/domain/stops/types';
import { useData } from '@/hooks/useData';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

interface StopSummaryProps {
  stop: Stop;
  booking: Booking;
  /** Shown first among the badges, when the header has no room for it. */
  statusBadge: ReactNode;
}

export function StopSummary({
  stop,
  booking,
  statusBadge,
}: StopSummaryProps): ReactElement {
  const cart = useData((data) => data.carts[stop.cart_id]);
  const today = useData((data) => data.today);
  const isNarrow = useIsNarrowWindow();

  return (
    <>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText
            role="heading"
            variant={isNarrow ? 'cardTitle' : 'title'}
            color="textHeading"
            selectable
          >
            {booking.address}
          </AppText>
          <Caption>{`${booking.town} · ${formatStopSchedule(stop, today)}`}</Caption>
        </View>
        {cart && <CartTile number={cart.number} />}
      </View>
      <BadgeRow>
        {statusBadge}
        <StopTypeBadge type={stop.type} />
        <GateBadge hasGatePass={booking.gate_pass} />
        <WaiverBadge isSigned={booking.waiver_signed} />
      </BadgeRow>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  text: { flex: 1 },
});
