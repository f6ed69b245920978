/** ICU resolves these zones to their former names, which Hermes on iOS rejects. */
const CURRENT_NAMES: Record<string, string> = {
  'America/Buenos_Aires': 'America/Argentina/Buenos_Aires',
  'America/Catamarca': 'America/Argentina/Catamarca',
  'America/Coral_Harbour': 'America/Atikokan',
  'America/Cordoba': 'America/Argentina/Cordoba',
  'America/Indianapolis': 'America/Indiana/Indianapolis',
  'America/Jujuy': 'America/Argentina/Jujuy',
  'America/Louisville': 'America/Kentucky/Louisville',
  'America/Mendoza': 'America/Argentina/Mendoza',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
};

/** Returns the canonical IANA name for `name`, or null when there is none. */
export function resolveTimeZone(name: string): string | null {
  // An abbreviation or an offset, such as EST or Etc/GMT+5, ignores daylight saving time.
  const isRegionName = name.includes('/') && !/^Etc\//i.test(name);
  if (!isRegionName && name !== 'UTC') return null;
  try {
    const { timeZone } = new Intl.DateTimeFormat('en-US', {
      timeZone: name,
    }).resolvedOptions();
    return CURRENT_NAMES[timeZone] ?? timeZone;
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
    return null;
  }
}
