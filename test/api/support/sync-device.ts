import { createApiClient } from '@blinkbench/mobile/src/services/api/api-client';
import { openTestDevice } from '@blinkbench/mobile/src/services/testing/test-device';
import { vi } from 'vitest';

export type SyncDevice = Awaited<ReturnType<typeof openSyncDevice>>;

/** The app's record layer and API client, signed in with `token`. */
export async function openSyncDevice(apiUrl: string, token: string, options?: Parameters<typeof openTestDevice>[0]) {
  const onUnauthorized = vi.fn();
  const apiClient = createApiClient(apiUrl, { token, onUnauthorized });
  // On Node, axios would send loopback requests through HTTP_PROXY.
  apiClient.defaults.proxy = false;
  return {
    ...(await openTestDevice(options)),
    apiClient,
    onUnauthorized,
    checksumDifferences: new Map(),
    onRecordRefused: vi.fn(),
    onCircuitDeleted: vi.fn(),
  };
}
