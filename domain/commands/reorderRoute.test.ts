import { compareStopsBySequence } from '@/domain/stops/routeOrder';
import {
  TODAY,
  buildAssignedStop,
  buildStop,
  buildUser,
} from '@/test/builders';
import { createTestContext } from '@/test/harness/createTestContext';

import { reorderRoute } from './reorderRoute';

function createOfficeContext(otherStops = []) {
  const route = ['a', 'b', 'c'].map((id, index) =>
    buildAssignedStop({ id, sequence: index + 1 })
  );
  const users = [
    buildUser(),
    buildUser({ id: 'foreign', company_id: 'company-2' }),
    buildUser({ id: 'office-1', role: 'office' }),
  ];
  return createTestContext(
    { users, stops: [...route, ...otherStops] },
    'office-1'
  );
}

function sendOrder(context, stopIds, driverId = 'driver-1') {
  return reorderRoute(context, {
    driver_id: driverId,
    date: TODAY,
    stop_ids: stopIds,
  });
}

function getRouteIds({ database }) {
  return database
    .listDocuments('stops')
    .filter((stop) => stop.driver_id === 'driver-1')
    .sort(compareStopsBySequence)
    .map((stop) => stop.id);
}

it('stores the given order, also when it is repeated', async () => {
  const context = createOfficeContext();

  await sendOrder(context, ['c', 'a', 'b']);
  await sendOrder(context, ['c', 'a', 'b']);

  expect(getRouteIds(context)).toEqual(['c', 'a', 'b']);
});

it('keeps the index of an unlisted stop', async () => {
  const context = createOfficeContext();

  await sendOrder(context, ['c', 'a']);

  expect(getRouteIds(context)).toEqual(['c', 'b', 'a']);
});

it('ignores a stop that was given back during the edit', async () => {
  const context = createOfficeContext([buildStop()]);

  await sendOrder(context, ['stop-1', 'b', 'a', 'c']);

  expect(getRouteIds(context)).toEqual(['b', 'a', 'c']);
  expect(await context.database.get('stops', 'stop-1')).toEqual(buildStop());
});

it('returns not_found for a stop of another company', async () => {
  const context = createOfficeContext([buildStop({ company_id: 'company-2' })]);

  expect(await sendOrder(context, ['stop-1', 'b', 'a'])).toEqual({
    ok: false,
    code: 'not_found',
  });
});

it('returns not_found for a driver of another company', async () => {
  expect(await sendOrder(createOfficeContext(), ['b', 'a'], 'foreign')).toEqual(
    { ok: false, code: 'not_found' }
  );
});
