import { type ReactElement, useState } from 'react';

import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';

import { ReplaceCartSheet } from '@/components/bookings/ReplaceCartSheet';
import { formatBookingDates } from '@/components/bookings/formatBooking';
import { PartialDataBanner } from '@/components/shell/PartialDataBanner';
import { Badge } from '@/components/ui/Badge';
import { BadgeRow } from '@/components/ui/BadgeRow';
import { Banner } from '@/components/ui/Banner';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { FailureBanner } from '@/components/ui/FailureBanner';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { presentToast } from '@/components/ui/presentToast';
import { useSession } from '@/contexts/sessionContext';
import type { Booking } from '@/domain/bookings/types';
import {
  findCurrentRental,
  isCartReplaceable,
  listCartHolders,
} from '@/domain/fleet/cartRentals';
import { queryCartHolders } from '@/domain/queries/inspectionQueries';
import { useCommand } from '@/hooks/useCommand';
import { useData } from '@/hooks/useData';
import { useDocuments } from '@/hooks/useDocuments';
import { t } from '@/translation';

interface MaintenanceSheetProps {
  cartId: string;
  onClose: () => void;
  onSaved?: () => void;
}

/**
 * Sets maintenance, or clears it for a cart in maintenance. Open while it is
 * mounted. It calls `onSaved`, then `onClose`, after a save.
 */
export function MaintenanceSheet({
  cartId,
  onClose,
  onSaved,
}: MaintenanceSheetProps): ReactElement | null {
  const { companyId } = useSession();
  const cart = useData((state) => state.carts[cartId]);
  const today = useData((state) => state.today);
  const holdersResult = useDocuments(queryCartHolders(companyId, cartId));
  const { execute, isPending } = useCommand('setCartStatus');
  // Fixed at mount, so that a status change never reverses the visible button.
  const [action] = useState<'set' | 'clear'>(
    cart?.status === 'maintenance' ? 'clear' : 'set'
  );
  const [replacedBooking, setReplacedBooking] = useState<Booking | null>(null);
  const [failureText, setFailureText] = useState<string | null>(null);
  if (!cart) return null;

  const { number } = cart;
  const holders = listCartHolders(cartId, holdersResult.documents);
  const currentRental = findCurrentRental(cart, holders);

  async function saveStatus(): Promise<void> {
    setFailureText(null);
    const response = await execute({
      cart_id: cartId,
      status: action === 'set' ? 'maintenance' : 'available',
    });
    if (!response.ok) return setFailureText(t(`failures.${response.code}`));

    presentToast({ title: t(`fleet.maintenance.${action}Done`, { number }) });
    onSaved?.();
    onClose();
  }

  if (replacedBooking) {
    return (
      <ReplaceCartSheet
        booking={replacedBooking}
        cartId={cartId}
        onClose={() => setReplacedBooking(null)}
      />
    );
  }

  return (
    <BottomSheet
      visible
      title={t(`fleet.maintenance.${action}Title`, { number })}
      subtitle={t(`fleet.maintenance.${action}Message`)}
      onClose={onClose}
      footer={
        <>
          <FailureBanner message={failureText} />
          <Button
            label={t(`fleet.maintenance.${action}`)}
            loading={isPending}
            onPress={saveStatus}
          />
        </>
      }
    >
      <PartialDataBanner
        loadState={holdersResult}
        message={t('fleet.maintenance.partial')}
      />
      {holders.length > 0 && (
        <SectionHeader
          size="small"
          title={t('fleet.maintenance.affected', { count: holders.length })}
        />
      )}
      {holders.map((booking) => (
        <Card key={booking.id}>
          <ListRow
            title={booking.guest_name}
            subtitle={`${formatBookingDates(booking, today)} · ${booking.town}`}
            trailing={
              action === 'set' &&
              isCartReplaceable(booking, cartId) && (
                <Button
                  label={t('fleet.replace')}
                  aria-label={t('fleet.replaceFor', {
                    guest: booking.guest_name,
                  })}
                  variant="secondary"
                  size="compact"
                  onPress={() => setReplacedBooking(booking)}
                />
              )
            }
          >
            {booking === currentRental && (
              <BadgeRow>
                <Badge
                  label={t('fleet.maintenance.withGuest')}
                  tone="info"
                />
              </BadgeRow>
            )}
          </ListRow>
        </Card>
      ))}
      {holders.length > 0 && action === 'set' && (
        <Caption>{t('fleet.maintenance.affectedHint')}</Caption>
      )}
      {holdersResult.status === 'loading' && <SkeletonList rowCount={1} />}
      {holdersResult.status === 'ready' && holders.length === 0 && (
        <Banner
          icon={IconCircleCheck}
          message={t('fleet.maintenance.noneAffected')}
        />
      )}
    </BottomSheet>
  );
}
