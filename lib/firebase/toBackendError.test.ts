import { FirebaseError } from 'firebase/app';

import { toBackendError } from './toBackendError';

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
