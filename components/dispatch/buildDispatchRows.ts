import { groupByTown } from '@/domain/bookings/groupByTown';
import type {
  DispatchDay,
  DriverWorkload,
} from '@/domain/dispatch/buildDispatchDay';
import type { Stop } from '@/domain/stops/types';
import { t } from '@/translation';

export type DispatchRow = { key: string } & (
  | { kind: 'heading'; title: string; size?: 'small' }
  | { kind: 'group'; title: string; stops: Stop[] }
  | { kind: 'option' | 'link'; stop: Stop; detail?: string }
  | { kind: 'driver'; workload: DriverWorkload }
);

interface StopGroup {
  key: string;
  title: string;
  stops: Stop[];
  isTown?: boolean;
}

function buildGroupRows(
  { key, title, stops, isTown }: StopGroup,
  day: DispatchDay
): DispatchRow[] {
  if (stops.length === 0) return [];
  return [
    { kind: 'group', key: `group/${key}`, title, stops },
    ...stops.map((stop): DispatchRow => ({
      kind: 'option',
      key: stop.id,
      stop,
      detail: isTown ? undefined : day.bookings[stop.booking_id]?.town,
    })),
  ];
}

function addHeading(
  title: string,
  rows: DispatchRow[],
  size?: 'small'
): DispatchRow[] {
  return rows.length > 0
    ? [{ kind: 'heading', key: `heading/${title}`, title, size }, ...rows]
    : [];
}

/** Puts the stops dated before `day` under Overdue, and the others in `groupStops`' groups. */
function buildSelectableRows(
  stops: readonly Stop[],
  day: DispatchDay,
  groupStops: (dayStops: Stop[]) => StopGroup[]
): DispatchRow[] {
  const overdueGroup = {
    key: 'overdue',
    title: t('route.overdue'),
    stops: stops.filter((stop) => stop.date < day.date),
  };
  return [
    overdueGroup,
    ...groupStops(stops.filter((stop) => stop.date === day.date)),
  ].flatMap((group) => buildGroupRows(group, day));
}

function groupStopsByTown(
  stops: readonly Stop[],
  day: DispatchDay
): StopGroup[] {
  return groupByTown(
    stops,
    (stop) => day.bookings[stop.booking_id]?.town ?? t('route.missingBooking')
  ).map(({ town, items }) => ({
    key: `town/${town}`,
    title: town,
    stops: items,
    isTown: true,
  }));
}

export function buildOpenRows(day: DispatchDay): DispatchRow[] {
  return buildSelectableRows(day.openStops, day, (stops) =>
    groupStopsByTown(stops, day)
  );
}

export function buildLateRows(day: DispatchDay): DispatchRow[] {
  const groups = [
    { driverId: null, title: t('dispatch.noDriver') },
    ...day.workloads.map(({ driver }) => ({
      driverId: driver.id,
      title: driver.full_name,
    })),
  ];
  return groups.flatMap(({ driverId, title }) =>
    buildGroupRows(
      {
        key: driverId ?? 'open',
        title,
        stops: day.lateStops.filter((stop) => stop.driver_id === driverId),
      },
      day
    )
  );
}

export function buildOverviewRows(day: DispatchDay): DispatchRow[] {
  const overdueRows = day.workloads.flatMap(({ driver, unfinishedStops }) =>
    unfinishedStops
      .filter((stop) => stop.date < day.date)
      .map((stop): DispatchRow => ({
        kind: 'link',
        key: stop.id,
        stop,
        detail: driver.full_name,
      }))
  );
  const driverRows = day.workloads.map((workload): DispatchRow => ({
    kind: 'driver',
    key: `driver/${workload.driver.id}`,
    workload,
  }));
  return [
    ...buildOpenRows(day),
    ...addHeading(t('dispatch.overdueOnRoutes'), overdueRows),
    ...addHeading(t('dispatch.drivers'), driverRows),
  ];
}

export function buildWorkloadRows(
  { unfinishedStops, doneStops }: DriverWorkload,
  day: DispatchDay
): DispatchRow[] {
  return [
    ...buildSelectableRows(unfinishedStops, day, (stops) => [
      { key: 'unfinished', title: t('dispatch.route.toDo'), stops },
    ]),
    ...addHeading(
      t('route.doneStops', { count: doneStops.length }),
      doneStops.map((stop) => ({ kind: 'link', key: stop.id, stop })),
      'small'
    ),
  ];
}
