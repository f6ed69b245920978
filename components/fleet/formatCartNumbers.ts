import type { CartNumberTaken } from '@/domain/fleet/findTakenNumbers';
import { t } from '@/translation';

const MAX_LISTED_NUMBER_COUNT = 8;

/** Returns "7, 12", or "101, 102, 103 … 140" for a long list. */
export function formatCartNumbers(numbers: readonly string[]): string {
  if (numbers.length <= MAX_LISTED_NUMBER_COUNT) return numbers.join(', ');
  return t('fleet.form.moreNumbers', {
    numbers: numbers.slice(0, 3).join(', '),
    last: numbers.at(-1) ?? '',
  });
}

export function formatTakenNumbers({
  numbers,
  includes_retired: includesRetired,
}: CartNumberTaken): string {
  const text = t('fleet.form.taken', {
    count: numbers.length,
    numbers: formatCartNumbers(numbers),
  });
  return includesRetired ? `${text} ${t('fleet.form.takenByRetired')}` : text;
}
