import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import IconArrowsExchange from '@tabler/icons-react-native/IconArrowsExchange';
import IconVideoOff from '@tabler/icons-react-native/IconVideoOff';

import { ProblemBadge } from '@/components/evidence/ProblemBadge';
import { useEventFormatters } from '@/components/evidence/useEventFormatters';
import { StopTypeBadge } from '@/components/stops/StopTypeBadge';
import { Badge } from '@/components/ui/Badge';
import { BadgeRow } from '@/components/ui/BadgeRow';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { Stop } from '@/domain/stops/types';
import { useData } from '@/hooks/useData';
import { useMergedDocument } from '@/hooks/useMergedDocument';
import { t } from '@/translation';

interface CartHistoryCardProps {
  cartId: string;
  /** A done stop that was planned for `cartId`, or that collected it. */
  stop: Stop;
}

export function CartHistoryCard({
  cartId,
  stop,
}: CartHistoryCardProps): ReactElement {
  const navigation = useNavigation();
  const { formatInstant, formatUser } = useEventFormatters();
  const { document: booking } = useMergedDocument('bookings', stop.booking_id);
  const { document: inspection } = useMergedDocument(
    'inspections',
    stop.inspection_id ?? undefined
  );
  const isPlannedCart = stop.cart_id === cartId;
  const otherCartId = isPlannedCart ? inspection?.cart_id : stop.cart_id;
  const otherCart = useData((state) => state.carts[otherCartId ?? cartId]);
  const isClosed = stop.close_reason !== null;

  return (
    <Card
      onPress={() =>
        navigation.navigate('RentalDetail', { bookingId: stop.booking_id })
      }
    >
      <ListRow
        title={
          booking
            ? `${booking.guest_name} · ${booking.town}`
            : t('rentals.detail.title')
        }
        subtitle={
          stop.completed_at
            ? `${formatInstant(stop.completed_at)} · ${formatUser(stop.completed_by, isClosed ? 'office' : 'driver')}`
            : undefined
        }
      >
        <BadgeRow>
          <StopTypeBadge type={stop.type} />
          {inspection && <ProblemBadge inspection={inspection} />}
          {otherCart && otherCart.id !== cartId && (
            <Badge
              tone="warning"
              icon={IconArrowsExchange}
              label={t(
                isPlannedCart
                  ? 'evidence.otherCart'
                  : 'inspections.cart.insteadOf',
                { number: otherCart.number }
              )}
            />
          )}
          {isClosed && (
            <Badge
              icon={IconVideoOff}
              label={t('evidence.state.none')}
            />
          )}
        </BadgeRow>
      </ListRow>
    </Card>
  );
}
