import type { Circuit } from '@blinkbench/contracts/records';
import { create } from 'zustand';

interface SyncStoreState {
  /** The latest circuit that was kept as a copy after a conflict. */
  conflictCopy: Circuit | null;
}

export const useSyncStore = create<SyncStoreState>(() => ({ conflictCopy: null }));
