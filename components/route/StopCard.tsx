import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import IconVideoOff from '@tabler/icons-react-native/IconVideoOff';

import { CartTile } from '@/components/stops/CartTile';
import { GateBadge } from '@/components/stops/GateBadge';
import { StopTypeBadge } from '@/components/stops/StopTypeBadge';
import { WaiverBadge } from '@/components/stops/WaiverBadge';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { BadgeRow } from '@/components/ui/BadgeRow';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { spacing } from '@/constants/theme';
import { isStopUnfinished } from '@/domain/stops/stopStatus';
import { useData } from '@/hooks/useData';
import { t } from '@/translation';

import { CartWarningBadge } from './CartWarningBadge';
import { StopStatusBadge } from './StopStatusBadge';
import type { SwipeableStopProps } from './StopSwipeRow';
import { formatStopSchedule } from './formatStopSchedule';

export function StopCard({
  stop,
  isPending = false,
  ...accessibilityProps
}: SwipeableStopProps): ReactElement {
  const navigation = useNavigation();
  const booking = useData((data) => data.bookings[stop.booking_id]);
  const cart = useData((data) => data.carts[stop.cart_id]);
  const today = useData((data) => data.today);
  const isUnfinished = isStopUnfinished(stop);

  return (
    <Card
      aria-busy={isPending}
      onPress={() => navigation.navigate('StopDetail', { stopId: stop.id })}
      {...accessibilityProps}
    >
      <View style={styles.row}>
        {cart && <CartTile number={cart.number} />}
        <View style={styles.text}>
          <AppText
            variant="bodyStrong"
            numberOfLines={2}
          >
            {booking?.address ?? t('route.missingBooking')}
          </AppText>
          {booking && (
            <Caption numberOfLines={3}>
              {`${booking.guest_name} · ${booking.town}`}
            </Caption>
          )}
          <AppText variant="captionStrong">
            {formatStopSchedule(stop, today)}
          </AppText>
        </View>
        {isPending ? (
          <Spinner />
        ) : (
          <Icon
            source={IconChevronRight}
            size={20}
            color="textPrimary"
          />
        )}
      </View>
      <BadgeRow>
        <StopTypeBadge type={stop.type} />
        <StopStatusBadge stop={stop} />
        {stop.close_reason !== null && (
          <Badge
            label={t('route.noVideo')}
            icon={IconVideoOff}
          />
        )}
        {isUnfinished && stop.blocked_reason && (
          <Badge
            label={t('route.blocked')}
            icon={IconAlertTriangle}
            tone="warning"
          />
        )}
        {isUnfinished && booking && (
          <>
            <GateBadge hasGatePass={booking.gate_pass} />
            <WaiverBadge isSigned={booking.waiver_signed} />
          </>
        )}
        <CartWarningBadge stop={stop} />
      </BadgeRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
