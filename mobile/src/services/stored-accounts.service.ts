import type { User } from '@blinkbench/contracts/records';
import { createPartition, useSessionStore } from '@blinkbench/mobile/src/stores/session.store';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { getDocumentReference, type DocumentCollection } from './documents.service';
import { listDraftIds } from './drafts.service';
import { readDocument, writeDocument } from './records/documents';
import type { Partition } from './records/partition';
import type { PartitionState } from './records/partition-state';
import { listEntriesByStatus } from './records/record-reads';
import { GUEST_OWNER_ID, listOwnerIds } from './records/storage-keys';

export const ACCOUNT_LABELS: DocumentCollection<string> = { name: 'account', schema: z.string() };
const LABEL_ID = 'label';

/** What anyone at this device may know of a signed-out user's partition. */
export interface StoredAccount {
  ownerId: string;
  /** A masked e-mail address. Releases up to 0.2.0 stored none. */
  label: string | undefined;
  unsyncedCount: number;
}

export function countDrafts(state: PartitionState): number {
  return listDraftIds(state).length;
}

/** A failure leaves the account without a label, which does not prevent its removal. */
export async function storeAccountLabel(partition: Partition, { email }: User): Promise<void> {
  const reference = getDocumentReference(ACCOUNT_LABELS, LABEL_ID, partition);
  const label = email.replace(/^([^@]{1,2})[^@]*/, '$1•••');
  if (readDocument(reference) !== label) await Promise.allSettled([writeDocument(reference, label)]);
}

/** Lists the accounts that have data on this device, except the one that is signed in. */
export async function listStoredAccounts(): Promise<StoredAccount[]> {
  const excludedIds = [GUEST_OWNER_ID, useSessionStore.getState().user?.id];
  const ownerIds = listOwnerIds(await AsyncStorage.getAllKeys()).filter((id) => !excludedIds.includes(id));
  return Promise.all(ownerIds.sort().map(readStoredAccount));
}

async function readStoredAccount(ownerId: string): Promise<StoredAccount> {
  const partition = createPartition(ownerId);
  await partition.load();
  const state = partition.store.getState();
  const unsyncedEntries = (['pending', 'failed'] as const).flatMap((status) =>
    listEntriesByStatus(state.entries, status),
  );
  const label = readDocument(getDocumentReference(ACCOUNT_LABELS, LABEL_ID, partition));
  return { ownerId, label, unsyncedCount: unsyncedEntries.length + countDrafts(state) };
}

/** Erases a signed-out user's data on this device. The account and its synced records stay on the server. */
export function removeStoredAccount(ownerId: string): Promise<void> {
  const { partition } = useSessionStore.getState();
  return (partition.ownerId === ownerId ? partition : createPartition(ownerId)).destroy();
}
