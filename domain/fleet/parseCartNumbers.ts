import { normalizeCartNumber } from '@/domain/search/createCartMatcher';

export const MAX_CART_NUMBER_LENGTH = 10;
export const MAX_CARTS_PER_REQUEST = 200;

export type CartNumbersResult =
  | { ok: true; numbers: string[] }
  | {
      ok: false;
      code:
        | 'number_required'
        | 'number_invalid'
        | 'range_invalid'
        | 'too_many_carts';
    };

const RANGE_PATTERN = /^(\D*)(\d+)-(\D*)(\d+)$/;
const NUMBER_PATTERN = /^[a-z\d]+([ -][a-z\d]+)?$/i;

/** Removes "#" and "cart", which are not part of a number. */
export function stripCartLabels(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/#|\bcarts?(?![a-z])/gi, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[ \t]+/g, ' ')
    .trim();
}

export function isValidCartNumber(number: string): boolean {
  return number.length <= MAX_CART_NUMBER_LENGTH && NUMBER_PATTERN.test(number);
}

function splitEntries(text: string): string[] {
  return (
    stripCartLabels(text)
      .replace(/(\d) ?to ?(?=\d)/gi, '$1-')
      .replace(/ (to|through|thru) | ?(\.{2,}|-+) ?/gi, '-')
      // A space after a digit ends an entry, so "7 12" is two and "GC 12" is one.
      .replace(/(\d[a-z]*) /gi, '$1,')
      .split(/[,;&\n]|\band\b|\.$/i)
      .map((entry) => entry.trim())
      .filter(Boolean)
  );
}

function expandEntry(entry: string): CartNumbersResult {
  const range = RANGE_PATTERN.exec(entry);
  if (!range) return { ok: true, numbers: [entry] };

  const [, prefix = '', firstDigits = '', lastPrefix = '', lastDigits = ''] =
    range;
  const cartCount = Number(lastDigits) - Number(firstDigits) + 1;
  const hasSamePrefix =
    lastPrefix === '' || lastPrefix.toLowerCase() === prefix.toLowerCase();
  if (!(hasSamePrefix && cartCount >= 1)) {
    return { ok: false, code: 'range_invalid' };
  }
  if (cartCount > MAX_CARTS_PER_REQUEST) {
    return { ok: false, code: 'too_many_carts' };
  }

  return {
    ok: true,
    numbers: Array.from(
      { length: cartCount },
      (_, index) =>
        prefix +
        String(Number(firstDigits) + index).padStart(firstDigits.length, '0')
    ),
  };
}

/** Expands text such as "7, #12 and 101–140" to distinct cart numbers. */
export function parseCartNumbers(text: string): CartNumbersResult {
  const numbersByKey = new Map<string, string>();
  for (const entry of splitEntries(text)) {
    const result = expandEntry(entry);
    if (!result.ok) return result;
    if (!result.numbers.every(isValidCartNumber)) {
      return { ok: false, code: 'number_invalid' };
    }
    for (const number of result.numbers) {
      numbersByKey.set(normalizeCartNumber(number), number);
    }
    if (numbersByKey.size > MAX_CARTS_PER_REQUEST) {
      return { ok: false, code: 'too_many_carts' };
    }
  }
  return numbersByKey.size > 0
    ? { ok: true, numbers: [...numbersByKey.values()] }
    : { ok: false, code: 'number_required' };
}

/** Like `parseCartNumbers` for one number, in which a hyphen is not a range. */
export function parseSingleCartNumber(text: string): CartNumbersResult {
  const number = stripCartLabels(text);
  if (number === '') return { ok: false, code: 'number_required' };
  return isValidCartNumber(number)
    ? { ok: true, numbers: [number] }
    : { ok: false, code: 'number_invalid' };
}
