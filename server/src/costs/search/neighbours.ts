/** Each item with the one after it. */
export function neighbours<Item>(items: Item[]) {
  return items.slice(1).map((item, at) => [items[at] as Item, item] as const);
}
