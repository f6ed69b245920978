import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import { BookingCard } from '@/components/bookings/BookingCard';
import { CartActionsButton } from '@/components/rentals/CartActionsButton';
import { PartialDataBanner } from '@/components/shell/PartialDataBanner';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { ItemList } from '@/components/ui/ItemList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { StackScreen } from '@/components/ui/StackScreen';
import type { Booking } from '@/domain/bookings/types';
import {
  findDeliveredRental,
  mergeCartHistory,
} from '@/domain/fleet/cartHistory';
import { findCurrentRental, listCartHolders } from '@/domain/fleet/cartRentals';
import type { Cart } from '@/domain/fleet/types';
import {
  queryCartHistory,
  queryUnplannedPickups,
} from '@/domain/queries/evidenceQueries';
import { queryCartHolders } from '@/domain/queries/inspectionQueries';
import { queryBookingStops } from '@/domain/queries/syncQueries';
import { combineLoadStates } from '@/hooks/combineLoadStates';
import { useDocuments } from '@/hooks/useDocuments';
import { useHasOfficeRole } from '@/hooks/useHasOfficeRole';
import { useMergedDocuments } from '@/hooks/useMergedDocuments';
import { usePagedDocuments } from '@/hooks/usePagedDocuments';
import { t } from '@/translation';

import { CartHistoryCard } from './CartHistoryCard';
import { CartOfficeActions } from './CartOfficeActions';
import { CartSummaryRow } from './CartSummaryRow';
import { RecoverCartBanner } from './RecoverCartBanner';

const PAGE_SIZE = 20;

interface CartDetailViewProps {
  cart: Cart;
}

export function CartDetailView({ cart }: CartDetailViewProps): ReactElement {
  const navigation = useNavigation();
  const hasOfficeRole = useHasOfficeRole();
  const holdersResult = useMergedDocuments(
    queryCartHolders(cart.company_id, cart.id)
  );
  const history = usePagedDocuments(
    queryCartHistory(cart.company_id, cart.id),
    PAGE_SIZE
  );
  const unplannedPickups = useDocuments(
    queryUnplannedPickups(cart.company_id, cart.id)
  );
  const historyStops = mergeCartHistory(
    history.documents,
    unplannedPickups.documents
  );
  const holders = listCartHolders(cart.id, holdersResult.documents);
  const rental =
    findCurrentRental(cart, holders) ??
    findDeliveredRental(holders, historyStops);
  const upcoming = holders.filter((booking) => booking !== rental);
  const { documents: rentalStops } = useDocuments(
    rental && hasOfficeRole
      ? queryBookingStops(cart.company_id, rental.id)
      : null
  );
  const hasLoadedHolders = holdersResult.status === 'ready';

  function renderBooking(booking: Booking): ReactElement {
    return (
      <BookingCard
        key={booking.id}
        booking={booking}
        onPress={() =>
          navigation.navigate('RentalDetail', { bookingId: booking.id })
        }
      />
    );
  }

  return (
    <StackScreen
      title={t('common.cartNumber', { number: cart.number })}
      layout="fill"
    >
      <ItemList
        data={historyStops}
        keyExtractor={(stop) => stop.id}
        renderItem={({ item }) => (
          <CartHistoryCard
            cartId={cart.id}
            stop={item}
          />
        )}
        onEndReached={history.loadNextPage}
        ListHeaderComponent={
          <>
            <CartSummaryRow cart={cart} />
            {hasOfficeRole && (
              <CartOfficeActions
                cart={cart}
                hasBookings={holders.length > 0}
              />
            )}
            <PartialDataBanner
              loadState={combineLoadStates(
                holdersResult,
                history,
                unplannedPickups
              )}
              message={t('fleet.detail.partial')}
            />
            {holders.some((booking) =>
              booking.uncollected_cart_ids.includes(cart.id)
            ) && (
              <RecoverCartBanner
                cartId={cart.id}
                reason="leftBehind"
              />
            )}
            {hasLoadedHolders && cart.status === 'rented' && !rental && (
              <RecoverCartBanner
                cartId={cart.id}
                reason="noRental"
              />
            )}
            {rental && (
              <>
                <SectionHeader
                  title={t('fleet.detail.current')}
                  trailing={
                    hasOfficeRole && (
                      <CartActionsButton
                        booking={rental}
                        cart={cart}
                        stops={rentalStops}
                      />
                    )
                  }
                />
                {renderBooking(rental)}
              </>
            )}
            {(hasLoadedHolders || upcoming.length > 0) && (
              <SectionHeader title={t('fleet.detail.upcoming')} />
            )}
            {upcoming.map(renderBooking)}
            {hasLoadedHolders && upcoming.length === 0 && (
              <Card variant="filled">
                <Caption>{t('fleet.detail.noUpcoming')}</Caption>
              </Card>
            )}
            {(history.status === 'ready' || historyStops.length > 0) && (
              <SectionHeader title={t('fleet.detail.history')} />
            )}
          </>
        }
        ListEmptyComponent={
          history.status === 'ready' ? (
            <Card variant="filled">
              <Caption>{t('fleet.detail.noHistory')}</Caption>
            </Card>
          ) : null
        }
        ListFooterComponent={
          history.status === 'loading' ? <SkeletonList rowCount={2} /> : null
        }
      />
    </StackScreen>
  );
}
