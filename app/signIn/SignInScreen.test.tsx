import { screen } from '@testing-library/react-native';

import { TEST_PASSWORD } from '@/dev/logins';
import { AUTH_TIMEOUT_MS } from '@/lib/session/authenticateUser';
import { enterText } from '@/test/ui/enterText';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderApp } from '@/test/ui/renderApp';
import { runInAct } from '@/test/ui/runInAct';

const DRIVER_EMAIL = 'driver-1@example.com';

async function submitCredentials(
  email = DRIVER_EMAIL,
  password = TEST_PASSWORD
) {
  await enterText('Email', email);
  await enterText('Password', password);
  await pressByRole('button', 'Sign in');
}

describe('sign-in', () => {
  it.each([
    ['capitals and surrounding spaces', '  Driver-1@Example.com '],
    ['direction marks', `\u202a${DRIVER_EMAIL}\u202c`],
  ])('accepts an email with %s', async (_description, email) => {
    await renderApp({ userId: null });

    await submitCredentials(email);

    expect(await screen.findByRole('tab', { name: 'Route' })).toBeOnTheScreen();
  });

  it('shows an error under each invalid field', async () => {
    await renderApp({ userId: null });

    await submitCredentials('marcus', '');

    expect(screen.getByText(/Enter an email like/)).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  });

  it('reports wrong credentials and keeps the email', async () => {
    await renderApp({ userId: null });

    await submitCredentials(DRIVER_EMAIL, TEST_PASSWORD.toUpperCase());

    expect(screen.getByRole('alert')).toHaveTextContent(/don’t match/);
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(DRIVER_EMAIL);
  });

  it('reports an unreachable server when the request times out', async () => {
    const app = await renderApp({ userId: null });
    app.services.server.setFault('stalled');

    await submitCredentials();
    await app.advanceTime(AUTH_TIMEOUT_MS);

    expect(screen.getByRole('alert')).toHaveTextContent(
      /Can’t reach the server/
    );
  });

  it('explains an account that has no role', async () => {
    const app = await renderApp({ userId: null });
    jest
      .spyOn(app.services.server.auth, 'signIn')
      .mockResolvedValue({ ok: true, userId: 'account-without-profile' });

    await submitCredentials();

    expect(screen.getByRole('alert')).toHaveTextContent(/isn’t on a team yet/);
  });

  it('explains a deactivation that ended the session', async () => {
    const app = await renderApp();

    await runInAct(() =>
      app.database.runTransaction(async (transaction) =>
        transaction.update('users', 'driver-1', { active: false })
      )
    );

    expect(await screen.findByText(/was deactivated/)).toBeOnTheScreen();
  });
});

describe('without server configuration', () => {
  beforeEach(() => renderApp({ userId: null, services: { server: null } }));

  it('says that no company is connected', () => {
    expect(screen.getByText(/isn’t connected to a company/)).toBeOnTheScreen();
  });

  it('opens the demo', async () => {
    await pressByRole('button', 'Try the demo');

    expect(await screen.findByRole('tab', { name: 'Route' })).toBeOnTheScreen();
  });
});

describe('password reset', () => {
  async function requestResetLink() {
    await enterText('Email', DRIVER_EMAIL);
    await pressByRole('button', 'Forgot password?');
    await pressByRole('button', 'Send reset link');
  }

  it('sends a link to the email typed on the sign-in form', async () => {
    const app = await renderApp({ userId: null });
    const sendPasswordReset = jest.spyOn(
      app.services.server.auth,
      'sendPasswordReset'
    );

    await requestResetLink();

    expect(sendPasswordReset).toHaveBeenCalledWith(DRIVER_EMAIL);
    expect(screen.getByText('Check your email')).toBeOnTheScreen();
  });

  it('reports an unreachable server', async () => {
    const app = await renderApp({ userId: null });
    app.services.server.setFault('unreachable');

    await requestResetLink();

    expect(screen.getByRole('alert')).toHaveTextContent(
      /Can’t reach the server/
    );
  });
});
