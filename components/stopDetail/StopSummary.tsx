import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { formatStopSchedule } from '@/components/route/formatStopSchedule';
import { CartTile } from '@/components/stops/CartTile';
import { GateBadge } from '@/components/stops/GateBadge';
import { StopTypeBadge } from '@/components/stops/StopTypeBadge';
import { WaiverBadge } from '@/components/stops/WaiverBadge';
import { AppText } from '@/components/ui/AppText';
import { BadgeRow } from '@/components/ui/BadgeRow';
import { spacing } from '@/constants/theme';
import type { Booking } from '@/domain/bookings/types';
import type { Stop } from '@/domain/stops/types';
import { useData } from '@/hooks/useData';

interface StopSummaryProps {
  stop: Stop;
  booking: Booking;
}

export function StopSummary({ stop, booking }: StopSummaryProps): ReactElement {
  const cart = useData((data) => data.carts[stop.cart_id]);
  const today = useData((data) => data.today);

  return (
    <>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText
            role="heading"
            variant="title"
            color="textHeading"
            selectable
          >
            {booking.address}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
          >{`${booking.town} · ${formatStopSchedule(stop, today)}`}</AppText>
        </View>
        {cart && <CartTile number={cart.number} />}
      </View>
      <BadgeRow>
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
