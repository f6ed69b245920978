const SORT_KEY_DIGIT_COUNT = 12;

// Intl.Collator crosses into native code for each comparison on Hermes.
function getSortKey(cartNumber: string): string {
  return cartNumber
    .toLowerCase()
    .replace(/\d+/g, (digits) => digits.padStart(SORT_KEY_DIGIT_COUNT, '0'));
}

/** Orders cart numbers naturally: 2 before 10, and A2 before A10. */
export function compareCartNumbers(left: string, right: string): number {
  const leftKey = getSortKey(left);
  const rightKey = getSortKey(right);
  if (leftKey === rightKey) return 0;
  return leftKey < rightKey ? -1 : 1;
}
