import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { StopEvidenceTile } from '@/components/evidence/StopEvidenceTile';
import { CartTile } from '@/components/stops/CartTile';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { spacing } from '@/constants/theme';
import type { Booking } from '@/domain/bookings/types';
import type { CartEvidence } from '@/domain/rentals/listCartEvidence';
import { useData } from '@/hooks/useData';
import { useHasOfficeRole } from '@/hooks/useHasOfficeRole';
import type { RentalEvidence } from '@/hooks/useRentalEvidence';
import { t } from '@/translation';

import { CartActionsButton } from './CartActionsButton';

interface CartEvidenceCardProps {
  booking: Booking;
  cartEvidence: CartEvidence;
  rentalEvidence: RentalEvidence;
}

/** One cart's drop-off video next to its pickup video. */
export function CartEvidenceCard({
  booking,
  cartEvidence,
  rentalEvidence: { stops, inspections, status },
}: CartEvidenceCardProps): ReactElement {
  const navigation = useNavigation();
  const hasOfficeRole = useHasOfficeRole();
  const { cartId } = cartEvidence;
  const cart = useData((state) => state.carts[cartId]);

  function getSubtitle(): string | undefined {
    if (!booking.cart_ids.includes(cartId)) return t('rentals.detail.replaced');
    return cart?.status === 'maintenance'
      ? t('rentals.detail.inMaintenance')
      : undefined;
  }

  return (
    <Card>
      {cart && (
        <View style={styles.header}>
          <View style={styles.cart}>
            <ListRow
              leading={<CartTile number={cart.number} />}
              title={t('common.seats', { count: cart.seats })}
              subtitle={getSubtitle()}
              onPress={() => navigation.navigate('CartDetail', { cartId })}
            />
          </View>
          {hasOfficeRole && (
            <CartActionsButton
              booking={booking}
              cart={cart}
              stops={stops}
            />
          )}
        </View>
      )}
      <View style={styles.tiles}>
        {(['dropoff', 'pickup'] as const).map((type) => (
          <StopEvidenceTile
            key={type}
            type={type}
            stop={cartEvidence[type]}
            inspections={inspections}
            status={status}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  cart: { flex: 1 },
  tiles: { flexDirection: 'row', gap: spacing.md },
});
