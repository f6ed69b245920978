/** Logs an error that has no caller left to receive it. */
export function logError(error: unknown): void {
  console.error(error);
}
