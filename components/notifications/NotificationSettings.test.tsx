import { screen } from '@testing-library/react-native';

import { createTokenIssuingPush } from '@/test/builders/push';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderApp } from '@/test/ui/renderApp';

const SWITCH_NAME = 'Notify me';
const BANNER_TITLE = 'Notifications are blocked.';

/** The user refuses the prompt. A later check finds the permission granted. */
async function openSettings(userId) {
  const push = createTokenIssuingPush({
    requestPermission: jest.fn(async () => false),
  });
  const app = await renderApp({ userId, services: { push } });
  await app.openScreen('Settings');
  return app;
}

it('is off for an owner, with no prompt and no banner', async () => {
  const app = await openSettings('owner-1');

  expect(screen.getByRole('switch', { name: SWITCH_NAME })).not.toBeChecked();
  expect(app.services.push.requestPermission).not.toHaveBeenCalled();
  expect(screen.queryByText(BANNER_TITLE)).toBeNull();
});

it('saves the preference and prompts when an owner turns it on', async () => {
  const app = await openSettings('owner-1');

  await pressByRole('switch', SWITCH_NAME);

  expect(await app.database.get('users', 'owner-1')).toMatchObject({
    notifications_enabled: true,
  });
  expect(app.services.push.requestPermission).toHaveBeenCalledTimes(1);
});

it("opens the phone's settings from the banner after a refusal", async () => {
  const app = await openSettings('driver-1');

  await pressByRole('button', 'Open phone settings');

  expect(app.services.links.openPhoneSettings).toHaveBeenCalled();
});

it('removes the banner when the user returns with the permission granted', async () => {
  const app = await openSettings('driver-1');
  expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen();

  await app.setForeground(false);
  await app.setForeground(true);

  expect(screen.queryByText(BANNER_TITLE)).toBeNull();
});
