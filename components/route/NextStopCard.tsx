import type { ReactElement } from 'react';

import { StyleSheet } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { CartTile } from '@/components/stops/CartTile';
import { GateBadge } from '@/components/stops/GateBadge';
import { WaiverBadge } from '@/components/stops/WaiverBadge';
import { BadgeRow } from '@/components/ui/BadgeRow';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useData } from '@/hooks/useData';
import { t } from '@/translation';

import { CartWarningBadge } from './CartWarningBadge';
import { NextActionHeading } from './NextActionHeading';
import { NextStopActions } from './NextStopActions';
import { StopStatusBadge } from './StopStatusBadge';
import type { SwipeableStopProps } from './StopSwipeRow';
import { formatStopSchedule } from './formatStopSchedule';

export function NextStopCard({
  stop,
  isPending,
  ...accessibilityProps
}: SwipeableStopProps): ReactElement {
  const navigation = useNavigation();
  const booking = useData((data) => data.bookings[stop.booking_id]);
  const cart = useData((data) => data.carts[stop.cart_id]);
  const today = useData((data) => data.today);
  const caption = [
    t('route.next.label'),
    t(`common.stopType.${stop.type}`),
    formatStopSchedule(stop, today),
  ].join(' · ');

  return (
    <Card variant="emphasis">
      <Touchable
        onPress={() => navigation.navigate('StopDetail', { stopId: stop.id })}
        style={styles.summary}
        {...accessibilityProps}
      >
        <NextActionHeading
          caption={caption}
          title={booking?.address ?? t('route.missingBooking')}
          subtitle={booking && `${booking.guest_name} · ${booking.town}`}
          trailing={
            cart && (
              <CartTile
                number={cart.number}
                variant="onDark"
              />
            )
          }
        />
        <BadgeRow>
          {booking && (
            <>
              <GateBadge
                hasGatePass={booking.gate_pass}
                code={booking.gate_code}
                variant="onDark"
              />
              <WaiverBadge
                isSigned={booking.waiver_signed}
                variant="onDark"
              />
            </>
          )}
          <StopStatusBadge stop={stop} />
          <CartWarningBadge stop={stop} />
        </BadgeRow>
      </Touchable>
      <NextStopActions
        stop={stop}
        booking={booking}
        isPending={isPending}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
});
