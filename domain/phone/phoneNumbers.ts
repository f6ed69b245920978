import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

const DEFAULT_COUNTRY = 'US';
const DEFAULT_CALLING_CODE = '1';

/** Returns `text` in E.164, or null when it holds no possible phone number. */
export function toE164(text: string): string | null {
  // Contacts apps wrap a copied number in invisible direction marks.
  const visibleText = text.replace(/\p{Cf}/gu, '');
  const phoneNumber = parsePhoneNumberFromString(visibleText, DEFAULT_COUNTRY);
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}

/** Returns "(910) 555-0142", or the international form for other countries. */
export function formatE164(e164: string): string {
  const phoneNumber = parsePhoneNumberFromString(e164);
  if (!phoneNumber) return e164;
  return phoneNumber.countryCallingCode === DEFAULT_CALLING_CODE
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}
