export function indexById<Item extends { id: string }>(
  items: Item[],
): Map<string, Item> {
  const itemsById = new Map<string, Item>();
  items.forEach(item => itemsById.set(item.id, item));
  return itemsById;
}

/** Groups keep the order of their first items. */
export function groupByKey<Item, Key>(
  items: Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

export function splitIntoChunks<Item>(
  items: Item[],
  chunkSize: number,
): Item[][] {
  const chunks: Item[][] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += chunkSize) {
    chunks.push(items.slice(startIndex, startIndex + chunkSize));
  }
  return chunks;
}
