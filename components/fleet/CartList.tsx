import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { ItemList } from '@/components/ui/ItemList';
import { findCurrentRental } from '@/domain/fleet/cartRentals';
import type { Cart } from '@/domain/fleet/types';
import { useData } from '@/hooks/useData';

import { CartSummaryRow } from './CartSummaryRow';
import { formatRentalEnd } from './formatRentalEnd';

interface CartListProps {
  carts: Cart[];
  onSelect: (cartId: string) => void;
  header?: ReactElement;
  emptyState?: ReactElement;
}

export function CartList({
  carts,
  onSelect,
  header,
  emptyState,
}: CartListProps): ReactElement {
  const bookings = Object.values(useData((state) => state.bookings));
  const today = useData((state) => state.today);

  function renderCart({ item: cart }: { item: Cart }): ReactElement {
    const rental = findCurrentRental(cart, bookings);
    return (
      <Card onPress={() => onSelect(cart.id)}>
        <CartSummaryRow
          cart={cart}
          subtitle={
            rental && `${rental.town} · ${formatRentalEnd(rental, today)}`
          }
        />
      </Card>
    );
  }

  return (
    <ItemList
      data={carts}
      keyExtractor={(cart) => cart.id}
      renderItem={renderCart}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
    />
  );
}
