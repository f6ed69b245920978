import {
  normalizeSearchText,
  splitSearchWords,
} from '@/domain/search/normalizeSearchText';
import { resolveTimeZone } from '@/domain/time/resolveTimeZone';
import { translator } from '@/translation';

// Hermes has no Intl.supportedValuesOf, so the zones cannot be enumerated.
const LISTED_TIME_ZONES = [
  ['America/New_York', 'eastern'],
  ['America/Chicago', 'central'],
  ['America/Denver', 'mountain'],
  ['America/Phoenix', 'arizona'],
  ['America/Los_Angeles', 'pacific'],
  ['America/Anchorage', 'alaska'],
  ['Pacific/Honolulu', 'hawaii'],
  ['America/Puerto_Rico', 'puertoRico'],
  ['America/Halifax', 'atlantic'],
  ['America/Cancun', 'cancun'],
  ['America/Belize', 'centralAmerica'],
] as const;

export interface TimeZoneOption {
  /** IANA time zone name. */
  timeZone: string;
  label: string;
  hint: string;
}

export function getTimeZoneOption(timeZone: string): TimeZoneOption {
  const [, key] = LISTED_TIME_ZONES.find(([name]) => name === timeZone) ?? [];
  return key
    ? {
        timeZone,
        label: translator.t(`company.timeZones.${key}.name`),
        hint: translator.t(`company.timeZones.${key}.hint`),
      }
    : { timeZone, label: timeZone.replace(/_/g, ' '), hint: '' };
}

/**
 * Returns the listed zones and `selectedTimeZone` that match `searchText`, or
 * the one zone of which `searchText` is the IANA name.
 */
export function listTimeZoneOptions(
  selectedTimeZone: string,
  searchText: string
): TimeZoneOption[] {
  const typedTimeZone = resolveTimeZone(searchText.trim().replace(/\s+/g, '_'));
  if (typedTimeZone) return [getTimeZoneOption(typedTimeZone)];

  const searchWords = splitSearchWords(searchText);
  const timeZones = new Set([
    ...LISTED_TIME_ZONES.map(([name]) => name),
    selectedTimeZone,
  ]);
  return [...timeZones].map(getTimeZoneOption).filter((option) => {
    const text = normalizeSearchText(Object.values(option).join(' '));
    return searchWords.every((word) => text.includes(word));
  });
}
