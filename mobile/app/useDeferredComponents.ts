import { queryClient } from '@blinkbench/mobile/src/lib/query-client';
import { queryOptions, useQuery } from '@tanstack/react-query';

import type * as deferredComponents from './deferred-components';

export type DeferredComponents = typeof deferredComponents;

interface DeferredComponentsState {
  components?: DeferredComponents;
  /** Present after a failed download. */
  retry?: () => void;
}

const DEFERRED_COMPONENTS_QUERY = queryOptions({
  queryKey: ['deferred-components'],
  queryFn: () => import('./deferred-components'),
  staleTime: Infinity,
  structuralSharing: false,
  refetchOnReconnect: true,
});

/** Loads the components when the first caller mounts. A browser downloads them, and a phone's bundle includes them. */
export function useDeferredComponents(): DeferredComponentsState {
  const { data, isError, refetch } = useQuery(DEFERRED_COMPONENTS_QUERY, queryClient);
  return { components: data, retry: isError ? () => void refetch() : undefined };
}
