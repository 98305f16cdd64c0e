import { create } from 'zustand';
import type { SyncPhase } from '@blinkbench/mobile/src/services/sync/sync-scheduler';

interface SyncStoreState {
  phase: SyncPhase;
  /** The writes that wait in memory for storage space. */
  unwrittenKeys: string[];
}

export const useSyncStore = create<SyncStoreState>(() => ({ phase: 'idle', unwrittenKeys: [] }));
