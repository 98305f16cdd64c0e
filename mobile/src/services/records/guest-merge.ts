import { RECORD_KINDS, isFurtherProgress, type Progress, type Work } from '@blinkbench/contracts/records';
import { createEditedEntry, createTimestamp } from './entry-versions';
import type { Partition, Transaction } from './partition';
import type { WriteContext } from './record-writes';
import { PENDING, getLiveRecord } from './stored-formats';
import { selectWork } from './work-rules';

/**
 * Moves the guest's records and documents into the account of `context`. Each value is written to the account before
 * it is removed from the guest, so an interrupted merge loses nothing and can run again.
 */
export function mergeGuestData(context: WriteContext, guestPartition: Partition): Promise<void> {
  return guestPartition.runTransaction((guest) =>
    context.partition.runTransaction(async (account) => {
      const { entries } = guestPartition.store.getState();
      for (const kind of RECORD_KINDS) {
        for (const [id, entry] of entries[kind]) {
          const { record } = entry;
          if ('lessonId' in record) await mergeProgress(context, account, record);
          else if (!(await account.readEntry(kind, id))) {
            await account.writeEntry(kind, id, { ...entry, sync: PENDING });
          } else if ('value' in record) await mergeWork(context, account, record);
          await guest.writeEntry(kind, id, null);
        }
      }
      for (const [id, text] of guestPartition.store.getState().documents) {
        const address = { section: 'documents', id } as const;
        const accountText = await account.readText(address);
        // Where the account has another document under the same id, each side keeps its own.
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
  await account.writeEntry('progress', record.lessonId, { record, sync: PENDING });
}

async function mergeWork(context: WriteContext, account: Transaction, guestWork: Work): Promise<void> {
  const entry = await account.readEntry('work', guestWork.id);
  const accountWork = getLiveRecord(entry);
  if (accountWork && selectWork(guestWork, accountWork) === accountWork) return;
  const updatedAt = createTimestamp({ getTimeMs: () => Date.parse(guestWork.updatedAt) }, accountWork);
  await account.writeEntry('work', guestWork.id, createEditedEntry(context, { ...guestWork, updatedAt }, entry));
}
