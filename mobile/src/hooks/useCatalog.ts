import { courseSchema, type ContentLocale, type Course } from '@blinkbench/contracts/catalog';
import type { z } from 'zod';
import type { CatalogName } from '@blinkbench/mobile/src/services/api/content-api';
import { downloadCatalog } from '@blinkbench/mobile/src/services/content.service';
import { BUNDLED_COURSES } from '@blinkbench/mobile/src/services/content/bundled-content';
import { mergeCatalog, type Catalog, type CatalogItem } from '@blinkbench/mobile/src/services/content/catalog-merge';
import { useSettingsStore } from '@blinkbench/mobile/src/stores/settings.store';
import { usePublishedItems } from './usePublishedItems';

/** Returns the bundled items in the user's language, updated with those that the server publishes as `name`. */
export function useCatalog<Item extends CatalogItem>(
  name: CatalogName,
  schema: z.ZodType<Item>,
  bundledItemsByLocale: Record<ContentLocale, Item[]>,
): Catalog<Item> {
  const locale = useSettingsStore((settings) => settings.language);
  const bundledItems = bundledItemsByLocale[locale];
  const { items } = usePublishedItems(name, locale, (client) => downloadCatalog(client, name, locale, bundledItems));
  return mergeCatalog(schema, bundledItems, items ?? []);
}

export function useCourses(): Catalog<Course> {
  return useCatalog('courses', courseSchema, BUNDLED_COURSES);
}
