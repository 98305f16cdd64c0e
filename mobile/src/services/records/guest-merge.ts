import { RECORD_KINDS, isFurtherProgress, type Progress } from '@blinkbench/contracts/records';
import type { Partition, Transaction } from './partition';
import { createTimestamp, type WriteContext } from './record-writes';
import { PENDING, getLiveRecord } from './stored-formats';

/**
 * Moves the guest's records and documents into the account of `context`. Each value is written to the account before
 * it is removed from the guest, so an interrupted merge loses nothing and can run again.
 */
export function mergeGuestData(context: WriteContext, guestPartition: Partition): Promise<void> {
  return guestPartition.runTransaction((guest) =>
    context.partition.runTransaction(async (account) => {
      const { entries, documents } = guestPartition.store.getState();
      for (const kind of RECORD_KINDS) {
        for (const [id, { record }] of entries[kind]) {
          if ('lessonId' in record) await mergeProgress(context, account, record);
          else if (!(await account.readEntry(kind, id))) await account.writeEntry(kind, id, { record, sync: PENDING });
          await guest.writeEntry(kind, id, null);
        }
      }
      for (const [id, text] of documents) {
        const address = { section: 'documents', id } as const;
        const accountText = await account.readText(address);
        // Where the account has other work under the same id, each side keeps its own.
        if (accountText !== null && accountText !== text) continue;
        await account.writeText(address, text);
        await guest.writeText(address, null);
      }
    }),
  );
}

async function mergeProgress(context: WriteContext, account: Transaction, guestProgress: Progress): Promise<void> {
  const accountProgress = getLiveRecord(await account.readEntry('progress', guestProgress.lessonId));
  if (accountProgress && !isFurtherProgress(guestProgress, accountProgress)) return;
  const updatedAt = accountProgress ? createTimestamp(context, accountProgress) : guestProgress.updatedAt;
  const record = { ...guestProgress, updatedAt };
  await account.writeEntry('progress', record.lessonId, { record, sync: { status: 'pending', isFromGuest: true } });
}
