/** The list with the item added or removed. Unless `isIncluded` says which, it is flipped. */
export function toggleItem<Item>(
  list: Item[],
  item: Item,
  isIncluded = !list.includes(item),
): Item[] {
  const others = list.filter((other) => other !== item);
  return isIncluded ? [...others, item] : others;
}
