import { useAdapters } from '@blinkbench/mobile/src/adapters/adapters';
import { useSyncStatus } from '@blinkbench/mobile/src/hooks/useSyncStatus';
import { i18n } from '@blinkbench/mobile/src/i18n';
import { updateAccount } from '@blinkbench/mobile/src/services/account.service';
import { applyStorageChange } from '@blinkbench/mobile/src/services/session.service';
import { startSync } from '@blinkbench/mobile/src/services/sync.service';
import { useSessionStore } from '@blinkbench/mobile/src/stores/session.store';
import { useSettingsStore } from '@blinkbench/mobile/src/stores/settings.store';
import { showToast } from '@blinkbench/mobile/src/stores/toast.store';
import { useEffect, useRef } from 'react';

function useToastOnIncrease(count: number, messageKey: string): void {
  const previousCount = useRef(0);
  useEffect(() => {
    if (count > previousCount.current) showToast({ message: i18n.t(messageKey, { count }), tone: 'warning' });
    previousCount.current = count;
  }, [count, messageKey]);
}

/** Keeps local data in step with the server and with other browser tabs, and reports records that need attention. */
export function SessionEffects(): null {
  const adapters = useAdapters();
  const partition = useSessionStore((session) => session.partition);
  const apiClient = useSessionStore((session) => session.apiClient);
  const { failedEntries, unreadableCount } = useSyncStatus();

  useEffect(() => adapters.deviceEvents.onStorageChange?.((key) => void applyStorageChange(adapters, key)), [adapters]);

  useEffect(
    () => (apiClient ? startSync(partition, apiClient, adapters.deviceEvents) : undefined),
    [adapters, apiClient, partition],
  );

  useEffect(() => {
    if (!apiClient) return undefined;
    // The account's locale is only the default for its next device, so a failure to update it needs no report.
    return useSettingsStore.subscribe(({ language }, previous) => {
      if (language !== previous.language) void Promise.allSettled([updateAccount({ locale: language })]);
    });
  }, [apiClient]);

  useToastOnIncrease(failedEntries.length, 'account:failedNotice');
  useToastOnIncrease(unreadableCount, 'account:unreadableNotice');
  return null;
}
