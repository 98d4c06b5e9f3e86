/** Keeps the first item for each key, in order. */
export function removeDuplicates<Item>(
  items: Item[],
  getKey: (item: Item) => unknown,
): Item[] {
  const seenKeys = new Set<unknown>();
  return items.filter(item => {
    const key = getKey(item);
    const isFirst = !seenKeys.has(key);
    seenKeys.add(key);
    return isFirst;
  });
}
