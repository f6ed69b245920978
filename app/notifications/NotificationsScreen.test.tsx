import { screen } from '@testing-library/react-native';

import { navigationRef } from '@/app/navigation/navigationRef';
import { NOW, buildAssignedStop, buildNotification } from '@/test/builders';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderApp } from '@/test/ui/renderApp';

const documents = {
  stops: [buildAssignedStop()],
  notifications: [
    // 11 PM on the previous day in the company's time zone.
    buildNotification({ sent_at: '2027-07-10T03:00:00.000Z' }),
    buildNotification({ id: 'notification-2', kind: 'moved' }),
  ],
};

async function openList(options) {
  const app = await renderApp(options);
  await pressByRole('button', /^Notifications/);
  return app;
}

function listReadTimes({ database }) {
  return database.listDocuments('notifications').map(({ read_at }) => read_at);
}

it("lists the newest first, under the day in the company's time zone", async () => {
  await openList({ documents });

  const texts = screen.getAllByText(
    /^(Today|Yesterday|Stop changed|New stop on your route)$/
  );

  expect(texts.map(({ props }) => props.children)).toEqual([
    'Today',
    'Stop changed',
    'Yesterday',
    'New stop on your route',
  ]);
});

it('opens the stop of a row and marks only that row read', async () => {
  const app = await openList({ documents });

  await pressByRole('button', /^Unread\. Stop changed/);

  expect(navigationRef.getCurrentRoute().params).toEqual({ stopId: 'stop-1' });
  expect(listReadTimes(app)).toEqual([null, NOW]);
});

it('keeps an offline "Mark all read" across a restart and sends it on reconnect', async () => {
  const app = await openList({ documents });
  await app.setConnected(false);

  await pressByRole('button', 'Mark all read');
  await app.restartApp();
  await pressByRole('button', 'Notifications');
  expect(
    screen.getByRole('button', { name: /^Stop changed/ })
  ).toBeOnTheScreen();

  await app.setConnected(true);
  expect(listReadTimes(app)).toEqual([NOW, NOW]);
});

it('lets an owner turn notifications on from the empty list', async () => {
  await openList({ userId: 'owner-1' });

  await pressByRole('button', 'Turn on notifications');

  expect(screen.getByText('Nothing new')).toBeOnTheScreen();
});
