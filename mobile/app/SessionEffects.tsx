import { useAdapters } from '@blinkbench/mobile/src/adapters/adapters';
import { useDocuments } from '@blinkbench/mobile/src/hooks/useDocuments';
import { usePartitionState } from '@blinkbench/mobile/src/hooks/useRecords';
import { i18n } from '@blinkbench/mobile/src/i18n';
import { updateAccount } from '@blinkbench/mobile/src/services/account.service';
import {
  countRemainingDays,
  DELETED_CIRCUITS,
  eraseDeletions,
} from '@blinkbench/mobile/src/services/deleted-circuits.service';
import { applyStorageChange } from '@blinkbench/mobile/src/services/session.service';
import { startSync } from '@blinkbench/mobile/src/services/sync.service';
import { useSessionStore } from '@blinkbench/mobile/src/stores/session.store';
import { useSettingsStore } from '@blinkbench/mobile/src/stores/settings.store';
import { hideToast, showToast, useToastStore } from '@blinkbench/mobile/src/stores/toast.store';
import { useEffect } from 'react';

/** Keeps local data synchronized with the server and with other browser tabs, and reports unreadable records. */
export function SessionEffects(): null {
  const adapters = useAdapters();
  const partition = useSessionStore((session) => session.partition);
  const apiClient = useSessionStore((session) => session.apiClient);
  const unreadableCount = usePartitionState((state) => state.unreadablePaths.size);
  const deletions = useDocuments(DELETED_CIRCUITS);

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

  // A toast's action, such as Undo, would write its user's data to the next user's partition.
  useEffect(
    () =>
      useSessionStore.subscribe((session, previous) => {
        const isSameSession = session.status === previous.status && session.partition === previous.partition;
        if (!isSameSession && previous.status !== 'loading' && useToastStore.getState().toast?.action) hideToast();
      }),
    [],
  );

  useEffect(() => {
    const expiredDeletions = deletions.filter((deletion) => countRemainingDays(deletion, Date.now()) <= 0);
    void Promise.allSettled([eraseDeletions(expiredDeletions)]);
  }, [deletions]);

  useEffect(() => {
    if (unreadableCount === 0) return;
    showToast({ message: i18n.t('account:unreadableNotice', { count: unreadableCount }), tone: 'warning' });
  }, [unreadableCount]);

  return null;
}
