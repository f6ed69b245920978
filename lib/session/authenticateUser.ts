import type { Clock } from '@/domain/services/clock';
import type {
  AuthFailureCode,
  ServerConnection,
} from '@/lib/services/authService';
import { getBackendErrorKind } from '@/lib/services/backend';
import { runWithTimeout } from '@/lib/utils/runWithTimeout';

import type { Profile } from './profile';

export const AUTH_TIMEOUT_MS = 9000;

export interface SignInFailure {
  ok: false;
  code: AuthFailureCode | 'no_role' | 'not_configured' | 'storage_error';
}

type AuthenticationResult = { ok: true; profile: Profile } | SignInFailure;

interface AuthOptions {
  server: ServerConnection | null;
  clock: Clock;
}

async function runAuthRequest<T>(
  { server, clock }: AuthOptions,
  sendRequest: (server: ServerConnection) => Promise<T>
): Promise<T | SignInFailure> {
  if (!server) return { ok: false, code: 'not_configured' };
  try {
    return await runWithTimeout(clock, AUTH_TIMEOUT_MS, sendRequest(server));
  } catch (error) {
    // The rules deny the company document to an account without claims.
    const isDenied = getBackendErrorKind(error) === 'permission_denied';
    return { ok: false, code: isDenied ? 'no_role' : 'unreachable' };
  }
}

/** Signs in and fetches the account's user and company documents. */
export function authenticateUser(
  options: AuthOptions,
  email: string,
  password: string
): Promise<AuthenticationResult> {
  return runAuthRequest<AuthenticationResult>(options, async (server) => {
    const result = await server.auth.signIn(email, password);
    if (!result.ok) return result;

    const backend = server.createBackend(result.userId);
    const user = await backend.fetchDocument('users', result.userId);
    if (user && !user.active) return { ok: false, code: 'deactivated' };

    const company =
      user && (await backend.fetchDocument('companies', user.company_id));
    return company
      ? { ok: true, profile: { user, company } }
      : { ok: false, code: 'no_role' };
  });
}

export function sendResetEmail(
  options: AuthOptions,
  email: string
): Promise<{ ok: true } | SignInFailure> {
  return runAuthRequest(options, (server) =>
    server.auth.sendPasswordReset(email)
  );
}
