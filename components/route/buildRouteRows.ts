import type { DriverRoute } from '@/domain/stops/buildDriverRoute';
import type { Stop } from '@/domain/stops/types';
import type { CalendarDate } from '@/domain/time/types';

export type RouteSegment = 'own' | 'open';
type RouteSection = 'overdue' | 'today' | 'tomorrow';

export type RouteRow =
  | { type: 'stop'; key: string; stop: Stop }
  | { type: 'header'; key: RouteSection }
  | { type: 'empty'; key: 'empty' }
  | { type: 'last_stop'; key: 'last_stop' }
  | { type: 'done_toggle'; key: 'done_toggle' };

const EMPTY_ROW: RouteRow = { type: 'empty', key: 'empty' };
const LAST_STOP_ROW: RouteRow = { type: 'last_stop', key: 'last_stop' };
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

  const isLastStop = dueStops.length === 1 && nextStopId !== null;
  return [
    ...(dueStops.length === 0 ? [EMPTY_ROW] : []),
    ...(isLastStop ? [LAST_STOP_ROW] : []),
    ...buildDueRows(dueStops.filter(isListed), today),
    ...buildSectionRows('tomorrow', upcomingStops.filter(isListed)),
    ...(doneStops.length > 0 ? [DONE_TOGGLE_ROW] : []),
    ...(isDoneExpanded ? buildStopRows(doneStops) : []),
  ];
}
