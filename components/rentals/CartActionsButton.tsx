import { Fragment, type ReactElement, useState } from 'react';

import IconArrowsExchange from '@tabler/icons-react-native/IconArrowsExchange';
import IconCalendarTime from '@tabler/icons-react-native/IconCalendarTime';
import IconDots from '@tabler/icons-react-native/IconDots';
import IconVideoOff from '@tabler/icons-react-native/IconVideoOff';

import { ReplaceCartSheet } from '@/components/bookings/ReplaceCartSheet';
import { RescheduleStopSheet } from '@/components/bookings/RescheduleStopSheet';
import { formatDateAndWindow } from '@/components/bookings/formatBooking';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import type { Booking } from '@/domain/bookings/types';
import { isCartReplaceable } from '@/domain/fleet/cartRentals';
import type { Cart } from '@/domain/fleet/types';
import { compareStopsByWindow } from '@/domain/stops/routeOrder';
import { isStopUnfinished } from '@/domain/stops/stopStatus';
import type { Stop } from '@/domain/stops/types';
import { useData } from '@/hooks/useData';
import { t } from '@/translation';

import { CloseStopSheet } from './CloseStopSheet';

type Sheet =
  | { kind: 'menu' }
  | { kind: 'replace' }
  | { kind: 'reschedule' | 'close'; stop: Stop };

interface CartActionsButtonProps {
  booking: Booking;
  cart: Cart;
  /** The booking's stops. */
  stops: Stop[];
}

/** The office's actions on one cart of a rental. Hidden once its stops are finished. */
export function CartActionsButton({
  booking,
  cart,
  stops,
}: CartActionsButtonProps): ReactElement {
  const today = useData((state) => state.today);
  const [sheet, setSheet] = useState<Sheet | null>(null);
  const unfinishedStops = stops
    .filter((stop) => stop.cart_id === cart.id && isStopUnfinished(stop))
    .sort(compareStopsByWindow);

  function closeSheet(): void {
    setSheet(null);
  }

  return (
    <>
      {unfinishedStops.length > 0 && (
        <IconButton
          icon={IconDots}
          label={t('rentals.detail.manageCart', { number: cart.number })}
          onPress={() => setSheet({ kind: 'menu' })}
        />
      )}
      <BottomSheet
        visible={sheet?.kind === 'menu'}
        title={t('common.cartNumber', { number: cart.number })}
        subtitle={booking.guest_name}
        onClose={closeSheet}
      >
        {isCartReplaceable(booking, cart.id) && (
          <ListRow
            icon={IconArrowsExchange}
            title={t('fleet.replaceCart')}
            subtitle={t('rentals.actions.replaceHint')}
            onPress={() => setSheet({ kind: 'replace' })}
          />
        )}
        {unfinishedStops.map((stop) => (
          <Fragment key={stop.id}>
            <ListRow
              icon={IconCalendarTime}
              title={t(`rentals.actions.reschedule.${stop.type}`)}
              subtitle={formatDateAndWindow(stop, today)}
              onPress={() => setSheet({ kind: 'reschedule', stop })}
            />
            <ListRow
              icon={IconVideoOff}
              title={t(`rentals.actions.close.${stop.type}`)}
              subtitle={t('rentals.actions.closeHint')}
              onPress={() => setSheet({ kind: 'close', stop })}
            />
          </Fragment>
        ))}
      </BottomSheet>
      {sheet?.kind === 'replace' && (
        <ReplaceCartSheet
          booking={booking}
          cartId={cart.id}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'reschedule' && (
        <RescheduleStopSheet
          booking={booking}
          stop={sheet.stop}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'close' && (
        <CloseStopSheet
          stop={sheet.stop}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
