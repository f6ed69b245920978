import { screen } from '@testing-library/react-native';

import {
  buildAssignedStop,
  buildShift,
  buildUser,
  buildVideo,
} from '@/test/builders';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderScreen } from '@/test/ui/renderScreen';

const OWNER = buildUser({
  id: 'owner-1',
  role: 'owner',
  full_name: 'June Avery',
});

function renderMember(options = {}, memberId = 'driver-1') {
  return renderScreen('MemberDetail', { userId: memberId }, options);
}

it('calls and texts the member', async () => {
  const phone = '+19105550142';
  const { services } = await renderMember({
    documents: { users: [OWNER, buildUser({ phone })] },
  });

  await pressByRole('button', 'Call');
  await pressByRole('button', 'Text');

  expect(services.links.openCall).toHaveBeenCalledWith(phone);
  expect(services.links.openText.mock.calls[0][0]).toBe(phone);
});

it('disables Call for a member without a phone number', async () => {
  await renderMember();

  expect(screen.getByRole('button', { name: 'Call' })).toBeDisabled();
});

it("opens a driver's timesheet", async () => {
  await renderMember();

  await pressByRole('button', 'Timesheet');

  expect(
    screen.getByRole('button', { name: 'Previous week' })
  ).toBeOnTheScreen();
});

it('resends the password email', async () => {
  const { services } = await renderMember();
  const sendPasswordReset = jest.spyOn(
    services.server.auth,
    'sendPasswordReset'
  );

  await pressByRole('button', 'Resend password email');

  expect(sendPasswordReset).toHaveBeenCalledWith('driver-1@example.com');
  expect(screen.getByText('Password email sent')).toBeOnTheScreen();
});

it('reports a password email that was not sent', async () => {
  const app = await renderMember();
  await app.setConnected(false);

  await pressByRole('button', 'Resend password email');

  expect(screen.getByText('Password email not sent')).toBeOnTheScreen();
});

it('lists pending videos, the open shift and stops of any date before deactivating', async () => {
  await renderMember({
    documents: {
      videos: [buildVideo()],
      shifts: [buildShift({ open: true })],
      stops: [
        buildAssignedStop(),
        buildAssignedStop({ id: 'stop-2', date: '2027-09-01' }),
      ],
    },
  });

  await pressByRole('button', 'Deactivate');

  expect(screen.getByText('1 video hasn’t uploaded.')).toBeOnTheScreen();
  expect(screen.getByText('Clocked in since 7:30 AM.')).toBeOnTheScreen();
  expect(screen.getByText('2 stops reopen.')).toBeOnTheScreen();
});

it('deactivates the member after confirmation', async () => {
  const { database } = await renderMember();

  await pressByRole('button', 'Deactivate');
  await pressByRole('button', 'Deactivate');

  expect(await database.get('users', 'driver-1')).toMatchObject({
    active: false,
  });
  expect(screen.getByRole('button', { name: 'Reactivate' })).toBeOnTheScreen();
});

it('shows a failed deactivation in the dialog', async () => {
  const app = await renderMember();
  await pressByRole('button', 'Deactivate');
  await app.setConnected(false);

  await pressByRole('button', 'Deactivate');

  expect(screen.getByText('Deactivate Marcus Reed?')).toBeOnTheScreen();
  expect(screen.getByText(/^No signal\. Try again/)).toBeOnTheScreen();
});

it('reactivates a deactivated member', async () => {
  const { database } = await renderMember({
    documents: { users: [OWNER, buildUser({ active: false })] },
  });

  await pressByRole('button', 'Reactivate');

  expect(await database.get('users', 'driver-1')).toMatchObject({
    active: true,
  });
});

it('offers no deactivation of the last owner', async () => {
  await renderMember({}, 'owner-1');

  expect(screen.queryByRole('button', { name: 'Deactivate' })).toBeNull();
  expect(
    screen.getByText('The only owner can’t be deactivated.')
  ).toBeOnTheScreen();
});

it('is read-only for the office', async () => {
  await renderMember({ userId: 'office-1' });

  expect(screen.getByText('driver-1@example.com')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /Edit|Deactivate|Resend/ })
  ).toBeNull();
});
