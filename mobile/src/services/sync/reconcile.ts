import {
  circuitSchema,
  getRecordId,
  getRecordTimestamp,
  isFurtherProgress,
  isTombstone,
  progressSchema,
  type RecordHeader,
  type RecordKind,
} from '@blinkbench/contracts/records';
import type { Transaction } from '../records/partition';
import { createTimestamp, hasSameContent, writeConflictCopy, type WriteContext } from '../records/record-writes';
import { PENDING, SYNCED, type SyncState } from '../records/stored-formats';

/** Merges the server's version of a record, from a pull or from the reply to a push, with the stored one. */
export async function reconcileRecord(
  context: WriteContext,
  transaction: Transaction,
  kind: RecordKind,
  remote: RecordHeader,
): Promise<void> {
  const id = getRecordId(remote);
  const remoteEntry = isTombstone(remote) ? null : { record: remote, sync: SYNCED };
  const localEntry = await transaction.readEntry(kind, id);
  if (!localEntry) return transaction.writeEntry(kind, id, remoteEntry);

  const local = localEntry.record;
  const isSynced = localEntry.sync.status === 'synced';
  if (isSynced && getRecordTimestamp(local) === getRecordTimestamp(remote)) return;
  const isLocalNewer = getRecordTimestamp(local) > getRecordTimestamp(remote);
  const [winner, loser] = isLocalNewer ? [local, remote] : [remote, local];

  if (kind === 'progress' && wouldLoseProgress(loser, winner, localEntry.sync)) {
    const record = { ...loser, updatedAt: createTimestamp(context, winner) };
    return transaction.writeEntry(kind, id, { record, sync: PENDING });
  }
  if (isLocalNewer) {
    // The server is behind a synced record only after the restore of a backup.
    if (isSynced) await transaction.writeEntry(kind, id, { record: local, sync: PENDING });
    return;
  }
  if (kind === 'circuits' && !isSynced) await keepLosingCircuit(context, transaction, local, remote);
  await transaction.writeEntry(kind, id, remoteEntry);
}

function wouldLoseProgress(loser: RecordHeader, winner: RecordHeader, localSync: SyncState): boolean {
  const losingProgress = progressSchema.safeParse(loser).data;
  const winningProgress = progressSchema.safeParse(winner).data;
  if (!losingProgress || !winningProgress || winningProgress.status === 'done') return false;
  const isFromGuest = localSync.status === 'pending' && localSync.isFromGuest;
  return isFromGuest ? isFurtherProgress(losingProgress, winningProgress) : losingProgress.status === 'done';
}

async function keepLosingCircuit(
  context: WriteContext,
  transaction: Transaction,
  loser: RecordHeader,
  winner: RecordHeader,
): Promise<void> {
  const losingCircuit = circuitSchema.safeParse(loser).data;
  const winningCircuit = circuitSchema.safeParse(winner).data;
  if (!losingCircuit || (winningCircuit && hasSameContent(losingCircuit, winningCircuit))) return;
  await writeConflictCopy(context, transaction, losingCircuit);
}
