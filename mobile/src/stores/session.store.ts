import type { User } from '@blinkbench/contracts/records';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AxiosInstance } from 'axios';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { Partition } from '@blinkbench/mobile/src/services/records/partition';
import { GUEST_OWNER_ID } from '@blinkbench/mobile/src/services/records/storage-keys';

interface SessionState {
  /** Welcome is shown while the status is `signedOut`. */
  status: 'loading' | 'signedOut' | 'guest' | 'signedIn';
  /** Both are null unless the status is `signedIn`, so a guest has no way to call the API. */
  user: User | null;
  apiClient: AxiosInstance | null;
  /**
   * The local data that screens read and write. It outlasts a sign-out, so that a screen that saves its draft while it
   * unmounts writes to its own user's partition.
   */
  partition: Partition;
  /** Why the user is at Welcome without having signed out. */
  endReason: 'expired' | 'deletionRefused' | null;
}

export function createPartition(ownerId: string): Partition {
  return new Partition(AsyncStorage, ownerId, { getTimeMs: () => Date.now(), createId: randomUUID });
}

export const guestPartition = createPartition(GUEST_OWNER_ID);

export const useSessionStore = create<SessionState>(() => ({
  status: 'loading',
  user: null,
  apiClient: null,
  partition: guestPartition,
  endReason: null,
}));
