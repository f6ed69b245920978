/** Returns the code of a firebase-admin error, such as `auth/user-not-found`. */
export function getErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error
    ? error.code
    : undefined;
}
