import type { ReactElement } from 'react';

import IconCheck from '@tabler/icons-react-native/IconCheck';

import { Badge } from '@/components/ui/Badge';
import { BadgeRow } from '@/components/ui/BadgeRow';
import type { AlertSubjects } from '@/domain/alerts/listAlertFixes';
import type { AlertDetails } from '@/domain/alerts/types';
import { t } from '@/translation';

interface AlertProgressBadgeProps {
  details: AlertDetails;
  subjects: AlertSubjects;
}

type AlertProgress =
  'stopDone' | 'stopCanceled' | 'cartBack' | 'cartReleased' | 'maintenance';

function getProgress({
  details,
  subjects: { booking, bookingStops, cart },
}: AlertProgressBadgeProps): AlertProgress | null {
  if (details.kind === 'cart_left_behind') {
    return booking &&
      !booking.uncollected_cart_ids.includes(details.planned_cart_id)
      ? 'cartBack'
      : null;
  }
  if (details.kind === 'stop_blocked') {
    const status = bookingStops.find(
      ({ id }) => id === details.stop_id
    )?.status;
    if (status === 'done') return 'stopDone';
    if (status === 'canceled') return 'stopCanceled';
  } else if (details.kind !== 'cart_problem' && booking && cart) {
    if (!booking.held_cart_ids.includes(cart.id)) return 'cartReleased';
  }
  return cart?.status === 'maintenance' ? 'maintenance' : null;
}

/** Shows what has changed since the alert was raised, and otherwise nothing. */
export function AlertProgressBadge(
  props: AlertProgressBadgeProps
): ReactElement | null {
  const progress = getProgress(props);
  if (!progress) return null;

  return (
    <BadgeRow>
      <Badge
        label={t(`problems.since.${progress}`)}
        icon={IconCheck}
        tone="success"
      />
    </BadgeRow>
  );
}
