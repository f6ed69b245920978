import { screen } from '@testing-library/react-native';

import { buildAssignedStop, buildUser } from '@/test/builders';
import { enterText } from '@/test/ui/enterText';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderApp } from '@/test/ui/renderApp';
import { renderScreen } from '@/test/ui/renderScreen';
import { runInAct } from '@/test/ui/runInAct';

const OWNER = buildUser({
  id: 'owner-1',
  role: 'owner',
  full_name: 'June Avery',
});

async function renderForm(documents = {}, memberId = undefined) {
  const app = await renderScreen(
    'MemberForm',
    { userId: memberId },
    { documents }
  );
  return {
    ...app,
    sendPasswordReset: jest.spyOn(
      app.services.server.auth,
      'sendPasswordReset'
    ),
  };
}

async function submitNewMember(email = 'theo@example.com') {
  await enterText('Full name', 'Theo Banks');
  await enterText('Email', email);
  await pressByRole('button', 'Add and send email');
}

function listNewMembers(database) {
  return database
    .listDocuments('users')
    .filter((user) => user.full_name === 'Theo Banks');
}

describe('adding', () => {
  it('adds the member and sends their password email', async () => {
    const { database, sendPasswordReset } = await renderForm();

    await pressByRole('radio', /^Office/);
    await submitNewMember(' Theo@Example.com ');

    expect(listNewMembers(database)).toMatchObject([
      { email: 'theo@example.com', role: 'office' },
    ]);
    expect(sendPasswordReset).toHaveBeenCalledWith('theo@example.com');
    expect(screen.queryByLabelText('Full name')).toBeNull();
  });

  it('shows an error under each invalid field', async () => {
    await renderForm();

    await enterText('Phone (optional)', '555');
    await pressByRole('button', 'Add and send email');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(screen.getByText(/with its area code/)).toBeOnTheScreen();
    expect(screen.getByText(/Enter an email like/)).toBeOnTheScreen();
  });

  it('adds one member and sends one email when retried after a lost response', async () => {
    const { database, services, sendPasswordReset } = await renderForm();
    await runInAct(() => services.server.setFault('lost_response'));
    await submitNewMember();
    expect(screen.getByText(/Can’t reach the server/)).toBeOnTheScreen();

    await runInAct(() => services.server.setFault(null));
    await pressByRole('button', 'Add and send email');

    expect(listNewMembers(database)).toHaveLength(1);
    expect(sendPasswordReset).toHaveBeenCalledTimes(1);
  });

  it('opens the new member when the password email fails', async () => {
    const { sendPasswordReset } = await renderForm();
    sendPasswordReset.mockResolvedValue({ ok: false, code: 'unreachable' });

    await submitNewMember();

    expect(screen.getByText(/password email didn’t go out/)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Resend password email' })
    ).toBeOnTheScreen();
  });

  it("links to the member when the email is a deactivated member's", async () => {
    await renderForm({ users: [OWNER, buildUser({ active: false })] });
    await submitNewMember('driver-1@example.com');
    expect(
      screen.getByText(/Marcus Reed has this email and is deactivated/)
    ).toBeOnTheScreen();

    await pressByRole('button', 'View member');

    expect(
      screen.getByRole('button', { name: 'Reactivate' })
    ).toBeOnTheScreen();
  });

  it("refuses another company's email and sends nothing to it", async () => {
    const { sendPasswordReset } = await renderForm({
      users: [OWNER, buildUser({ company_id: 'company-2' })],
    });

    await submitNewMember('driver-1@example.com');

    expect(screen.getByText(/used at another company/)).toBeOnTheScreen();
    expect(sendPasswordReset).not.toHaveBeenCalled();
  });

  it('asks before discarding typed text', async () => {
    await renderForm();
    await enterText('Full name', 'Theo');

    await pressByRole('button', 'Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('shows the office no form', async () => {
    const app = await renderApp({ userId: 'office-1' });

    await app.openScreen('MemberForm');

    expect(screen.getByText('For owners only')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  it("keeps another owner's role change when saving a name", async () => {
    const { database } = await renderForm({}, 'driver-1');
    await enterText('Full name', 'Marc Reed');
    await runInAct(() =>
      database.runTransaction(async (transaction) =>
        transaction.update('users', 'driver-1', { role: 'office' })
      )
    );

    await pressByRole('button', 'Save');

    expect(await database.get('users', 'driver-1')).toMatchObject({
      full_name: 'Marc Reed',
      role: 'office',
    });
  });

  it("changes a driver's role after listing the effects", async () => {
    const { database } = await renderForm(
      { stops: [buildAssignedStop()] },
      'driver-1'
    );
    await pressByRole('radio', /^Office/);
    await pressByRole('button', 'Save');
    expect(screen.getByText('1 stop reopens.')).toBeOnTheScreen();

    await pressByRole('button', 'Change role');

    expect(await database.get('users', 'driver-1')).toMatchObject({
      role: 'office',
    });
  });

  it('shows the driver tabs to an owner who changes their own role to driver', async () => {
    await renderForm(
      { users: [OWNER, { ...OWNER, id: 'owner-2' }] },
      'owner-1'
    );

    await pressByRole('radio', /^Driver/);
    await pressByRole('button', 'Save');
    await pressByRole('button', 'Change role');

    expect(await screen.findByRole('tab', { name: 'Route' })).toBeOnTheScreen();
  });

  it('disables the other roles for the last owner', async () => {
    await renderForm({}, 'owner-1');

    expect(screen.getByRole('radio', { name: /^Office/ })).toBeDisabled();
    expect(
      screen.getByText(/Make someone else an owner first/)
    ).toBeOnTheScreen();
  });
});
