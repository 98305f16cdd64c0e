import { create } from 'zustand';
import type { SyncPhase } from '@blinkbench/mobile/src/services/sync/sync-scheduler';

export const useSyncStore = create<{ phase: SyncPhase }>(() => ({ phase: 'idle' }));
