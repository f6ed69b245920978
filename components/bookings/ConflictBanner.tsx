import type { ReactElement } from 'react';

import IconCalendarX from '@tabler/icons-react-native/IconCalendarX';

import { Banner } from '@/components/ui/Banner';
import type { CartConflict } from '@/domain/bookings/cartConflicts';
import { compareCartNumbers } from '@/domain/fleet/compareCartNumbers';
import { formatDateRange } from '@/domain/time/formatDates';
import { t } from '@/translation';

const MAX_DESCRIBED_CONFLICT_COUNT = 3;

export interface ConflictActions {
  onAcceptTurnover?: (bookingIds: string[]) => void;
  onChangeSchedule?: () => void;
}

interface ConflictBannerProps extends ConflictActions {
  conflicts: CartConflict[];
}

export function ConflictBanner({
  conflicts,
  onAcceptTurnover,
  onChangeSchedule,
}: ConflictBannerProps): ReactElement {
  const allowsTurnover = conflicts.every(
    (conflict) => conflict.allows_turnover
  );
  // Possible turnovers are offered once the other conflicts are resolved.
  const listedConflicts = conflicts
    .filter((conflict) => conflict.allows_turnover === allowsTurnover)
    .sort((left, right) =>
      compareCartNumbers(left.cart_number, right.cart_number)
    );
  const cartNumbers = [
    ...new Set(listedConflicts.map((conflict) => conflict.cart_number)),
  ];
  const sentences: string[] = listedConflicts
    .slice(0, MAX_DESCRIBED_CONFLICT_COUNT)
    .map((conflict) =>
      t('bookings.conflict.holder', {
        count: cartNumbers.length,
        guest: conflict.guest_name,
        number: conflict.cart_number,
        dates: formatDateRange(conflict.start_date, conflict.end_date),
      })
    );
  if (listedConflicts.every((conflict) => conflict.shares_boundary_day)) {
    sentences.push(
      t(
        allowsTurnover
          ? 'bookings.conflict.turnoverAllowed'
          : 'bookings.conflict.turnoverBlocked'
      )
    );
  }

  const turnoverAction = onAcceptTurnover && {
    label: t('bookings.conflict.acceptTurnover'),
    onPress: () =>
      onAcceptTurnover([
        ...new Set(conflicts.map((conflict) => conflict.booking_id)),
      ]),
  };
  const changeAction = onChangeSchedule && {
    label: t('bookings.conflict.change'),
    onPress: onChangeSchedule,
  };

  return (
    <Banner
      tone="danger"
      icon={IconCalendarX}
      title={t('bookings.conflict.title', {
        count: cartNumbers.length,
        numbers: cartNumbers.join(', '),
      })}
      message={sentences.join(' ')}
      action={allowsTurnover ? turnoverAction : changeAction}
      actionPosition="below"
    />
  );
}
