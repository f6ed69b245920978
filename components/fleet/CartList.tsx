import type { ReactElement, Ref } from 'react';

import type { FlashListRef } from '@shopify/flash-list';

import { useEventFormatters } from '@/components/evidence/useEventFormatters';
import { Card } from '@/components/ui/Card';
import { ItemList } from '@/components/ui/ItemList';
import { groupByHeldCart } from '@/domain/bookings/groupByHeldCart';
import { findCurrentRental } from '@/domain/fleet/cartRentals';
import type { Cart } from '@/domain/fleet/types';
import { useData } from '@/hooks/useData';
import { t } from '@/translation';

import { CartSummaryRow } from './CartSummaryRow';
import { formatRentalEnd } from './formatRentalEnd';

interface CartListProps {
  carts: Cart[];
  onSelect: (cartId: string) => void;
  header?: ReactElement;
  emptyState?: ReactElement;
  ref?: Ref<FlashListRef<Cart>>;
}

export function CartList({
  carts,
  onSelect,
  header,
  emptyState,
  ref,
}: CartListProps): ReactElement {
  const { formatDate } = useEventFormatters();
  const bookings = useData((state) => state.bookings);
  const today = useData((state) => state.today);
  const holdersByCartId = groupByHeldCart(Object.values(bookings));

  function getSubtitle(cart: Cart): string | undefined {
    const rental = findCurrentRental(cart, holdersByCartId.get(cart.id) ?? []);
    if (rental) return `${rental.town} · ${formatRentalEnd(rental, today)}`;
    return cart.last_seen_at
      ? t('fleet.lastSeen', { time: formatDate(cart.last_seen_at) })
      : undefined;
  }

  function renderCart({ item: cart }: { item: Cart }): ReactElement {
    return (
      <Card onPress={() => onSelect(cart.id)}>
        <CartSummaryRow
          cart={cart}
          subtitle={getSubtitle(cart)}
        />
      </Card>
    );
  }

  return (
    <ItemList
      ref={ref}
      data={carts}
      keyExtractor={(cart) => cart.id}
      renderItem={renderCart}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
    />
  );
}
