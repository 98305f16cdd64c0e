import { RECORD_KINDS, type Circuit, type RecordKind } from '@blinkbench/contracts/records';
import type { AxiosInstance } from 'axios';
import { AppState } from 'react-native';
import type { DeviceEvents } from '@blinkbench/mobile/src/adapters/device-events';
import { i18n } from '@blinkbench/mobile/src/i18n';
import { useSyncStore } from '@blinkbench/mobile/src/stores/sync.store';
import { showToast } from '@blinkbench/mobile/src/stores/toast.store';
import { requestUser } from './api/account-api';
import { keepDeletedCircuit } from './deleted-circuits.service';
import { createWriteContext } from './records.service';
import type { Partition } from './records/partition';
import { listEntriesByStatus } from './records/record-reads';
import { storeUser } from './session.service';
import { requeueFailedEntries, runSyncPass } from './sync/sync-pass';
import { SyncScheduler } from './sync/sync-scheduler';

const SAVE_DEBOUNCE_MS = 300;
/** Longer than the interval between an editor's automatic saves, so work is uploaded at a pause. */
const WORK_DEBOUNCE_MS = 1500;

let activeScheduler: SyncScheduler | undefined;

/** Syncs now, and then on each save, reconnect and return to the foreground. Returns the function that stops it. */
export function startSync(partition: Partition, apiClient: AxiosInstance, deviceEvents: DeviceEvents): () => void {
  const context = {
    ...createWriteContext(partition),
    apiClient,
    checksumDifferences: new Map<RecordKind, number>(),
    onRecordRefused: reportRefusedRecord,
    onCircuitDeleted: (circuit: Circuit) => void keepDeletedCircuit(partition, circuit),
  };
  const scheduler = new SyncScheduler({
    async runPass(isFull) {
      await runSyncPass(context, isFull ? RECORD_KINDS : listPendingKinds(partition));
      if (isFull) await storeUser(await requestUser(apiClient));
    },
    onPhaseChange: (phase) => useSyncStore.setState({ phase }),
  });
  activeScheduler = scheduler;

  let debounceTimer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribeFromSaves = partition.store.subscribe(({ entries }, previous) => {
    const changedKind = RECORD_KINDS.find((kind) => entries[kind] !== previous.entries[kind]);
    if (!changedKind) return;
    clearTimeout(debounceTimer);
    debounceTimer = setTimeout(
      () => {
        if (listPendingKinds(partition).length > 0) void scheduler.requestPass({ isFull: false });
      },
      changedKind === 'work' ? WORK_DEBOUNCE_MS : SAVE_DEBOUNCE_MS,
    );
  });
  const unsubscribeFromNetwork = deviceEvents.onReconnect(() => {
    if (useSyncStore.getState().phase === 'offline') useSyncStore.setState({ phase: 'syncing' });
    void syncNow();
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void syncNow();
  });

  useSyncStore.setState({ phase: 'syncing' });
  void syncNow();
  return () => {
    scheduler.stop();
    clearTimeout(debounceTimer);
    unsubscribeFromSaves();
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}

/** Resolves when a full pass has ended or failed, and at once for a guest. */
export async function syncNow(): Promise<void> {
  await activeScheduler?.requestPass({ isFull: true });
}

/** Fetches other devices' changes in an app that stays in the foreground. */
export function syncIfStale(): void {
  activeScheduler?.requestPassIfStale();
}

export async function retryFailedRecords(): Promise<void> {
  await requeueFailedEntries(createWriteContext());
  await syncNow();
}

function reportRefusedRecord(): void {
  showToast({ message: i18n.t('account:syncRefused'), tone: 'warning' });
}

function listPendingKinds(partition: Partition): RecordKind[] {
  return [...new Set(listEntriesByStatus(partition.store.getState().entries, 'pending').map(({ kind }) => kind))];
}
