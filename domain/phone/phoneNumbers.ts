import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

const DEFAULT_COUNTRY = 'US';
const DEFAULT_CALLING_CODE = '1';
/** `isValid` would also refuse an area code newer than the library's metadata. */
const NORTH_AMERICAN_NUMBER = /^[2-9]\d{9}$/;

/** Returns `text` in E.164, or null when it holds no complete phone number. */
export function toE164(text: string): string | null {
  // Contacts apps wrap a copied number in invisible direction marks.
  const plainText = text.replace(/\p{Cf}/gu, '').replace(/[\s·•]/g, ' ');
  const phoneNumber = parsePhoneNumberFromString(plainText, DEFAULT_COUNTRY);
  if (!phoneNumber) return null;

  const isComplete =
    phoneNumber.countryCallingCode === DEFAULT_CALLING_CODE
      ? NORTH_AMERICAN_NUMBER.test(phoneNumber.nationalNumber)
      : phoneNumber.isValid();
  return isComplete ? phoneNumber.number : null;
}

/** Returns "(910) 555-0142", or the international form for other countries. */
export function formatE164(e164: string): string {
  const phoneNumber = parsePhoneNumberFromString(e164);
  if (!phoneNumber) return e164;
  return phoneNumber.countryCallingCode === DEFAULT_CALLING_CODE
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}
