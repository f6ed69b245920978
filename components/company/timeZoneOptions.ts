import {
  normalizeSearchText,
  splitSearchWords,
} from '@/domain/search/normalizeSearchText';
import { resolveTimeZone } from '@/domain/time/resolveTimeZone';
import { t } from '@/translation';

// Hermes has no Intl.supportedValuesOf, so the zones cannot be enumerated.
const LISTED_TIME_ZONES = [
  { name: 'America/New_York', key: 'eastern', abbreviations: 'EST EDT' },
  { name: 'America/Chicago', key: 'central', abbreviations: 'CST CDT' },
  { name: 'America/Denver', key: 'mountain', abbreviations: 'MST MDT' },
  { name: 'America/Phoenix', key: 'arizona', abbreviations: 'MST' },
  { name: 'America/Los_Angeles', key: 'pacific', abbreviations: 'PST PDT' },
  { name: 'America/Anchorage', key: 'alaska', abbreviations: 'AKST AKDT' },
  { name: 'Pacific/Honolulu', key: 'hawaii', abbreviations: 'HST' },
  { name: 'America/Puerto_Rico', key: 'puertoRico', abbreviations: 'AST' },
  { name: 'America/Halifax', key: 'atlantic', abbreviations: 'AST ADT' },
  { name: 'America/Cancun', key: 'cancun', abbreviations: 'EST' },
  { name: 'America/Belize', key: 'centralAmerica', abbreviations: 'CST' },
] as const;

export interface TimeZoneOption {
  /** IANA time zone name. */
  timeZone: string;
  label: string;
  hint: string;
}

function findListedTimeZone(
  timeZone: string
): (typeof LISTED_TIME_ZONES)[number] | undefined {
  return LISTED_TIME_ZONES.find(({ name }) => name === timeZone);
}

export function getTimeZoneOption(timeZone: string): TimeZoneOption {
  const key = findListedTimeZone(timeZone)?.key;
  return key
    ? {
        timeZone,
        label: t(`company.timeZones.${key}.name`),
        hint: t(`company.timeZones.${key}.hint`),
      }
    : { timeZone, label: timeZone.replace(/_/g, ' '), hint: '' };
}

/** Includes the words of "Eastern Time" and "EST", which the list does not show. */
function getSearchableText({ timeZone, label, hint }: TimeZoneOption): string {
  const abbreviations = findListedTimeZone(timeZone)?.abbreviations;
  const suffixes = t('company.timeZoneSuffixes');
  return normalizeSearchText(
    [timeZone, label, hint, abbreviations, suffixes].join(' ')
  );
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
    ...LISTED_TIME_ZONES.map(({ name }) => name),
    selectedTimeZone,
  ]);
  return [...timeZones].map(getTimeZoneOption).filter((option) => {
    const text = getSearchableText(option);
    return searchWords.every((word) => text.includes(word));
  });
}
