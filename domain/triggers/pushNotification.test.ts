import { assignStops } from '@/domain/commands/assignStops';
import { releaseStop } from '@/domain/commands/releaseStop';
import { subscribeToTriggerEvents } from '@/lib/demo/subscribeToTriggerEvents';
import {
  NOW,
  buildAssignedStop,
  buildNotification,
  buildStop,
} from '@/test/builders';
import { buildBusyDay } from '@/test/builders/dispatch';
import { buildRegisteredUser, getStoredToken } from '@/test/builders/push';
import { flushTasks } from '@/test/fakes/createFakeClock';
import { createTestContext } from '@/test/harness/createTestContext';
import { createTestServer } from '@/test/harness/createTestServer';

import { pushNotification } from './pushNotification';

jest.mock('@/lib/utils/logError');

describe('after a command', () => {
  const ASSIGNMENT = { stop_ids: ['stop-1'], driver_id: 'driver-1' };
  const USERS = [
    buildRegisteredUser(),
    buildRegisteredUser({ id: 'driver-2' }),
    buildRegisteredUser({ id: 'owner-1', role: 'owner' }),
  ];

  function createContextWithTriggers(documents, callerId = 'owner-1') {
    const context = createTestContext({ users: USERS, ...documents }, callerId);
    subscribeToTriggerEvents(context);
    return context;
  }

  async function listSentPushes(context) {
    await flushTasks();
    return context.sentPushes;
  }

  it('sends one push for 15 assigned stops', async () => {
    const { stops, bookings, carts } = buildBusyDay(15);
    const context = createContextWithTriggers({ stops, bookings, carts });

    await assignStops(context, {
      ...ASSIGNMENT,
      stop_ids: stops.map(({ id }) => id),
    });

    expect(await listSentPushes(context)).toMatchObject([
      {
        token: 'token-driver-1',
        title: '15 new stops on your route',
        body: expect.stringMatching(/, and 14 more$/),
      },
    ]);
  });

  it('sends the cart, town and window, and no guest data', async () => {
    const context = createContextWithTriggers({ stops: [buildStop()] });

    await assignStops(context, ASSIGNMENT);

    expect(await listSentPushes(context)).toEqual([
      {
        token: 'token-driver-1',
        platform: 'ios',
        title: 'New stop on your route',
        body: 'Cart 42 drop-off in Oak Island\nSat, Jul 10, 10–11 AM',
        data: {
          notification_id: 'id-1',
          user_id: 'driver-1',
          stop_id: 'stop-1',
        },
      },
    ]);
  });

  it('sends no push to the driver who gave the stop back', async () => {
    const context = createContextWithTriggers(
      { stops: [buildAssignedStop()] },
      'driver-1'
    );

    await releaseStop(context, { stop_id: 'stop-1' });

    expect(await listSentPushes(context)).toMatchObject([
      { token: 'token-driver-2', title: 'New open stop' },
    ]);
  });

  it('sends an open stop to an owner who turned notifications on', async () => {
    const owner = buildRegisteredUser({
      id: 'owner-1',
      role: 'owner',
      notifications_enabled: true,
    });
    const context = createContextWithTriggers(
      { stops: [buildAssignedStop()], users: [buildRegisteredUser(), owner] },
      'driver-1'
    );

    await releaseStop(context, { stop_id: 'stop-1' });

    expect(await listSentPushes(context)).toMatchObject([
      { token: 'token-owner-1' },
    ]);
  });

  it('keeps the assignment and its notification when the sender rejects', async () => {
    const context = createContextWithTriggers({ stops: [buildStop()] });
    const sendPush = jest
      .spyOn(context.pushSender, 'sendPush')
      .mockRejectedValue(new Error('connection reset'));

    const result = await assignStops(context, ASSIGNMENT);
    await flushTasks();

    expect(sendPush).toHaveBeenCalledTimes(1);
    expect(result.ok).toBe(true);
    expect(context.database.listDocuments('notifications')).toHaveLength(1);
  });
});

describe('for a stored notification', () => {
  function createServer(userFields = {}, notificationFields = {}) {
    return createTestServer({
      users: [buildRegisteredUser(userFields)],
      notifications: [buildNotification(notificationFields)],
    });
  }

  function runTrigger(server) {
    return pushNotification(server, 'notification-1');
  }

  it('sends no second push when the trigger is redelivered', async () => {
    const server = createServer();

    await Promise.all([runTrigger(server), runTrigger(server)]);
    await runTrigger(server);

    expect(server.sentPushes).toHaveLength(1);
  });

  it.each([
    ['turned notifications off', { notifications_enabled: false }],
    ['is deactivated', { active: false }],
    ['has no token', { push_token: null }],
  ])('sends no push to a user who %s', async (_, userFields) => {
    const server = createServer(userFields);

    await runTrigger(server);

    expect(server.sentPushes).toEqual([]);
  });

  it('sends no push when the notification is already read', async () => {
    const server = createServer({}, { read_at: NOW });

    await runTrigger(server);

    expect(server.sentPushes).toEqual([]);
  });

  it('keeps punctuation and template syntax in a town as text', async () => {
    const town = "Sullivan's & {{number}} $t(notifications.title)";
    const server = createServer({}, { town });

    await runTrigger(server);

    expect(server.sentPushes[0].body).toContain(town);
  });

  it.each([
    ['unregistered', null],
    ['failed', 'token-driver-1'],
  ])(
    'after the outcome %s, push_token is %s',
    async (outcome, expectedToken) => {
      const server = createServer();
      server.pushSender.sendPush = async () => outcome;

      await runTrigger(server);

      expect(await getStoredToken(server)).toBe(expectedToken);
    }
  );

  it('keeps a token that replaced the unregistered one during the send', async () => {
    const server = createServer();
    server.pushSender.sendPush = async () => {
      await server.database.runTransaction(async (transaction) =>
        transaction.update('users', 'driver-1', { push_token: 'new-token' })
      );
      return 'unregistered';
    };

    await runTrigger(server);

    expect(await getStoredToken(server)).toBe('new-token');
  });
});
