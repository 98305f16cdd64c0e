import isEqual from 'fast-deep-equal';
import type { z } from 'zod';

export interface CatalogItem {
  id: string;
  order: number;
}

export interface Catalog<Item> {
  /** Sorted by `order`. */
  items: Item[];
  /** Published items that this version of the app cannot read. */
  unsupportedCount: number;
}

/** Returns the published items that differ from their bundled copy. Only those need to be cached. */
export function selectChangedItems<Item extends { id: string }>(
  bundledItems: CatalogItem[],
  publishedItems: Item[],
): Item[] {
  const bundledItemsById = new Map(bundledItems.map((item) => [item.id, item]));
  return publishedItems.filter((item) => !isEqual(item, bundledItemsById.get(item.id)));
}

/** A published item replaces the bundled item with its id, or is added. */
export function mergeCatalog<Item extends CatalogItem>(
  schema: z.ZodType<Item>,
  bundledItems: Item[],
  publishedItems: unknown[],
): Catalog<Item> {
  const supportedItems = publishedItems.flatMap((item) => schema.safeParse(item).data ?? []);
  const itemsById = new Map([...bundledItems, ...supportedItems].map((item) => [item.id, item]));
  return {
    items: [...itemsById.values()].sort((left, right) => left.order - right.order),
    unsupportedCount: publishedItems.length - supportedItems.length,
  };
}
