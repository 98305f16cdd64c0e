import type { ContentLocale } from '@blinkbench/contracts/content';
import type { AxiosInstance } from 'axios';
import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import { useSessionStore } from '@blinkbench/mobile/src/stores/session.store';
import {
  publishedItemSchema,
  requestCatalog,
  requestLesson,
  type CatalogName,
  type PublishedItem,
} from './api/content-api';
import { loadBundledLessons } from './content/bundled-content';
import { selectChangedItems, type CatalogItem } from './content/catalog-merge';
import { deleteDocument, getDocument, saveDocument, type DocumentCollection } from './documents.service';

/** What the server publishes beyond the bundled copy. A document's id is `LOCALE.CATALOG` or `LOCALE.LESSON_ID`. */
export const CONTENT_CACHE: DocumentCollection<PublishedItem[]> = {
  name: 'content-cache',
  schema: z.array(publishedItemSchema),
};

export function getContentCacheId(name: string, locale: ContentLocale): string {
  return `${locale}.${name}`;
}

async function cacheItems(client: AxiosInstance, cacheId: string, items: PublishedItem[]): Promise<PublishedItem[]> {
  const isSameUser = useSessionStore.getState().apiClient === client;
  if (isSameUser && !isEqual(items, getDocument(CONTENT_CACHE, cacheId) ?? [])) {
    // With full storage the download is still shown. It is only not available offline.
    await Promise.allSettled([
      items.length > 0 ? saveDocument(CONTENT_CACHE, cacheId, items) : deleteDocument(CONTENT_CACHE, cacheId),
    ]);
  }
  return items;
}

/** Downloads a catalog, and returns and caches the items that differ from the bundled ones. */
export async function downloadCatalog(
  client: AxiosInstance,
  name: CatalogName,
  locale: ContentLocale,
  bundledItems: CatalogItem[],
): Promise<PublishedItem[]> {
  const changedItems = selectChangedItems(bundledItems, await requestCatalog(client, name, locale));
  return cacheItems(client, getContentCacheId(name, locale), changedItems);
}

/** Downloads a lesson, and returns and caches it unless it equals the bundled one. */
export async function downloadLesson(
  client: AxiosInstance,
  lessonId: string,
  locale: ContentLocale,
): Promise<PublishedItem[]> {
  const publishedLesson = await requestLesson(client, lessonId, locale);
  const bundledLesson = (await loadBundledLessons())[locale][lessonId];
  const changedItems = selectChangedItems(bundledLesson ? [bundledLesson] : [], [publishedLesson]);
  return cacheItems(client, getContentCacheId(lessonId, locale), changedItems);
}
