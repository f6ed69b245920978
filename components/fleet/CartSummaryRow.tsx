import type { ReactElement } from 'react';

import { useEventFormatters } from '@/components/evidence/useEventFormatters';
import { CartTile } from '@/components/stops/CartTile';
import { ListRow } from '@/components/ui/ListRow';
import type { Cart } from '@/domain/fleet/types';
import { t } from '@/translation';

import { CartStatusBadge } from './CartStatusBadge';

interface CartSummaryRowProps {
  cart: Cart;
  /** Replaces the time at which the cart was last seen. */
  subtitle?: string;
  onPress?: () => void;
}

export function CartSummaryRow({
  cart,
  subtitle,
  onPress,
}: CartSummaryRowProps): ReactElement {
  const { formatInstant } = useEventFormatters();
  const lastSeenText = cart.last_seen_at
    ? t('fleet.lastSeen', { time: formatInstant(cart.last_seen_at) })
    : t('fleet.noPosition');

  return (
    <ListRow
      leading={<CartTile number={cart.number} />}
      title={t('common.seats', { count: cart.seats })}
      subtitle={subtitle ?? lastSeenText}
      trailing={<CartStatusBadge cart={cart} />}
      onPress={onPress}
    />
  );
}
