import { FirebaseError } from 'firebase/app';

import { BackendError, type BackendErrorKind } from '@/lib/services/backend';
import { logError } from '@/lib/utils/logError';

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
  // A missing index or an undeployed function is for a developer to fix.
  if (kind === 'rejected') logError(error);
  return new BackendError(kind ?? 'network', `${error.code}: ${error.message}`);
}
