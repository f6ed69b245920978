import { compareText } from '@/domain/utils/compareText';

const SORT_KEY_DIGIT_COUNT = 12;

// A sort compares each number many times, and the fleet bounds the size.
const sortKeysByNumber = new Map<string, string>();

// Intl.Collator crosses into native code for each comparison on Hermes.
function getSortKey(cartNumber: string): string {
  const sortKey =
    sortKeysByNumber.get(cartNumber) ??
    cartNumber
      .toLowerCase()
      .replace(/\d+/g, (digits) => digits.padStart(SORT_KEY_DIGIT_COUNT, '0'));
  sortKeysByNumber.set(cartNumber, sortKey);
  return sortKey;
}

/** Orders cart numbers naturally: 2 before 10, and A2 before A10. */
export function compareCartNumbers(left: string, right: string): number {
  return compareText(getSortKey(left), getSortKey(right));
}
