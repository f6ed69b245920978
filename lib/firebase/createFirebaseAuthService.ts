import { FirebaseError } from 'firebase/app';
import {
  type Auth,
  AuthErrorCodes,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';

import type {
  AuthFailure,
  AuthFailureCode,
  AuthService,
} from '@/lib/services/authService';
import { logError } from '@/lib/utils/logError';

const FAILURE_CODES: Record<string, AuthFailureCode> = {
  [AuthErrorCodes.INVALID_LOGIN_CREDENTIALS]: 'wrong_credentials',
  [AuthErrorCodes.INVALID_EMAIL]: 'wrong_credentials',
  'auth/missing-email': 'wrong_credentials',
  [AuthErrorCodes.MISSING_PASSWORD]: 'wrong_credentials',
  [AuthErrorCodes.USER_DELETED]: 'wrong_credentials',
  [AuthErrorCodes.INVALID_PASSWORD]: 'wrong_credentials',
  [AuthErrorCodes.TOO_MANY_ATTEMPTS_TRY_LATER]: 'too_many_attempts',
  [AuthErrorCodes.USER_DISABLED]: 'deactivated',
  [AuthErrorCodes.NETWORK_REQUEST_FAILED]: 'unreachable',
};

function toAuthFailure(error: unknown): AuthFailure {
  const code =
    error instanceof FirebaseError ? FAILURE_CODES[error.code] : undefined;
  // A wrong API key or a disabled sign-in method is for a developer to fix.
  if (!code) logError(error);
  return { ok: false, code: code ?? 'unreachable' };
}

export function createFirebaseAuthService(auth: Auth): AuthService {
  return {
    async signIn(email, password) {
      try {
        const { user } = await signInWithEmailAndPassword(
          auth,
          email,
          password
        );
        return { ok: true, userId: user.uid };
      } catch (error) {
        return toAuthFailure(error);
      }
    },
    async sendPasswordReset(email) {
      try {
        await sendPasswordResetEmail(auth, email);
        return { ok: true };
      } catch (error) {
        const failure = toAuthFailure(error);
        return failure.code === 'wrong_credentials' ? { ok: true } : failure;
      }
    },
    signOut: () => signOut(auth),
    subscribeToUserId: (listener) =>
      onAuthStateChanged(auth, (account) => listener(account?.uid ?? null)),
  };
}
