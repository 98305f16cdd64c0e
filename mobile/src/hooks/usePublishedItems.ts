import type { ContentLocale } from '@blinkbench/contracts/content';
import { skipToken, useQuery } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { queryClient } from '@blinkbench/mobile/src/lib/query-client';
import type { PublishedItem } from '@blinkbench/mobile/src/services/api/content-api';
import { CONTENT_CACHE, getContentCacheId } from '@blinkbench/mobile/src/services/content.service';
import { useSessionStore } from '@blinkbench/mobile/src/stores/session.store';
import { useDocument } from './useDocuments';

const QUERY_KEY_PREFIX = 'published-content';

interface PublishedItems {
  /** The latest download, or else the cached one. */
  items: PublishedItem[] | undefined;
  isDownloading: boolean;
}

/** Downloads the catalog or lesson `name` while a user is signed in. For a guest it makes no request. */
export function usePublishedItems<Name extends string>(
  name: Name,
  locale: ContentLocale,
  downloadItems: (client: AxiosInstance, name: Name, locale: ContentLocale) => Promise<PublishedItem[]>,
): PublishedItems {
  const apiClient = useSessionStore((session) => session.apiClient);
  const userId = useSessionStore((session) => session.user?.id);
  const cachedItems = useDocument(CONTENT_CACHE, getContentCacheId(name, locale));
  const { data, isFetching } = useQuery(
    {
      queryKey: [QUERY_KEY_PREFIX, userId, locale, name],
      queryFn: apiClient ? () => downloadItems(apiClient, name, locale) : skipToken,
    },
    queryClient,
  );
  return { items: data ?? cachedItems, isDownloading: isFetching };
}

/** Downloads again what is on screen, and marks the rest as stale. */
export function refreshPublishedContent(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [QUERY_KEY_PREFIX] });
}
