import { FirebaseError } from 'firebase/app';

import { logError } from '@/lib/utils/logError';

import { toBackendError } from './toBackendError';

jest.mock('@/lib/utils/logError');

it.each([
  ['permission-denied', 'permission_denied'],
  ['functions/unauthenticated', 'permission_denied'],
  ['invalid-argument', 'rejected'],
  ['functions/not-found', 'rejected'],
  ['unavailable', 'network'],
  ['resource-exhausted', 'network'],
  ['functions/internal', 'network'],
  ['auth/network-request-failed', 'network'],
])('maps the code %s to kind %s', (code, expectedKind) => {
  expect(toBackendError(new FirebaseError(code, 'request failed')).kind).toBe(
    expectedKind
  );
});

it('treats an error without a Firebase code as retryable', () => {
  expect(toBackendError(new TypeError('fetch failed')).kind).toBe('network');
});

it('logs the error of a query that lacks an index', () => {
  const error = new FirebaseError('failed-precondition', 'requires an index');

  toBackendError(error);

  expect(logError).toHaveBeenLastCalledWith(error);
});
