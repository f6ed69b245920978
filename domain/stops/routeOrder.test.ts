import { buildAssignedStop, buildStop } from '@/test/builders';

import { compareStopsBySequence, insertStopsByWindow } from './routeOrder';

function buildPlan(id, hour) {
  return {
    id,
    booking_id: `booking-${id}`,
    window_start: `${hour}:00`,
    window_end: `${hour + 1}:00`,
  };
}

function buildDay(...plans) {
  return plans.map((plan, index) =>
    buildAssignedStop({ ...plan, sequence: index + 1 })
  );
}

function getInsertedSequences(dayStops, ...plans) {
  const changedStops = insertStopsByWindow(
    dayStops,
    plans.map(buildStop),
    'driver-1'
  );
  return Object.fromEntries(
    changedStops.map((stop) => [stop.id, stop.sequence])
  );
}

describe('insertStopsByWindow', () => {
  it('assigns the first stop of a day', () => {
    expect(insertStopsByWindow([], [buildStop()], 'driver-1')).toEqual([
      buildAssignedStop(),
    ]);
  });

  it('renumbers only the stops after the new one', () => {
    const dayStops = buildDay(buildPlan('a', 10), buildPlan('b', 14));

    expect(getInsertedSequences(dayStops, buildPlan('new', 12))).toEqual({
      new: 2,
      b: 3,
    });
  });

  it('inserts after the stops with the same window', () => {
    const dayStops = buildDay(buildPlan('y', 10), buildPlan('z', 10));

    expect(getInsertedSequences(dayStops, buildPlan('new', 10))).toEqual({
      new: 3,
    });
  });

  it('keeps the stops of one booking adjacent', () => {
    const dayStops = buildDay(buildPlan('a', 10), buildPlan('b', 10));

    expect(
      getInsertedSequences(dayStops, { ...buildPlan('a', 10), id: 'new' })
    ).toEqual({ new: 2, b: 3 });
  });

  it('keeps a manual order that differs from window order', () => {
    const dayStops = buildDay(
      buildPlan('a', 15),
      buildPlan('b', 10),
      buildPlan('c', 13)
    );

    expect(getInsertedSequences(dayStops, buildPlan('new', 11))).toEqual({
      new: 3,
      c: 4,
    });
  });

  it('orders several new stops by window', () => {
    expect(
      getInsertedSequences([], buildPlan('a', 15), buildPlan('b', 10))
    ).toEqual({ b: 1, a: 2 });
  });

  it('ignores canceled stops', () => {
    const dayStops = buildDay({ ...buildPlan('a', 10), status: 'canceled' });

    expect(getInsertedSequences(dayStops, buildPlan('new', 12))).toEqual({
      new: 1,
    });
  });

  it('changes nothing for a stop that the driver already has', () => {
    const stop = buildAssignedStop({ status: 'arrived' });

    expect(insertStopsByWindow([stop], [stop], 'driver-1')).toEqual([]);
  });

  it('clears the progress of the previous driver', () => {
    const stop = buildAssignedStop({
      driver_id: 'driver-2',
      status: 'arrived',
      blocked_reason: 'no_access',
    });

    expect(insertStopsByWindow([], [stop], 'driver-1')).toEqual([
      buildAssignedStop(),
    ]);
  });
});

describe('compareStopsBySequence', () => {
  it('orders by date before sequence', () => {
    const stops = [
      buildAssignedStop({ id: 'second', sequence: 2 }),
      buildAssignedStop({ id: 'first', sequence: 1, window_start: '10:30' }),
      buildAssignedStop({ id: 'overdue', sequence: 9, date: '2027-07-09' }),
    ];

    expect(stops.sort(compareStopsBySequence).map((stop) => stop.id)).toEqual([
      'overdue',
      'first',
      'second',
    ]);
  });
});
