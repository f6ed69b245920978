import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { createIdQuery } from '@/domain/database/query';
import type { Stop } from '@/domain/stops/types';
import { formatInstantTime } from '@/domain/time/formatTimes';
import { useData } from '@/hooks/useData';
import { useDocuments } from '@/hooks/useDocuments';
import { t } from '@/translation';

interface ShiftStopRowProps {
  stop: Stop;
  /** The number of the stop's marker on the path. */
  markerNumber: number;
}

export function ShiftStopRow({
  stop,
  markerNumber,
}: ShiftStopRowProps): ReactElement {
  const navigation = useNavigation();
  const timeZone = useData((state) => state.company.timezone);
  const cartNumber = useData((state) => state.carts[stop.cart_id]?.number);
  const [booking] = useDocuments(
    createIdQuery('bookings', stop.company_id, stop.booking_id)
  ).documents;

  const description = [
    t(`common.stopType.${stop.type}`),
    cartNumber && t('common.cartNumber', { number: cartNumber }),
  ]
    .filter(Boolean)
    .join(' · ');
  const times = [
    stop.arrived_at &&
      t('clock.stops.arrivedAt', {
        time: formatInstantTime(stop.arrived_at, timeZone),
      }),
    stop.completed_at &&
      t('clock.stops.doneAt', {
        time: formatInstantTime(stop.completed_at, timeZone),
      }),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <ListRow
      hasDivider
      leading={
        <SelectionMark
          checked={false}
          stepNumber={markerNumber}
        />
      }
      title={booking?.address ?? description}
      subtitle={booking && `${description} · ${booking.town}`}
      onPress={() => navigation.navigate('StopDetail', { stopId: stop.id })}
    >
      <AppText variant="captionStrong">{times}</AppText>
    </ListRow>
  );
}
