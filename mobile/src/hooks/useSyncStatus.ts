import { useShallow } from 'zustand/react/shallow';
import { listEntriesByStatus, type KindedEntry } from '@blinkbench/mobile/src/services/records/record-reads';
import type { SyncPhase } from '@blinkbench/mobile/src/services/sync/sync-scheduler';
import { useSessionStore } from '@blinkbench/mobile/src/stores/session.store';
import { useSyncStore } from '@blinkbench/mobile/src/stores/sync.store';
import { usePartitionState } from './useRecords';

export type SyncSummary = Exclude<SyncPhase, 'idle'> | 'synced' | 'failed';

interface SyncStatus {
  summary: SyncSummary;
  pendingCount: number;
  /** The pending changes that are only in memory, because storage is full. */
  unwrittenCount: number;
  failedEntries: KindedEntry[];
  unreadableCount: number;
}

export function useSyncStatus(): SyncStatus {
  const ownerId = useSessionStore((session) => session.partition.ownerId);
  const unwrittenCount = useSyncStore((state) => state.unwrittenKeys.filter((key) => key.startsWith(ownerId)).length);
  const phase = useSyncStore((state) => (unwrittenCount > 0 ? 'storageFull' : state.phase));
  const entries = usePartitionState(useShallow((state) => state.entries));
  const unreadableCount = usePartitionState((state) => state.unreadablePaths.size);
  const pendingCount = listEntriesByStatus(entries, 'pending').length + unwrittenCount;
  const failedEntries = listEntriesByStatus(entries, 'failed');
  const summary = phase === 'idle' ? summarizeQueue(pendingCount, failedEntries.length) : phase;
  return { summary, pendingCount, unwrittenCount, failedEntries, unreadableCount };
}

function summarizeQueue(pendingCount: number, failedCount: number): SyncSummary {
  if (pendingCount > 0) return 'syncing';
  return failedCount > 0 ? 'failed' : 'synced';
}
