import { useSyncStore } from '../stores/sync.store';
import { SaveError } from './records/save-error';

const RETRY_INTERVAL_MS = 1000;

const retryTimersByKey = new Map<string, ReturnType<typeof setTimeout>>();

export function isStorageFullError(error: unknown): boolean {
  return error instanceof SaveError && error.reason === 'storageFull';
}

/**
 * Settles as `write` does. After a rejection for full storage it also repeats `write` in the background, until that
 * succeeds or a later write with the same `key` replaces it. `key` starts with the owner's id.
 */
export async function writeWithRetry<Result>(key: string, write: () => Promise<Result>): Promise<Result> {
  let shouldRetry = false;
  try {
    return await write();
  } catch (error) {
    shouldRetry = isStorageFullError(error);
    throw error;
  } finally {
    clearTimeout(retryTimersByKey.get(key));
    const wasRetrying = retryTimersByKey.delete(key);
    if (shouldRetry) {
      retryTimersByKey.set(
        key,
        setTimeout(() => void Promise.allSettled([writeWithRetry(key, write)]), RETRY_INTERVAL_MS),
      );
    }
    if (shouldRetry !== wasRetrying) useSyncStore.setState({ unwrittenKeys: [...retryTimersByKey.keys()] });
  }
}
