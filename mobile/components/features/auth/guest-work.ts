import type { PartitionState } from '@blinkbench/mobile/src/services/records/partition-state';
import { getLiveRecord } from '@blinkbench/mobile/src/services/records/stored-formats';

/** Counts the work that an account would sync, by its key under `auth:merge`. */
export function countGuestWork({ entries }: PartitionState): Record<string, number> {
  return {
    progress: entries.progress.size,
    circuits: entries.circuits.size,
    // The UI shows one score for each level or challenge, however many submissions it took.
    submissions: new Set(Array.from(entries.submissions.values(), (entry) => getLiveRecord(entry)?.challengeId)).size,
    layouts: entries.layouts.size,
    answers: entries.work.size,
  };
}
