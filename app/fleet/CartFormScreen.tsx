import type { ReactElement } from 'react';

import type { StackScreenProps } from '@/app/navigation/routes';
import { CartForm } from '@/components/fleet/CartForm';
import { MissingCart } from '@/components/fleet/MissingCart';
import { useData } from '@/hooks/useData';

export function CartFormScreen({
  route,
}: StackScreenProps<'CartForm'>): ReactElement {
  const cartId = route.params?.cartId;
  const cart = useData((state) => (cartId ? state.carts[cartId] : undefined));

  return cartId && !cart ? (
    <MissingCart />
  ) : (
    <CartForm
      key={cartId}
      cart={cart}
    />
  );
}
