import { queryClient } from '@blinkbench/mobile/src/lib/query-client';
import { queryOptions, useQuery } from '@tanstack/react-query';

import type { DeferredComponentsState } from './useDeferredComponents';

const DEFERRED_COMPONENTS_QUERY = queryOptions({
  queryKey: ['deferred-components'],
  queryFn: () => import('./deferred-components'),
  staleTime: Infinity,
  structuralSharing: false,
  refetchOnReconnect: true,
});

/** Starts the download when the first caller mounts. */
export function useDeferredComponents(): DeferredComponentsState {
  const { data, isError, refetch } = useQuery(DEFERRED_COMPONENTS_QUERY, queryClient);
  return { components: data, retry: isError ? () => void refetch() : undefined };
}
