import { screen } from '@testing-library/react-native';

import { buildNotification } from '@/test/builders';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderApp } from '@/test/ui/renderApp';
import { runInAct } from '@/test/ui/runInAct';

describe('tabs', () => {
  it.each([
    ['driver-1', 'Route'],
    ['owner-1', 'Bookings'],
    ['office-1', 'Dispatch'],
  ])('opens %s on %s', async (userId, name) => {
    await renderApp({ userId });

    expect(screen.getByRole('tab', { name, selected: true })).toBeOnTheScreen();
  });

  it.each([
    ['driver-1', 'Bookings'],
    ['owner-1', 'Clock'],
  ])('gives %s no %s tab', async (userId, name) => {
    await renderApp({ userId });

    expect(screen.queryByRole('tab', { name })).toBeNull();
  });

  it('resets to the tabs of the new role after a role change', async () => {
    const app = await renderApp();
    await app.openScreen('Settings');

    await runInAct(() =>
      app.database.runTransaction(async (transaction) =>
        transaction.update('users', 'driver-1', { role: 'office' })
      )
    );

    expect(
      await screen.findByRole('tab', { name: 'Dispatch', selected: true })
    ).toBeOnTheScreen();
  });
});

describe('header', () => {
  it('counts only unread notifications', async () => {
    await renderApp({
      documents: {
        notifications: [
          buildNotification(),
          buildNotification({
            id: 'notification-2',
            read_at: '2027-07-10T13:00:00.000Z',
          }),
        ],
      },
    });

    expect(
      screen.getByRole('button', { name: 'Notifications, 1 unread' })
    ).toBeOnTheScreen();
  });
});

describe('demo banner', () => {
  beforeEach(async () => {
    await renderApp({ userId: null });
    await pressByRole('button', 'Try the demo');
  });

  it('switches to the owner tabs', async () => {
    await pressByRole('button', 'View as owner');

    expect(
      screen.getByRole('tab', { name: 'Bookings', selected: true })
    ).toBeOnTheScreen();
  });

  it('exits to the sign-in screen', async () => {
    await pressByRole('button', 'Exit demo');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('launch', () => {
  afterEach(() => jest.restoreAllMocks());

  it('opens the session on Retry after a storage read failed', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const app = await renderApp({
      beforeLaunch: ({ keyValueStorage }) => {
        keyValueStorage.faults.failsReads = true;
      },
    });
    app.services.keyValueStorage.faults.failsReads = false;

    await pressByRole('button', 'Retry');

    expect(screen.getByRole('tab', { name: 'Route' })).toBeOnTheScreen();
  });
});
