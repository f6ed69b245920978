import { STAND_IN_PUSH_TOKEN } from '@/dev/standIns/createStandInPushService';
import { assignStops } from '@/domain/commands/assignStops';
import { PERSIST_DELAY_MS } from '@/lib/sync/startSnapshotPersistence';
import { buildStop } from '@/test/builders';
import { createTokenIssuingPush, getStoredToken } from '@/test/builders/push';
import { flushTasks } from '@/test/fakes/createFakeClock';
import { switchCaller } from '@/test/harness/createTestContext';
import { createTestPhone } from '@/test/harness/createTestPhone';
import { signInUser } from '@/test/harness/signInUser';

import { TOKEN_TIMEOUT_MS } from './startPushRegistration';

jest.mock('@/lib/utils/logError');

const OTHER_TOKEN = { token: 'other-token', platform: 'android' };

function createPhone(options = {}, pushOverrides = {}) {
  return createTestPhone({
    ...options,
    services: { push: createTokenIssuingPush(pushOverrides) },
  });
}

function createPendingPromise() {
  return new Promise(() => {});
}

function launchInBackground({ deviceStatus }) {
  deviceStatus.setState({ isForeground: false });
}

describe('the token', () => {
  it('is stored with its platform at every launch', async () => {
    const phone = await createPhone();
    phone.services.push.register = async () => OTHER_TOKEN;

    await phone.restartApp();

    expect(await phone.database.get('users', 'driver-1')).toMatchObject({
      push_token: 'other-token',
      push_platform: 'android',
    });
  });

  it.each(['register', 'requestPermission'])(
    'does not block sign-in when %s never settles',
    async (methodName) => {
      const phone = await createPhone(
        { userId: null },
        { [methodName]: createPendingPromise }
      );

      expect(await signInUser(phone, 'driver-1')).toEqual({ ok: true });
      expect(phone.getData().syncedDate).not.toBeNull();
    }
  );

  it('is requested again on a reconnect after a timeout', async () => {
    const register = jest
      .fn(async () => STAND_IN_PUSH_TOKEN)
      .mockImplementationOnce(createPendingPromise);
    const phone = await createPhone({}, { register });
    await phone.setConnected(false);
    await phone.clock.advanceTime(TOKEN_TIMEOUT_MS);

    await phone.setConnected(true);

    expect(await getStoredToken(phone)).toBe(STAND_IN_PUSH_TOKEN.token);
  });

  it('is not written again when the app returns to the foreground', async () => {
    const phone = await createPhone();
    const enqueueRecord = jest.spyOn(phone.session.outbox, 'enqueueRecord');

    await phone.setForeground(false);
    await phone.setForeground(true);

    expect(enqueueRecord).not.toHaveBeenCalled();
  });

  it("is not replaced by a background launch on the user's other phone", async () => {
    const phone = await createPhone();

    await createPhone(
      { server: phone.server, beforeLaunch: launchInBackground },
      { register: async () => OTHER_TOKEN }
    );

    expect(await getStoredToken(phone)).toBe(STAND_IN_PUSH_TOKEN.token);
  });

  it('is cleared at sign-out', async () => {
    const phone = await createPhone();

    await phone.sessionManager.signOut();

    expect(await getStoredToken(phone)).toBeNull();
  });

  it("is kept at sign-out when it belongs to the user's other phone", async () => {
    const phone = await createPhone();
    await phone.clock.advanceTime(PERSIST_DELAY_MS);
    await createPhone(
      { server: phone.server },
      { register: async () => OTHER_TOKEN }
    );

    await phone.sessionManager.signOut();

    expect(await getStoredToken(phone)).toBe('other-token');
  });

  it('is restored when the user signs in again after an offline sign-out', async () => {
    const phone = await createPhone();
    await phone.setConnected(false);
    await phone.sessionManager.signOut();
    await phone.setConnected(true);

    await signInUser(phone, 'driver-1');

    expect(await getStoredToken(phone)).toBe(STAND_IN_PUSH_TOKEN.token);
  });
});

it.each(['driver-2', 'owner-1'])(
  'stops the pushes of a user who signed out offline once %s signs in',
  async (nextUserId) => {
    const phone = await createPhone({ documents: { stops: [buildStop()] } });
    await phone.setConnected(false);
    await phone.sessionManager.signOut();
    await phone.setConnected(true);
    expect(await getStoredToken(phone)).toBe(STAND_IN_PUSH_TOKEN.token);

    await signInUser(phone, nextUserId);
    await assignStops(switchCaller(phone.server, 'office-1'), {
      stop_ids: ['stop-1'],
      driver_id: 'driver-1',
    });
    await flushTasks();

    expect(phone.server.sentPushes).toEqual([]);
    expect(await getStoredToken(phone, nextUserId)).toBe(
      STAND_IN_PUSH_TOKEN.token
    );
  }
);

it('requests neither permission nor a token in the demo', async () => {
  const onRequest = jest.fn();
  const phone = await createPhone(
    { userId: null },
    { register: onRequest, requestPermission: onRequest }
  );

  await phone.sessionManager.openDemo('driver');
  await phone.setForeground(false);
  await phone.setForeground(true);

  expect(onRequest).not.toHaveBeenCalled();
});

it('delays the permission prompt of a background launch until the foreground', async () => {
  const requestPermission = jest.fn(async () => true);
  const phone = await createPhone(
    { beforeLaunch: launchInBackground },
    { requestPermission }
  );
  expect(requestPermission).not.toHaveBeenCalled();

  await phone.setForeground(true);

  expect(requestPermission).toHaveBeenCalledTimes(1);
});
