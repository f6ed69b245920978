import type { DriverRoute } from '@/domain/stops/buildDriverRoute';
import type { Stop } from '@/domain/stops/types';
import type { CalendarDate } from '@/domain/time/types';

export type RouteSegment = 'own' | 'open';
export type RouteSection = 'overdue' | 'today' | 'tomorrow';

export type RouteRow =
  | { type: 'stop'; key: string; stop: Stop }
  | { type: 'header'; key: RouteSection }
  | { type: 'empty'; key: 'empty' }
  | { type: 'done_toggle'; key: 'done_toggle' };

const EMPTY_ROW: RouteRow = { type: 'empty', key: 'empty' };
const DONE_TOGGLE_ROW: RouteRow = { type: 'done_toggle', key: 'done_toggle' };

function buildStopRows(stops: readonly Stop[]): RouteRow[] {
  return stops.map((stop) => ({ type: 'stop', key: stop.id, stop }));
}

function buildSectionRows(
  key: RouteSection,
  stops: readonly Stop[]
): RouteRow[] {
  return stops.length > 0
    ? [{ type: 'header', key }, ...buildStopRows(stops)]
    : [];
}

/** Today's stops have a header only when overdue stops precede them. */
function buildDueRows(stops: readonly Stop[], today: CalendarDate): RouteRow[] {
  const overdueStops = stops.filter((stop) => stop.date < today);
  const todayStops = stops.filter((stop) => stop.date === today);
  if (overdueStops.length === 0) return buildStopRows(todayStops);
  return [
    ...buildSectionRows('overdue', overdueStops),
    ...buildSectionRows('today', todayStops),
  ];
}

export function buildOpenRows(
  { openStops }: DriverRoute,
  today: CalendarDate
): RouteRow[] {
  if (openStops.length === 0) return [EMPTY_ROW];
  const upcomingStops = openStops.filter((stop) => stop.date > today);
  return [
    ...buildDueRows(openStops, today),
    ...buildSectionRows('tomorrow', upcomingStops),
  ];
}

/** Omits `nextStopId`, which the next-action card shows. */
export function buildOwnRows(
  { dueStops, upcomingStops, doneStops }: DriverRoute,
  today: CalendarDate,
  {
    nextStopId,
    isDoneExpanded,
  }: { nextStopId: string | null; isDoneExpanded: boolean }
): RouteRow[] {
  function isListed(stop: Stop): boolean {
    return stop.id !== nextStopId;
  }

  return [
    ...(dueStops.length === 0 ? [EMPTY_ROW] : []),
    ...buildDueRows(dueStops.filter(isListed), today),
    ...buildSectionRows('tomorrow', upcomingStops.filter(isListed)),
    ...(doneStops.length > 0 ? [DONE_TOGGLE_ROW] : []),
    ...(isDoneExpanded ? buildStopRows(doneStops) : []),
  ];
}
