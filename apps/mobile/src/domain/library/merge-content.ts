export interface PublishedContent<Item> {
  items: readonly Item[];
  withdrawnIds: readonly string[];
}

/** A correction takes the position of its bundled item, and additions follow the bundled items. */
export function mergeContent<Item extends { id: string }>(
  bundledItems: readonly Item[],
  { items, withdrawnIds }: PublishedContent<Item>,
): Item[] {
  const itemsById = new Map([...bundledItems, ...items].map((item) => [item.id, item]));
  for (const id of withdrawnIds) itemsById.delete(id);
  return [...itemsById.values()];
}
