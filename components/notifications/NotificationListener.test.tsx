import { fireEvent, screen } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';

import { navigationRef } from '@/app/navigation/navigationRef';
import { SAMPLE_USER_IDS } from '@/lib/demo/sample/sampleIds';
import {
  NOW,
  buildAssignedStop,
  buildNotification,
  buildUser,
} from '@/test/builders';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderApp } from '@/test/ui/renderApp';
import { runInAct } from '@/test/ui/runInAct';

const NOTIFICATION = buildNotification();
const TITLE = 'New stop on your route';
const STOP_ROUTE = { name: 'StopDetail', params: { stopId: 'stop-1' } };
const showSpy = jest.spyOn(Toast, 'show');

beforeEach(() => showSpy.mockClear());

function renderWithStop(documents = {}, options = {}) {
  return renderApp({
    ...options,
    documents: { stops: [buildAssignedStop()], ...documents },
  });
}

function storeNotifications(app, notifications = [NOTIFICATION]) {
  return runInAct(() =>
    app.database.runTransaction(async (transaction) =>
      notifications.forEach((notification) =>
        transaction.set('notifications', notification)
      )
    )
  );
}

function emitPush(app) {
  return runInAct(() => app.services.push.emitPush(NOTIFICATION));
}

function emitTap(app) {
  return runInAct(() => app.services.push.emitTap(NOTIFICATION));
}

function listToastTitles() {
  return showSpy.mock.calls.map(([{ text1 }]) => text1);
}

describe('the toast', () => {
  it('appears without a push, and opens the stop', async () => {
    await storeNotifications(await renderWithStop());

    await runInAct(() => fireEvent.press(screen.getByText(TITLE)));

    expect(navigationRef.getCurrentRoute()).toMatchObject(STOP_ROUTE);
  });

  it.each([
    ['before', [emitPush, storeNotifications]],
    ['after', [storeNotifications, emitPush]],
  ])('appears once when the push arrives %s its document', async (_, steps) => {
    const app = await renderWithStop();

    for (const runStep of steps) {
      await runStep(app);
      expect(listToastTitles()).toEqual([TITLE]);
    }
  });

  it('does not appear again after a restart', async () => {
    const app = await renderWithStop();
    await storeNotifications(app);

    await app.restartApp();

    expect(listToastTitles()).toEqual([TITLE]);
  });

  it('opens the list for notifications that arrive together', async () => {
    const app = await renderWithStop();
    await storeNotifications(app, [
      NOTIFICATION,
      buildNotification({ id: 'notification-2' }),
    ]);

    await runInAct(() =>
      fireEvent.press(screen.getByText('2 new notifications'))
    );

    expect(navigationRef.getCurrentRoute().name).toBe('Notifications');
  });

  it('does not appear for the first sync on a phone', async () => {
    await renderWithStop({ notifications: [NOTIFICATION] });

    expect(listToastTitles()).toEqual([]);
  });

  it('does not appear for a notification that synced in the background', async () => {
    const app = await renderWithStop();

    await app.setForeground(false);
    await storeNotifications(app);
    await app.setForeground(true);

    expect(listToastTitles()).toEqual([]);
  });

  it('does not appear for a user who turned notifications off', async () => {
    const users = [buildUser({ notifications_enabled: false })];

    await storeNotifications(await renderWithStop({ users }));

    expect(listToastTitles()).toEqual([]);
  });

  it("appears in the demo for a stop assigned in the owner's view", async () => {
    const { phone } = await renderApp({ userId: null });
    await pressByRole('button', 'Try the demo');
    await pressByRole('button', 'View as owner');
    await runInAct(() =>
      phone.session.services.backend.executeCommand('assignStops', {
        stop_ids: ['sample-19-pelican-way-dropoff-1'],
        driver_id: SAMPLE_USER_IDS.driver,
      })
    );

    await pressByRole('button', 'View as driver');
    await runInAct();

    expect(listToastTitles()).toEqual([TITLE]);
  });
});

describe('a tap on a push', () => {
  const documents = { notifications: [NOTIFICATION] };

  it('opens the stop and marks the notification read', async () => {
    const app = await renderWithStop(documents);

    await emitTap(app);

    expect(navigationRef.getCurrentRoute()).toMatchObject(STOP_ROUTE);
    expect(app.database.listDocuments('notifications')).toMatchObject([
      { read_at: NOW },
    ]);
  });

  it('opens the stop from a cold start', async () => {
    await renderWithStop(documents, {
      beforeLaunch: ({ push }) => push.emitTap(NOTIFICATION),
    });

    expect(navigationRef.getCurrentRoute()).toMatchObject(STOP_ROUTE);
  });

  it('is ignored when it is redelivered after a restart', async () => {
    const app = await renderWithStop(documents);
    await emitTap(app);
    await app.restartApp();

    await emitTap(app);

    expect(navigationRef.getCurrentRoute().name).toBe('Route');
  });
});

it("ignores another user's push and its tap", async () => {
  const app = await renderWithStop({}, { userId: 'driver-2' });

  await emitPush(app);
  await emitTap(app);

  expect(listToastTitles()).toEqual([]);
  expect(navigationRef.getCurrentRoute().name).toBe('Route');
});
