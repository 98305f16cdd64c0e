import type { ContentLocale } from '@blinkbench/contracts/content';
import type { AxiosInstance } from 'axios';
import { z } from 'zod';

/** Checks only the id and keeps the rest, so that content for a newer app is cached whole and opens after an update. */
export const publishedItemSchema = z.looseObject({ id: z.string() });
export type PublishedItem = z.infer<typeof publishedItemSchema>;

export type CatalogName = 'courses' | 'challenges';

export async function requestCatalog(
  client: AxiosInstance,
  name: CatalogName,
  locale: ContentLocale,
): Promise<PublishedItem[]> {
  return z.array(publishedItemSchema).parse((await client.get(`/${name}`, { params: { locale } })).data);
}

export async function requestLesson(
  client: AxiosInstance,
  lessonId: string,
  locale: ContentLocale,
): Promise<PublishedItem> {
  return publishedItemSchema.parse(
    (await client.get(`/lessons/${encodeURIComponent(lessonId)}`, { params: { locale } })).data,
  );
}
