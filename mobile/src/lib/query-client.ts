import { QueryClient } from '@tanstack/react-query';
import { RequestError } from '@blinkbench/mobile/src/services/api/request-error';

const STALE_TIME_MS = 60_000;
const MAX_RETRY_COUNT = 2;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      gcTime: Infinity,
      // An offline request fails at once, so that the screen can report it, instead of waiting for a connection.
      networkMode: 'always',
      retry: (failureCount, error) =>
        failureCount < MAX_RETRY_COUNT && error instanceof RequestError && error.reason === 'unavailable',
    },
  },
});
