import { normalizeSearchText } from '@/domain/search/normalizeSearchText';
import { groupByKeys } from '@/domain/utils/groupByKeys';

export interface TownItems<Item> {
  town: string;
  items: Item[];
}

/** Prefers "Oak Island" to "oak island": capitals have lower code units. */
export function chooseTownSpelling(left: string, right: string): string {
  return right < left ? right : left;
}

/** Groups alphabetically by town, ignoring case, accents and punctuation. */
export function groupByTown<Item>(
  items: readonly Item[],
  getTown: (item: Item) => string
): TownItems<Item>[] {
  const groups = groupByKeys(items, (item) => [
    normalizeSearchText(getTown(item)),
  ]);
  return [...groups.values()]
    .map((townItems) => ({
      town: townItems.map(getTown).reduce(chooseTownSpelling),
      items: townItems,
    }))
    .sort((left, right) => left.town.localeCompare(right.town));
}
