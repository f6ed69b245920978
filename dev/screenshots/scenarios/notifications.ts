import type { Page } from '@playwright/test';

import { openScreen } from '@/dev/browser/openScreen';
import { setSignal } from '@/dev/browser/setSignal';
import { tapButtons } from '@/dev/browser/tapButtons';
import type { NotificationKind } from '@/domain/notifications/types';

import { buildLoadScenarios } from '../buildLoadScenarios';
import type { ScreenshotScenario } from '../types';

const KINDS: NotificationKind[] = [
  'open_stop',
  'moved',
  'canceled',
  'unassigned',
  'assigned',
];

function createListStep(text: string): (page: Page) => Promise<void> {
  return async (page) => {
    await openScreen(page, 'Notifications');
    await page.getByText(text).filter({ visible: true }).first().waitFor();
  };
}

/** Writes `count` copies of a sample notification on the server, and waits for the toast. */
async function sendNotifications(page: Page, count: number): Promise<void> {
  await page.getByText('Sandpiper').first().waitFor();
  await page.evaluate(
    (copyCount) =>
      window.cartside.scenario?.server.database.runTransaction(
        async (transaction) => {
          const sample = await transaction.get(
            'notifications',
            'sample-notification-3'
          );
          for (let index = 0; sample && index < copyCount; index++) {
            transaction.set('notifications', {
              ...sample,
              id: `copy-${index}`,
              read_at: null,
            });
          }
        }
      ),
    count
  );
  await page.getByRole('alert').waitFor();
}

export const scenarios: ScreenshotScenario[] = [
  { name: 'filled', prepareScreen: createListStep('Mark all read') },
  {
    name: 'every-kind',
    hasSmallVariant: true,
    replaceDocuments: (sample) => ({
      notifications: sample.notifications.map((notification, index) => ({
        ...notification,
        kind: KINDS[index] ?? notification.kind,
        town:
          index === 0 ? 'The Village of Bald Head Island' : notification.town,
        read_at: null,
      })),
    }),
    prepareScreen: createListStep('Stop canceled'),
  },
  {
    name: 'empty',
    user: 'idleDriver',
    prepareScreen: createListStep('Nothing new'),
  },
  {
    name: 'turned-off',
    user: 'owner',
    prepareScreen: createListStep('Notifications are off'),
  },
  ...buildLoadScenarios(createListStep('Notifications')),
  {
    name: 'offline',
    async prepareScreen(page) {
      await createListStep('Mark all read')(page);
      await setSignal(page, false);
      await tapButtons(page, 'Mark all read');
    },
  },
  {
    name: 'denied',
    permissions: { notifications: 'denied' },
    prepareScreen: createListStep('Open phone settings'),
  },
  {
    name: 'settings-denied',
    hasSmallVariant: true,
    permissions: { notifications: 'denied' },
    async prepareScreen(page) {
      await openScreen(page, 'Settings');
      await page.getByText('Open phone settings').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'toast',
    hasSmallVariant: true,
    prepareScreen: (page) => sendNotifications(page, 1),
  },
  {
    name: 'toast-several',
    prepareScreen: (page) => sendNotifications(page, 3),
  },
];
