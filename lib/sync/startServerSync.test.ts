import { SECOND_MS } from '@/domain/time/durations';
import { BackendError } from '@/lib/services/backend';
import { TODAY, buildAssignedStop } from '@/test/builders';
import { createTestPhone } from '@/test/harness/createTestPhone';
import { overrideBackend } from '@/test/harness/overrideBackend';

function createRoutePhone(getOverrides) {
  return createTestPhone({
    documents: { stops: [buildAssignedStop()] },
    beforeLaunch: overrideBackend(getOverrides),
  });
}

/** Denies every query until the token is renewed. */
function addOutdatedClaims(backend) {
  let isTokenCurrent = false;
  return {
    async renewToken() {
      isTokenCurrent = true;
    },
    subscribeToQuery(query, onDocuments, onError) {
      if (isTokenCurrent) return backend.subscribeToQuery(query, onDocuments);
      queueMicrotask(() =>
        onError(new BackendError('permission_denied', 'outdated claims'))
      );
      return () => {};
    },
  };
}

it('renews the token and subscribes again after a denial', async () => {
  const phone = await createRoutePhone(addOutdatedClaims);

  await phone.clock.advanceTime(SECOND_MS);

  expect(phone.getData().syncedDate).toBe(TODAY);
});

it('publishes no stop until the bookings have arrived', async () => {
  const phone = await createRoutePhone((backend) => ({
    subscribeToQuery: (query, onDocuments) =>
      query.collection === 'bookings'
        ? () => {}
        : backend.subscribeToQuery(query, onDocuments),
  }));

  expect(phone.getData().stops).toEqual({});
});

it('resets the connection when signal returns', async () => {
  const resetConnection = jest.fn(async () => {});
  const phone = await createRoutePhone(() => ({ resetConnection }));

  await phone.setConnected(false);
  await phone.setConnected(true);

  expect(resetConnection).toHaveBeenCalledTimes(1);
});
