import type { ReactElement } from 'react';

import { StopStatusBadge } from '@/components/route/StopStatusBadge';
import { StopTypeBadge } from '@/components/stops/StopTypeBadge';
import { Badge } from '@/components/ui/Badge';
import type { RentalVisit } from '@/domain/rentals/rentalVisits';
import { compareStopsByWindow } from '@/domain/stops/routeOrder';
import { isStopUnfinished } from '@/domain/stops/stopStatus';
import { formatWindow } from '@/domain/time/formatTimes';
import { useData } from '@/hooks/useData';

interface VisitBadgesProps {
  visit: RentalVisit;
}

export function VisitBadges({ visit }: VisitBadgesProps): ReactElement {
  const today = useData((state) => state.today);
  const stop =
    visit.stops.filter(isStopUnfinished).sort(compareStopsByWindow)[0] ??
    visit.stops[0];
  const { window_start, window_end } = stop ?? visit;

  return (
    <>
      {visit.date !== today && <StopTypeBadge type={visit.type} />}
      {stop?.status !== 'done' && (
        <Badge
          label={formatWindow(window_start, window_end, 'compact')}
          tone="neutral"
        />
      )}
      {stop && <StopStatusBadge stop={stop} />}
    </>
  );
}
