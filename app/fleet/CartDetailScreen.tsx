import type { ReactElement } from 'react';

import type { StackScreenProps } from '@/app/navigation/routes';
import { CartDetailView } from '@/components/fleet/CartDetailView';
import { MissingCart } from '@/components/fleet/MissingCart';
import { useData } from '@/hooks/useData';

export function CartDetailScreen({
  route,
}: StackScreenProps<'CartDetail'>): ReactElement {
  const cart = useData((state) => state.carts[route.params.cartId]);

  return cart ? (
    <CartDetailView
      key={cart.id}
      cart={cart}
    />
  ) : (
    <MissingCart />
  );
}
