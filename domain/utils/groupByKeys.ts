/** Lists each of `items` under each of its keys, in order. */
export function groupByKeys<Item>(
  items: readonly Item[],
  getKeys: (item: Item) => readonly string[]
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of getKeys(item)) {
      const group = groups.get(key) ?? [];
      group.push(item);
      groups.set(key, group);
    }
  }
  return groups;
}
