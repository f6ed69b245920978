import { FirebaseError } from 'firebase/app';

import { BackendError, type BackendErrorKind } from '@/lib/services/backend';

/** Any other code is retryable. */
const ERROR_KINDS: Record<string, BackendErrorKind> = {
  'permission-denied': 'permission_denied',
  // The server found the token expired. Callers renew it after this kind.
  unauthenticated: 'permission_denied',
  'already-exists': 'rejected',
  'failed-precondition': 'rejected',
  'invalid-argument': 'rejected',
  'not-found': 'rejected',
  'out-of-range': 'rejected',
  unimplemented: 'rejected',
};

export function toBackendError(error: unknown): BackendError {
  if (!(error instanceof FirebaseError)) {
    return new BackendError('network', String(error));
  }
  const kind = ERROR_KINDS[error.code.replace('functions/', '')];
  return new BackendError(kind ?? 'network', `${error.code}: ${error.message}`);
}
