import type { ReactElement } from 'react';

import { FailureBanner } from '@/components/ui/FailureBanner';
import { useData } from '@/hooks/useData';
import type { CommandResponse } from '@/lib/session/sendCommand';
import { t } from '@/translation';

import { type ConflictActions, ConflictBanner } from './ConflictBanner';

export type BookingFailure = Exclude<
  CommandResponse<
    'saveBooking' | 'cancelBooking' | 'rescheduleStop' | 'replaceCart'
  >,
  { ok: true } | { code: 'booking_changed' }
>;

interface BookingFailureBannerProps extends ConflictActions {
  failure: BookingFailure | null;
}

export function BookingFailureBanner({
  failure,
  ...actions
}: BookingFailureBannerProps): ReactElement | null {
  const carts = useData((state) => state.carts);
  if (!failure) return null;

  switch (failure.code) {
    case 'cart_conflict':
      return (
        <ConflictBanner
          conflicts={failure.conflicts}
          {...actions}
        />
      );
    case 'offline':
    case 'unreachable':
    case 'server_error':
    case 'forbidden':
    case 'invalid_input':
    case 'not_found':
      return <FailureBanner message={t(`failures.${failure.code}`)} />;
    default: {
      const cart = 'cart_id' in failure ? carts[failure.cart_id] : undefined;
      return (
        <FailureBanner
          message={t(`bookings.refusals.${failure.code}`, {
            number: cart?.number ?? '',
          })}
        />
      );
    }
  }
}
