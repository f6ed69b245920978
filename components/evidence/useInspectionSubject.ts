import type { Inspection } from '@/domain/inspections/types';
import { useData } from '@/hooks/useData';
import { t } from '@/translation';

/** Returns "Cart 42" or the truck's name. */
export function useInspectionSubject({
  cart_id: cartId,
  truck_id: truckId,
}: Pick<Inspection, 'cart_id' | 'truck_id'>): string {
  const cart = useData((state) => (cartId ? state.carts[cartId] : undefined));
  const truck = useData((state) =>
    truckId ? state.trucks[truckId] : undefined
  );
  return cart
    ? t('common.cartNumber', { number: cart.number })
    : (truck?.name ?? '');
}
