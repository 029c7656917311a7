/** Like `items.sort(compare)`, which on Hermes is no faster for a list that is already in order. */
export function sortInPlace<Item extends object>(
  items: Item[],
  compare: (first: Item, second: Item) => number,
): Item[] {
  for (let index = 1; index < items.length; index += 1) {
    const previousItem = items[index - 1];
    const item = items[index];
    if (previousItem && item && compare(previousItem, item) > 0) return items.sort(compare);
  }
  return items;
}
