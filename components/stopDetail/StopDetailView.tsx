import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import { OfficeStopActions } from '@/components/dispatch/OfficeStopActions';
import { DropoffVideoLink } from '@/components/evidence/DropoffVideoLink';
import { GuestActions } from '@/components/route/GuestActions';
import { StopStatusBadge } from '@/components/route/StopStatusBadge';
import { Button } from '@/components/ui/Button';
import { StackScreen } from '@/components/ui/StackScreen';
import type { Booking } from '@/domain/bookings/types';
import { getDayStops } from '@/domain/stops/buildDriverRoute';
import { isStopUnfinished } from '@/domain/stops/stopStatus';
import type { Stop } from '@/domain/stops/types';
import { useData } from '@/hooks/useData';
import { useDriverRoute } from '@/hooks/useDriverRoute';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { t } from '@/translation';

import { DriverStopActions } from './DriverStopActions';
import { StopFactsCard } from './StopFactsCard';
import { StopNotices } from './StopNotices';
import { StopSummary } from './StopSummary';

interface StopDetailViewProps {
  stop: Stop;
  booking: Booking;
}

export function StopDetailView({
  stop,
  booking,
}: StopDetailViewProps): ReactElement {
  const navigation = useNavigation();
  const user = useData((data) => data.user);
  const companyName = useData((data) => data.company.name);
  const route = useDriverRoute();
  const isNarrow = useIsNarrowWindow();
  const statusBadge = <StopStatusBadge stop={stop} />;

  function getTitle(): string {
    if (stop.status === 'open') return t('stopDetail.openTitle');
    const dayStops = getDayStops(route);
    const index = dayStops.findIndex(({ id }) => id === stop.id);
    return index < 0
      ? t('stopDetail.title')
      : t('stopDetail.position', {
          position: index + 1,
          stopCount: dayStops.length,
        });
  }

  function getTextBody(): string {
    const [name = ''] = user.full_name.split(' ');
    const greeting = t('stopDetail.textBody.greeting', {
      name,
      company: companyName,
    });
    const isDue = route.dueStops.some(({ id }) => id === stop.id);
    return isDue
      ? `${greeting} ${t(`stopDetail.textBody.${stop.type}`)}`
      : greeting;
  }

  function renderFooter(): ReactElement | null {
    const inspectionId = stop.inspection_id;
    if (inspectionId) {
      return (
        <Button
          label={t(`stopDetail.viewInspection.${stop.type}`)}
          variant="secondary"
          onPress={() =>
            navigation.navigate('InspectionDetail', { inspectionId })
          }
        />
      );
    }
    if (!isStopUnfinished(stop)) return null;
    if (user.role !== 'driver') {
      return (
        <OfficeStopActions
          stops={[stop]}
          booking={booking}
        />
      );
    }
    const isActionable = stop.status === 'open' || stop.driver_id === user.id;
    return isActionable ? <DriverStopActions stop={stop} /> : null;
  }

  return (
    <StackScreen
      title={getTitle()}
      trailing={!isNarrow && statusBadge}
      footer={renderFooter()}
    >
      <StopSummary
        stop={stop}
        booking={booking}
        statusBadge={isNarrow && statusBadge}
      />
      <StopNotices stop={stop} />
      <GuestActions
        booking={booking}
        textBody={getTextBody()}
      />
      <StopFactsCard
        stop={stop}
        booking={booking}
      />
      {stop.type === 'pickup' && <DropoffVideoLink pickup={stop} />}
    </StackScreen>
  );
}
