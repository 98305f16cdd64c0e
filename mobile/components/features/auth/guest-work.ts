import { CONTROL_PREFERENCES } from '@blinkbench/mobile/components/features/control';
import { DRAFTS } from '@blinkbench/mobile/src/services/drafts.service';
import type { PartitionState } from '@blinkbench/mobile/src/services/records/partition-state';
import { getLiveRecord } from '@blinkbench/mobile/src/services/records/stored-formats';

/** Counts what a learner would call their work, by its key under `auth:merge`. */
export function countGuestWork({ entries, documents }: PartitionState): Record<string, number> {
  const collectionNames = Array.from(documents.keys(), (path) => path.split('/')[0]);
  return {
    progress: entries.progress.size,
    circuits: entries.circuits.size,
    drafts: collectionNames.filter((name) => name === DRAFTS.name).length,
    // A learner sees one score for each level or challenge, however many submissions it took.
    submissions: new Set(Array.from(entries.submissions.values(), (entry) => getLiveRecord(entry)?.challengeId)).size,
    layouts: entries.layouts.size,
    answers: collectionNames.filter((name) => name !== DRAFTS.name && name !== CONTROL_PREFERENCES.name).length,
  };
}
