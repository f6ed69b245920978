/** Returns the canonical IANA name for `name`, or null when there is none. */
export function resolveTimeZone(name: string): string | null {
  // An abbreviation or an offset, such as EST, ignores daylight saving time.
  if (!name.includes('/') && name !== 'UTC') return null;
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone: name,
    }).resolvedOptions().timeZone;
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
    return null;
  }
}
