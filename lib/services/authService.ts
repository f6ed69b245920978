import type { Backend } from './backend';
import type { Unsubscribe } from './types';

export type AuthFailureCode =
  'wrong_credentials' | 'too_many_attempts' | 'deactivated' | 'unreachable';

export interface AuthFailure {
  ok: false;
  code: AuthFailureCode;
}

export interface AuthService {
  signIn(
    email: string,
    password: string
  ): Promise<{ ok: true; userId: string } | AuthFailure>;
  /** Also succeeds for an unknown `email`, so it reveals no accounts. */
  sendPasswordReset(email: string): Promise<{ ok: true } | AuthFailure>;
  signOut(): Promise<void>;
  /** The first call can take a minute on a stalled network. */
  subscribeToUserId(listener: (userId: string | null) => void): Unsubscribe;
}

export interface ServerConnection {
  auth: AuthService;
  /** The backend sends nothing while a user other than `userId` is signed in. */
  createBackend(userId: string): Backend;
}
