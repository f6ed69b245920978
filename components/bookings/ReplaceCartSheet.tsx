import { type ReactElement, useState } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { presentToast } from '@/components/ui/presentToast';
import type { Booking } from '@/domain/bookings/types';
import type { Cart } from '@/domain/fleet/types';
import { useCheckedInCartIds } from '@/hooks/useCheckedInCartIds';
import { useCommand } from '@/hooks/useCommand';
import { useData } from '@/hooks/useData';
import { t } from '@/translation';

import {
  type BookingFailure,
  BookingFailureBanner,
} from './BookingFailureBanner';
import { CartPicker } from './CartPicker';

interface ReplaceCartSheetProps {
  booking: Booking;
  cartId: string;
  onClose: () => void;
  onSaved?: () => void;
}

/** Open while it is mounted. It calls `onSaved`, then `onClose`, after a save. */
export function ReplaceCartSheet({
  booking,
  cartId,
  onClose,
  onSaved,
}: ReplaceCartSheetProps): ReactElement {
  const carts = useData((state) => state.carts);
  const isCheckedIn = useCheckedInCartIds(booking).includes(cartId);
  const { execute, isPending } = useCommand('replaceCart');
  const [newCart, setNewCart] = useState<Cart>();
  const [failure, setFailure] = useState<BookingFailure | null>(null);

  async function saveReplacement(turnoverIds: string[]): Promise<void> {
    if (!newCart) return;
    setFailure(null);
    const response = await execute({
      booking_id: booking.id,
      cart_id: cartId,
      new_cart_id: newCart.id,
      turnover_booking_ids: turnoverIds,
    });
    if (!response.ok) return setFailure(response);

    presentToast({ title: t('bookings.replace.done') });
    onSaved?.();
    onClose();
  }

  return (
    <BottomSheet
      visible
      layout="fill"
      title={t('bookings.replace.title', {
        number: carts[cartId]?.number ?? '',
      })}
      subtitle={
        isCheckedIn
          ? t('bookings.replace.afterCheckIn')
          : t('bookings.replace.beforeCheckIn', { guest: booking.guest_name })
      }
      onClose={onClose}
      footer={
        <>
          <BookingFailureBanner
            failure={failure}
            onAcceptTurnover={saveReplacement}
          />
          <Button
            label={
              newCart
                ? t('bookings.replace.action', { number: newCart.number })
                : t('bookings.replace.choose')
            }
            disabled={!newCart}
            loading={isPending}
            onPress={() => saveReplacement([])}
          />
        </>
      }
    >
      <CartPicker
        subject={booking}
        role="radio"
        selectedIds={newCart ? [newCart.id] : []}
        excludedIds={[...booking.cart_ids, ...booking.held_cart_ids]}
        onToggle={(selectedId) => {
          setFailure(null);
          setNewCart(carts[selectedId]);
        }}
      />
    </BottomSheet>
  );
}
