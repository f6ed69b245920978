import type { ReactElement } from 'react';

import { ScrollView, StyleSheet } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import IconNavigation from '@tabler/icons-react-native/IconNavigation';
import IconUser from '@tabler/icons-react-native/IconUser';

import { formatBookingDates } from '@/components/bookings/formatBooking';
import { useLinks } from '@/components/links/useLinks';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { spacing } from '@/constants/theme';
import { findCurrentRental } from '@/domain/fleet/cartRentals';
import type { Cart } from '@/domain/fleet/types';
import type { Coordinates } from '@/domain/geo/types';
import { useData } from '@/hooks/useData';
import { t } from '@/translation';

import { CartSummaryRow } from './CartSummaryRow';
import { formatRentalEnd } from './formatRentalEnd';

interface MapCartCardProps {
  cart: Cart;
  position: Coordinates;
  /** Keeps the card to three short rows, so that a small phone still shows the map. */
  isCompact: boolean;
}

export function MapCartCard({
  cart,
  position: { lat, lng },
  isCompact,
}: MapCartCardProps): ReactElement {
  const navigation = useNavigation();
  const { openDirections } = useLinks();
  const today = useData((state) => state.today);
  const rental = findCurrentRental(
    cart,
    Object.values(useData((state) => state.bookings))
  );

  function openCart(): void {
    navigation.navigate('CartDetail', { cartId: cart.id });
  }

  return (
    <Card
      variant="floating"
      aria-live="polite"
      style={styles.card}
    >
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.scroller}
        contentContainerStyle={styles.content}
      >
        <CartSummaryRow
          cart={cart}
          subtitle={
            isCompact && rental ? formatBookingDates(rental, today) : undefined
          }
          onPress={openCart}
        />
        {rental && isCompact && (
          <AppText
            variant="captionMedium"
            numberOfLines={1}
          >{`${rental.guest_name} · ${rental.address}`}</AppText>
        )}
        {rental && !isCompact && (
          <DetailRow
            icon={IconUser}
            label={`${rental.guest_name} · ${formatRentalEnd(rental, today)}`}
            value={rental.address}
          />
        )}
        <ButtonRow>
          <Button
            label={t('route.directions')}
            icon={isCompact ? undefined : IconNavigation}
            variant="secondary"
            size="compact"
            onPress={() => openDirections({ lat, lng })}
          />
          {rental ? (
            <Button
              label={t('fleet.viewRental')}
              size="compact"
              onPress={() =>
                navigation.navigate('RentalDetail', { bookingId: rental.id })
              }
            />
          ) : (
            <Button
              label={t('fleet.viewCart')}
              size="compact"
              onPress={openCart}
            />
          )}
        </ButtonRow>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  // With large text, the content is taller than the map and scrolls.
  card: { flexShrink: 1 },
  scroller: { flexGrow: 0 },
  content: { gap: spacing.sm + spacing.xxs },
});
