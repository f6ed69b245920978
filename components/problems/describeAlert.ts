import type { Alert } from '@/domain/alerts/types';
import type { DocumentMaps } from '@/domain/database/collections';
import { t } from '@/translation';

type AlertDocuments = Pick<
  DocumentMaps,
  'bookings' | 'carts' | 'trucks' | 'users'
>;

interface AlertText {
  title: string;
  message: string;
}

export function describeAlert(
  { details, user_id: userId }: Alert,
  { bookings, carts, trucks, users }: AlertDocuments
): AlertText {
  const driver = users[userId]?.full_name ?? t('problems.unknown.driver');

  if (details.kind === 'shift_flagged') {
    return {
      title: t('problems.shift_flagged.title', { driver }),
      message: t(`problems.shift_flagged.${details.reason}`),
    };
  }
  if (details.kind === 'truck_problem') {
    const truck = trucks[details.truck_id]?.name ?? t('problems.unknown.truck');
    const problems = details.failed_items
      .map((item) => t(`inspections.items.${item}`))
      .join(', ');
    return {
      title: problems
        ? t('problems.truck_problem.title', { truck, problems })
        : t('problems.truck_problem.noteTitle', { truck }),
      message: t('problems.truck_problem.message', { driver }),
    };
  }

  const cart = carts[details.cart_id]?.number ?? '';
  const guest =
    bookings[details.booking_id]?.guest_name ?? t('problems.unknown.guest');
  const otherBooking =
    'other_booking_id' in details ? bookings[details.other_booking_id] : null;
  const message = t(`problems.${details.kind}.message`, {
    driver,
    cart,
    guest,
    otherGuest: otherBooking?.guest_name ?? t('problems.unknown.otherGuest'),
  });

  switch (details.kind) {
    case 'stop_blocked': {
      const reason = t(`route.blockedReason.${details.reason}`);
      return {
        title: t('problems.stop_blocked.title', { cart, reason }),
        message,
      };
    }
    case 'cart_problem': {
      const problems = details.problems
        .map((problem) => t(`inspections.problems.${problem}`))
        .join(', ');
      return {
        title: problems
          ? t('problems.cart_problem.title', { cart, problems })
          : t('problems.cart_problem.noteTitle', { cart }),
        message,
      };
    }
    case 'cart_left_behind': {
      const plannedCart = carts[details.planned_cart_id]?.number ?? '';
      return {
        title: t('problems.cart_left_behind.title', { plannedCart }),
        message,
      };
    }
    default:
      return { title: t(`problems.${details.kind}.title`, { cart }), message };
  }
}
